import { listActivity } from '@fam/domain/api/activity';
import { listUsage } from '@fam/domain/api/assets';
import type { Asset } from '@fam/domain/assets/asset';
import { averagePerMonth, withGains } from '@fam/domain/assets/usage-log';
import { useMemo } from 'react';
import { usePagedRead } from './usePagedRead';

export const useTimeline = (assetId: string) => usePagedRead(listActivity, { query: { assetId } });

/** Each recorded condition, latest first, down to the one that the asset was registered in. */
export function useConditionHistory(assetId: string) {
  const events = usePagedRead(listActivity, { query: { assetId, kind: 'asset,condition' } });
  const items = events.items.filter(({ type }) => type === 'condition.recorded' || type === 'asset.created');
  return { ...events, items };
}

/** The readings loaded so far, latest first with their gains, and the average over all that there are. */
export function useUsageLog({ id, lastUsageDate: date, lastUsageReading: reading }: Asset) {
  const log = usePagedRead(listUsage, { params: { id } });
  const items = useMemo(() => withGains(log.items), [log.items]);
  const first = log.firstPage?.first;
  return {
    ...log,
    items,
    latestId: items.find(({ voidReason }) => voidReason === null)?.id,
    average: first && date && reading ? averagePerMonth(first, { date, reading }) : null,
  };
}

export type UsageLog = ReturnType<typeof useUsageLog>;
