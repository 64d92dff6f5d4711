import type { Ddl } from '../ddl';

const request = `
  id KEY primary key,
  "orgId" KEY not null,
  "assetId" KEY not null references assets (id),
  seq bigint not null,
  status text not null,
  version integer not null,
  "requestedBy" KEY not null references members (id),
  "requestedAt" KEY not null,
  "decidedBy" KEY references members (id),
  "decidedAt" KEY`;

export async function createFieldTables(ddl: Ddl) {
  await ddl(`create table transfers (${request},
    "fromLocationId" KEY not null,
    "toLocationId" KEY not null,
    "fromDeptId" KEY not null,
    "toDeptId" KEY not null,
    reason text not null,
    "effectiveDate" KEY not null,
    "movedOn" KEY)`);
  await ddl(`create table disposals (${request},
    method text not null,
    date KEY not null,
    "recoveredAmount" bigint not null,
    counterparty text not null,
    "complianceRef" text not null,
    notes text not null,
    "bookValueAtDisposal" bigint not null,
    "gainLoss" bigint not null)`);
  for (const table of ['transfers', 'disposals']) {
    await ddl(`create index "${table}ByAsset" on ${table} ("assetId", seq)`);
    await ddl(`create index "${table}BySeq" on ${table} ("orgId", seq)`);
    await ddl(`create index "${table}ByStatus" on ${table} ("orgId", status, seq)`);
  }
  await ddl(`create index "disposalsByDate" on disposals ("orgId", status, date, id)`);
  await ddl(`create index "transfersByDate" on transfers ("orgId", "movedOn", id)`);

  await ddl(`create table attachments (
    id KEY primary key,
    "orgId" KEY not null,
    "assetId" KEY not null references assets (id),
    seq bigint not null,
    name text not null,
    "contentType" text not null,
    size integer not null,
    "createdBy" KEY not null references members (id),
    "createdAt" KEY not null,
    thumbnail text)`);
  await ddl(`create index "attachmentsByAsset" on attachments ("assetId", seq)`);
  await ddl(`create table "attachmentContents" (
    id KEY primary key references attachments (id),
    content BYTES not null)`);
}
