import type { Asset } from '../assets/asset';
import { pack } from '../day';
import { toMinor } from '../money';
import { fold, identityKey } from '../text';

// How the asset list is searched and ordered, on the server and on a device alike.

export const SORT_KEYS = ['tag', 'name', 'purchaseDate', 'cost', 'updatedAt'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

/** A leading minus reverses the order. */
export const SORTS = [...SORT_KEYS, '-tag', '-name', '-purchaseDate', '-cost', '-updatedAt'] as const;
export type Sort = (typeof SORTS)[number];

export const parseSort = (sort: Sort) => ({
  key: sort.replace('-', '') as SortKey,
  descending: sort.startsWith('-'),
});

/** An asset matches a search when each of its `searchWords` occurs in this text, which opens with the name key. */
export const searchText = ({ name, tag, serial }: Pick<Asset, 'name' | 'tag' | 'serial'>) =>
  `${fold(name)}\n${fold(tag)}\n${fold(serial ?? '')}`;

export const searchWords = (q: string) => [...new Set(fold(q).split(/\s+/).filter(Boolean))];

/**
 * What each sort compares. Text compares by code point, as SQL's binary collation does. Ties go by
 * the tag key, which is unique, and a reversed sort reverses that too.
 */
export const sortKeysOf = (asset: Pick<Asset, SortKey>, currency: string) => ({
  tag: identityKey(asset.tag),
  name: fold(asset.name),
  purchaseDate: pack(asset.purchaseDate),
  cost: toMinor(asset.cost, currency),
  updatedAt: Date.parse(asset.updatedAt),
});
