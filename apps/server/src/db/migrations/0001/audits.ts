import type { Ddl } from '../ddl';

export async function createAuditTables(ddl: Ddl) {
  await ddl(`create table audits (
    id KEY primary key,
    "orgId" KEY not null,
    seq bigint not null,
    name text not null,
    "locationIds" text not null,
    status text not null,
    "startedAt" KEY not null,
    "closedAt" KEY,
    "closedOn" KEY,
    found integer not null,
    missing integer not null)`);
  await ddl(`create index "auditsBySeq" on audits ("orgId", seq)`);
  await ddl(`create table "auditLines" (
    id KEY primary key,
    "orgId" KEY not null,
    seq bigint not null,
    "auditId" KEY not null,
    "assetId" KEY,
    tag text not null,
    result text not null,
    condition text,
    note text not null)`);
  await ddl(`create index "auditLinesBySeq" on "auditLines" ("orgId", seq)`);
}
