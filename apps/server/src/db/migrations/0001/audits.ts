import type { Ddl } from '../ddl';

export async function createAuditTables(ddl: Ddl) {
  await ddl(`create table audits (
    id KEY primary key,
    "orgId" KEY not null,
    seq bigint not null,
    name text not null,
    "locationIds" text not null,
    locations text not null,
    status text not null,
    "startedAt" KEY not null,
    "closedAt" KEY,
    "closedOn" KEY,
    unchecked integer not null,
    found integer not null,
    missing integer not null,
    unexpected integer not null,
    "notCounted" integer not null)`);
  await ddl(`create index "auditsBySeq" on audits ("orgId", seq)`);

  await ddl(`create table "auditLines" (
    id KEY primary key,
    "orgId" KEY not null,
    seq bigint not null,
    "auditId" KEY not null,
    "assetId" KEY,
    result text not null,
    tag text not null,
    "sortKey" KEY not null,
    search text not null,
    name text not null,
    location text not null,
    "assetStatus" text,
    condition text,
    "seenAt" KEY,
    note text not null)`);
  // Every line changes once, and with room on its page PostgreSQL leaves the indexes alone at a close.
  await ddl(`alter table "auditLines" set (fillfactor = 45)`, 'postgres');
  await ddl(`create index "auditLinesBySeq" on "auditLines" ("orgId", seq)`);
  await ddl(`create index "auditLinesByTag" on "auditLines" ("auditId", "sortKey", id)`);
  await ddl(`create unique index "auditLinesByAsset" on "auditLines" ("assetId", "auditId")`);
}
