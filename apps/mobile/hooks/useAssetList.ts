import { type AssetFilter, assetTotals, listAssets, type Sort } from '@fam/domain/api/register';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useOrganization } from '@/context/organization';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';

/** The rows that a filter matches, and their count and value from a request of its own, so rows never wait. */
export function useAssetList(filter: AssetFilter, sort: Sort) {
  const rows = usePagedRead(listAssets, { query: { ...filter, sort } }, { keepPrevious: true });
  const totals = useRead(assetTotals, { query: filter }, { keepPrevious: true });

  // Each row values itself, but the total has to be asked for again after midnight.
  const { today } = useOrganization();
  const totalled = useRef(today);
  const total = useEffectEvent(() => void totals.refetch());
  useEffect(() => {
    if (totalled.current !== today) total();
    totalled.current = today;
  }, [today]);

  return {
    ...rows,
    totals: totals.data,
    // Saved rows can be whole while the total comes from a part of the register.
    savedAt: totals.savedAt === 0 ? 0 : rows.savedAt,
    refetch: () => Promise.all([rows.refetch(), totals.refetch()]),
  };
}
