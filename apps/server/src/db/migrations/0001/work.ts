import type { Ddl } from '../ddl';

const onAsset = `
  id KEY primary key,
  "orgId" KEY not null,
  "assetId" KEY not null references assets (id),
  "assigneeId" KEY references members (id)`;

export async function createWorkTables(ddl: Ddl) {
  await ddl(`create table plans (${onAsset},
    title text not null,
    "intervalDays" integer,
    "intervalUsage" bigint,
    "nextDue" KEY,
    "leadDays" integer not null,
    active integer not null)`);
  await ddl(`create table "serviceOrders" (${onAsset},
    "providerId" KEY not null references providers (id),
    "scheduledDate" KEY not null,
    description text not null,
    "estCost" bigint not null,
    "actualCost" bigint,
    status text not null)`);
  await ddl(`create table tasks (${onAsset},
    seq bigint not null,
    "planId" KEY references plans (id),
    "serviceOrderId" KEY references "serviceOrders" (id),
    kind text not null,
    title text not null,
    "dueDate" KEY,
    status text not null,
    "endedOn" KEY,
    "completedAt" KEY,
    cost bigint,
    "conditionAfter" text,
    notes text not null)`);
  for (const table of ['plans', 'serviceOrders', 'tasks'])
    await ddl(`create index "${table}ByAsset" on "${table}" ("assetId")`);
  await ddl(`create index "tasksBySeq" on tasks ("orgId", seq)`);
}
