import { type Asset, termsOf } from '@fam/domain/assets/asset';
import { formatDay } from '@fam/domain/day';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { PendingRequestCard } from '@/components/approvals/PendingRequestCard';
import { DisposalSummary } from '@/components/disposals/DisposalSummary';
import { IconButton } from '@/components/kit/IconButton';
import { Notice } from '@/components/kit/Notice';
import { Screen } from '@/components/kit/Screen';
import { useWide } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { useReportFiles } from '@/hooks/useReportFiles';
import { refreshReads } from '@/lib/api/query-client';
import { ActionTiles } from './ActionTiles';
import { HeroCard } from './HeroCard';
import { CareSections, ChartSections, DetailsSection, HistorySections } from './sections';
import { useAssetActions } from './useAssetActions';

/** The whole record: one column on a phone, two on a wide screen. */
export function AssetRecord({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const { books, can } = useOrganization();
  const { nameOf } = useReferences();
  const { openPdf } = useReportFiles();
  const wide = useWide();
  const actions = useAssetActions(asset);
  const terms = useMemo(() => termsOf(asset, books.currency), [asset, books.currency]);
  // The hero card draws first, and the sections follow in a render that a touch can interrupt.
  const settled = useDeferredValue(true, false);

  useLayoutEffect(
    () => navigation.setOptions({ title: `${asset.tag} ${asset.name}` }),
    [navigation, asset.tag, asset.name],
  );

  // A waiting request spans both columns of a wide screen. On a phone the value comes first.
  const request = <PendingRequestCard asset={asset} />;
  const head = (
    <>
      <HeroCard asset={asset} terms={terms} actions={actions} />
      {!wide && request}
      <DisposalSummary asset={asset} />
      {settled && <ActionTiles actions={actions} />}
    </>
  );
  const details = settled && <DetailsSection asset={asset} />;
  const charts = settled && <ChartSections asset={asset} terms={terms} />;
  const care = settled && <CareSections asset={asset} />;
  const history = settled && <HistorySections asset={asset} />;

  return (
    <Screen
      title={asset.tag}
      subtitle={nameOf('category', asset.categoryId)}
      width="wide"
      onRefresh={refreshReads}
      actions={
        <>
          {can('readReports') && (
            <IconButton
              icon="share-outline"
              label="Share record sheet"
              onPress={() => openPdf('asset-sheet', { assetId: asset.id }, asset.tag)}
            />
          )}
          {actions.edit && <IconButton icon="create-outline" label="Edit asset" onPress={actions.edit} />}
          <IconButton icon="ellipsis-horizontal" label="More actions" onPress={actions.more} />
        </>
      }
    >
      {asset.missingSince !== null && (
        <Notice
          tone="danger"
          icon="help-circle"
          title={`Missing since ${formatDay(asset.missingSince)}`}
          message="An audit did not find it. The flag clears when a later audit does."
        />
      )}

      {wide && request}
      {wide ? (
        <View className="flex-row items-start gap-5">
          <View className="flex-[5] gap-4">
            {head}
            {details}
            {care}
          </View>
          <View className="flex-[6] gap-4">
            {charts}
            {history}
          </View>
        </View>
      ) : (
        <>
          {head}
          {details}
          {charts}
          {care}
          {history}
        </>
      )}
      {actions.sheet}
    </Screen>
  );
}
