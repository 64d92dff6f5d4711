import type { Asset } from '@fam/domain/assets/asset';
import { frozenValueProblems, notActiveProblems } from '@fam/domain/assets/status';
import type { Problem } from '@fam/domain/refusal';
import type { Permission } from '@fam/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toastError } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { ConditionSheet } from '../condition/ConditionSheet';
import { LogUsageSheet } from '../usage/LogUsageSheet';
import { ReviseSheet } from '../value/ReviseSheet';
import { MoreSheet } from './MoreSheet';

const SHEETS = { usage: LogUsageSheet, condition: ConditionSheet, revise: ReviseSheet, more: MoreSheet };

/** What can be done to an asset. An action is undefined where the role, or the disposal, rules it out. */
export function useAssetActions(asset: Asset) {
  const navigation = useNavigation();
  const { can } = useOrganization();
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const assetId = asset.id;

  // What is only in the way for now is explained on a press, which a greyed-out button could not do.
  const offer = (permission: Permission, run: () => void, [obstacle]: Problem[] = []) => {
    if (!can(permission) || asset.status === 'disposed') return undefined;
    return obstacle ? () => toastError(new Error(obstacle.message)) : run;
  };
  const notActive = notActiveProblems(asset);
  const OpenSheet = open && SHEETS[open];

  return {
    logUsage: offer('fieldWork', () => setOpen('usage')),
    recordCondition: offer('fieldWork', () => setOpen('condition')),
    revise: offer('manageAssets', () => setOpen('revise'), frozenValueProblems(asset)),
    scheduleMaintenance: offer('manageAssets', () => navigation.navigate('PlanForm', { assetId })),
    scheduleService: offer('manageAssets', () => navigation.navigate('ServiceOrderForm', { assetId })),
    transfer: offer('fieldWork', () => navigation.navigate('TransferForm', { assetId }), notActive),
    dispose: offer('manageAssets', () => navigation.navigate('DisposalForm', { assetId }), notActive),
    edit: offer('manageAssets', () => navigation.navigate('AssetForm', { id: assetId })),
    more: () => setOpen('more'),
    sheet: OpenSheet && <OpenSheet asset={asset} onClose={() => setOpen(undefined)} />,
  };
}

export type AssetActions = ReturnType<typeof useAssetActions>;
