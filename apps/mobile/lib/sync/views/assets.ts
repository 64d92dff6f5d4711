import { getAsset } from '@fam/domain/api/assets';
import { type AssetFilter, assetTotals, listAssets } from '@fam/domain/api/register';
import { type Asset, termsOf } from '@fam/domain/assets/asset';
import { valuedOn } from '@fam/domain/assets/changes';
import { type Day, pack } from '@fam/domain/day';
import { Sum, toDecimal } from '@fam/domain/money';
import { parseSort, sortKeysOf } from '@fam/domain/register/keys';
import { isHeld, type Terms, valuationOf, valueOn } from '@fam/domain/value/book-value';
import { type AssetSelection, findAsset, forEachTerms, selectAssets, selects } from '../../store/assets';
import type { Known } from '../known';
import { listOverlay } from './list-overlay';
import { localPage, recordOverlay, view } from './view';

/** The filters of reports need history, which only the server has. */
const needsHistory = ({ asOf, age, attention }: AssetFilter) => Boolean(asOf || age || attention);

function selectionOf(filter: AssetFilter, { tree }: Known): AssetSelection | undefined {
  if (needsHistory(filter)) return undefined;
  const { exactLocationId, locationId } = filter;
  const within = locationId ? tree.subtreeOf(locationId) : undefined;
  const locationIds = exactLocationId
    ? [exactLocationId].filter((id) => within?.includes(id) ?? true)
    : within;
  return { ...filter, locationIds };
}

const valued = new WeakMap<Asset, { day: Day; asset: Asset }>();

/** An answer may be days old, and a book value moves on at midnight. Rows keep their identity between renders. */
function valuedAt(asset: Asset, day: Day, { books }: Known): Asset {
  const earlier = valued.get(asset);
  if (earlier?.day === day) return earlier.asset;
  const now = valuedOn(asset, day, books.currency);
  const result = now.bookValue === asset.bookValue ? asset : now;
  valued.set(asset, { day, asset: result });
  return result;
}

export const ASSET_VIEWS = [
  view(getAsset, {
    local: ({ params }, { database }) => findAsset(database, params.id),
    overlay(pages, asked, known) {
      const asset = recordOverlay('asset')(pages, asked, known);
      return asset && valuedAt(asset, asked.query.asOf ?? known.books.today, known);
    },
  }),

  view(listAssets, {
    isFollowed: (query: AssetFilter) => !needsHistory(query),
    async local({ query }, known, after: Asset | undefined) {
      const selection = selectionOf(query, known);
      if (!selection) return undefined;
      const paging = { sort: query.sort, limit: query.limit + 1, after, currency: known.books.currency };
      return localPage(await selectAssets(known.database, selection, paging), query.limit);
    },
    overlay(pages, { query }, known) {
      if (query.asOf) return { items: pages.flatMap(({ reply }) => reply?.items ?? []), nextCursor: null };
      const selection = selectionOf(query, known);
      const { key, descending } = parseSort(query.sort);
      const { items, nextCursor } = listOverlay(pages, known.changes, {
        kind: 'asset',
        matches: selection && selects(selection),
        placeOf(asset) {
          const keys = sortKeysOf(asset, known.books.currency);
          return [keys[key], keys.tag];
        },
        descending,
      });
      const { today } = known.books;
      return { items: items.map((asset) => valuedAt(asset, today, known)), nextCursor };
    },
  }),

  view(assetTotals, {
    async local({ query }, known) {
      const selection = selectionOf(query, known);
      if (!selection) return undefined;
      const { currency, today } = known.books;
      const [day, cost, value] = [pack(today), new Sum(), new Sum()];
      let [count, heldCount] = [0, 0];
      const add = (terms: Terms) => {
        count++;
        const valuation = valuationOf(terms);
        if (!isHeld(valuation.purchased, valuation.disposed, day)) return;
        heldCount++;
        cost.add(valuation.cost);
        value.add(valueOn(valuation, day));
      };
      const changedIds = known.changes.keysSince('asset', known.copy.asOf);
      await forEachTerms(known.database, selection, changedIds, add);
      const matches = selects(selection);
      for (const id of changedIds) {
        const asset = known.changes.over('asset', id, await findAsset(known.database, id), known.copy.asOf);
        if (asset && matches(asset)) add(termsOf(asset, currency));
      }
      return {
        count,
        heldCount,
        totalCost: toDecimal(cost.total, currency),
        totalBookValue: toDecimal(value.total, currency),
      };
    },
  }),
];
