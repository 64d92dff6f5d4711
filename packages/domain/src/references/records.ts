import { z } from 'zod';
import { memberRecord } from '../people/records';
import { fold } from '../text';

export const departmentRecord = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  archived: z.boolean(),
});
export const locationRecord = departmentRecord.extend({ parentId: z.string().nullable() });
export const categoryRecord = departmentRecord.extend({ defaultLifeMonths: z.number() });
export const providerRecord = departmentRecord.extend({ contact: z.string(), services: z.array(z.string()) });

/** Everything that other records refer to by id, archived and removed entries included. */
export const referencesRecord = z.object({
  locations: z.array(locationRecord),
  departments: z.array(departmentRecord),
  categories: z.array(categoryRecord),
  providers: z.array(providerRecord),
  members: z.array(memberRecord),
});

export type Department = z.output<typeof departmentRecord>;
export type Location = z.output<typeof locationRecord>;
export type Category = z.output<typeof categoryRecord>;
export type Provider = z.output<typeof providerRecord>;
export type References = z.output<typeof referencesRecord>;

/** The lists that an admin keeps. */
export const LISTS = ['locations', 'departments', 'categories', 'providers'] as const;
export type ListName = (typeof LISTS)[number];
export type ListEntry<L extends ListName = ListName> = References[L][number];

export const ENTRY_NOUNS = {
  locations: 'location',
  departments: 'department',
  categories: 'category',
  providers: 'provider',
} as const satisfies Record<ListName, string>;

/** A copy in the order that lists show: no case, no accents, and `Room 9` before `Room 10`. */
export const sortedByName = <T>(entries: readonly T[], nameOf: (entry: T) => string): T[] =>
  entries
    .map((entry) => ({
      entry,
      key: fold(nameOf(entry)).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
    }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ entry }) => entry);
