import type { Ddl } from '../ddl';

export async function createAssetTables(ddl: Ddl) {
  // The lists that an asset refers to have no foreign keys here: the write path checks each id
  // against the organization, and per-row checks would double the time of an import on PostgreSQL.
  await ddl(`create table assets (
    num SERIAL,
    id KEY not null unique,
    "orgId" KEY not null,
    seq bigint not null,
    tag text not null,
    "tagKey" KEY not null,
    name text not null,
    "categoryId" KEY not null,
    "locationId" KEY not null,
    "departmentId" KEY not null,
    serial text,
    "purchaseDate" KEY not null,
    "inServiceDate" KEY,
    cost bigint not null,
    "salvageValue" bigint not null,
    "usefulLifeMonths" integer not null,
    revisions text,
    condition text not null,
    status text not null,
    "movedOn" KEY,
    "disposalDate" KEY,
    "bookValueAtDisposal" bigint,
    "gainLoss" bigint,
    "usageUnit" text not null,
    "lastUsageReading" bigint,
    "lastUsageDate" KEY,
    supplier text,
    "invoiceRef" text,
    "warrantyEnd" KEY,
    custodian text,
    "pictureId" KEY,
    "missingSince" KEY,
    version integer not null,
    "createdAt" KEY not null,
    "updatedAt" KEY not null,
    notes text not null,
    check ("salvageValue" between 0 and cost))`);
  await ddl(`create unique index "assetsByTag" on assets ("orgId", "tagKey")`);
  await ddl(`create index "assetsBySeq" on assets ("orgId", seq)`);
  await ddl(`create index "assetsByLocation" on assets ("orgId", "locationId")`);

  await ddl(`create table "usageEntries" (
    id KEY primary key,
    "orgId" KEY not null,
    "assetId" KEY not null references assets (id),
    seq bigint not null,
    date KEY not null,
    reading bigint not null,
    notes text not null,
    "actorId" KEY not null,
    "voidReason" text)`);
  await ddl(`create index "usageEntriesByAsset" on "usageEntries" ("assetId", seq)`);

  // An asset is charged on the same day of each month, so this key puts its rows on one or two pages.
  const ledger = `create table ledger (
    "orgId" KEY not null,
    "dayOfMonth" integer not null,
    day KEY not null,
    "assetCount" bigint not null,
    additions bigint not null,
    charge bigint not null,
    adjustments bigint not null,
    "disposedCost" bigint not null,
    "disposedDepreciation" bigint not null,
    primary key ("orgId", "dayOfMonth", day))`;
  await ddl(`${ledger} without rowid`, 'sqlite');
  await ddl(`${ledger} with (fillfactor = 60)`, 'postgres');
}
