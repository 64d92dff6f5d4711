import type { AssetFilter, Sort } from '@fam/domain/api/register';
import type { Asset } from '@fam/domain/assets/asset';
import { formatDay } from '@fam/domain/day';
import { counted } from '@fam/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/kit/EmptyState';
import { IconButton } from '@/components/kit/IconButton';
import { PagedList } from '@/components/kit/PagedList';
import { SearchField } from '@/components/kit/SearchField';
import { SavedAt } from '@/components/sync/SavedAt';
import { useOrganization } from '@/context/organization';
import { useOpenAsset } from '@/hooks/useAsset';
import { useAssetList } from '@/hooks/useAssetList';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import { useReferences } from '@/hooks/useReferences';
import { useSettled } from '@/hooks/useSettled';
import { AssetRow } from './AssetRow';
import { ColumnHeads } from './ColumnHeads';
import { hasColumns, useRowLayout } from './columns';
import { EmptyRegister } from './EmptyRegister';
import { FilterChips } from './FilterChips';
import { withField } from './filters';
import { FilterSheet } from './FilterSheet';

const WHOLE_REGISTER: AssetFilter = {};

const keyOf = (asset: Asset) => asset.id;

/** Where disposed assets are listed too, the count is of those held, as in Reports. */
const countOf = ({ count, heldCount }: { count: number; heldCount: number }) =>
  heldCount > 0 && heldCount < count ? counted(heldCount, 'held', 'held') : counted(count, 'asset');

/** The whole register or, given `selection`, a part of it. Either can be searched, filtered and sorted. */
export function AssetList({ title, selection }: { title: string; selection?: AssetFilter }) {
  const navigation = useNavigation();
  const { can, money } = useOrganization();
  const references = useReferences();
  const labels = usePrintLabels();
  const open = useOpenAsset();
  const layout = useRowLayout();
  const wide = hasColumns(layout);

  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<AssetFilter>({});
  const [sort, setSort] = useState<Sort>('tag');
  const [filtering, setFiltering] = useState(false);
  const query = { ...selection, ...withField(filter, 'q', useSettled(search.trim())) };
  const { items, totals, ...list } = useAssetList(query, sort);

  const asOf = selection?.asOf;
  const renderItem = useCallback(
    (asset: Asset) => (
      <AssetRow asset={asset} references={references} layout={layout} historic={!!asOf} onPress={open} />
    ),
    [references, layout, asOf, open],
  );

  const filtered = Object.keys(filter).length > 0;
  const narrowed = filtered || search !== '' || query.q !== selection?.q;
  const waiting = list.isLoading || (list.isPrevious && !narrowed);
  // With nothing to search, the empty state has the page to itself.
  const bare = !narrowed && items.length === 0 && !waiting && !list.error;
  const controls = { filter, fixed: selection ?? WHOLE_REGISTER, onChange: setFilter };
  const showAll = () => {
    setSearch('');
    setFilter({});
  };
  const summary =
    totals && `${countOf(totals)} · ${money(totals.totalBookValue)}${asOf ? ` on ${formatDay(asOf)}` : ''}`;

  return (
    <>
      <PagedList
        title={title}
        // A blank line holds the place of the totals, so that the rows do not jump when they come.
        subtitle={bare ? undefined : (summary ?? '\u00a0')}
        width="wide"
        gap={wide ? 8 : 10}
        actions={
          <>
            {items.length > 0 && (
              <IconButton
                icon="print-outline"
                label="Print labels"
                onPress={() => labels.printFiltered({ ...query, sort })}
              />
            )}
            {!selection && (
              <IconButton
                icon="barcode-outline"
                label="Scan a tag"
                onPress={() => navigation.navigate('ScanTag')}
              />
            )}
          </>
        }
        add={
          !selection &&
          !bare &&
          can('manageAssets') && { label: 'Add asset', onPress: () => navigation.navigate('AssetForm') }
        }
        header={
          !bare && (
            <>
              <View className="flex-row items-center gap-2">
                <View className="flex-1">
                  <SearchField label="Search tag, name or serial" value={search} onChange={setSearch} />
                </View>
                {!wide && (
                  <IconButton
                    icon="options-outline"
                    label="Filters"
                    color={filtered ? 'onAction' : 'ink'}
                    className={filtered ? 'border-action bg-action' : 'border-line bg-card'}
                    onPress={() => setFiltering(true)}
                  />
                )}
              </View>
              <View className="-my-1">
                <FilterChips {...controls} sort={sort} onSort={setSort} />
              </View>
              <SavedAt at={list.savedAt} />
              {wide && items.length > 0 && <ColumnHeads layout={layout} sort={sort} onSort={setSort} />}
            </>
          )
        }
        items={items}
        renderItem={renderItem}
        keyOf={keyOf}
        isLoading={waiting}
        isLoadingMore={list.isLoadingMore}
        error={list.error}
        onRefresh={list.refetch}
        onEndReached={list.loadMore}
        empty={
          narrowed ? (
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title="No assets match"
              message="Try fewer words, or take off a filter."
              action={{ label: 'Show all', onPress: showAll }}
            />
          ) : selection ? (
            <EmptyState
              icon="cube-outline"
              tone="neutral"
              title="No assets here"
              message="Go back to choose another group."
            />
          ) : (
            <EmptyRegister />
          )
        }
      />
      {filtering && <FilterSheet {...controls} count={totals?.count} onClose={() => setFiltering(false)} />}
    </>
  );
}
