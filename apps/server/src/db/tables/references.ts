interface ListEntry {
  id: string;
  orgId: string;
  name: string;
  /** `identityKey(name)` */
  nameKey: string;
  archived: 0 | 1;
}

export interface ReferenceTables {
  locations: ListEntry & { parentId: string | null };
  departments: ListEntry;
  categories: ListEntry & { defaultLifeMonths: number };
  providers: ListEntry & { contact: string; /** JSON: string[] */ services: string };
}
