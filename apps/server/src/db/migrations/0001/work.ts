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
    "dueDate" KEY not null,
    threshold bigint,
    "leadDays" integer not null,
    "leadDay" KEY,
    status text not null,
    "endedOn" KEY,
    "completedAt" KEY,
    "completedBy" KEY references members (id),
    cost bigint,
    "conditionAfter" text,
    notes text not null)`);
  const taskDays = `create table "taskDays" (
    "orgId" KEY not null,
    day KEY not null,
    overdue bigint not null,
    cost bigint not null,
    primary key ("orgId", day))`;
  await ddl(`${taskDays} without rowid`, 'sqlite');
  await ddl(taskDays, 'postgres');

  await ddl(`create index "plansByAsset" on plans ("assetId", id)`);
  await ddl(`create index "serviceOrdersByAsset" on "serviceOrders" ("assetId")`);
  await ddl(`create index "serviceOrdersByProvider" on "serviceOrders" ("providerId")`);
  await ddl(`create index "tasksBySeq" on tasks ("orgId", seq)`);
  await ddl(`create index "tasksByDueDate" on tasks ("orgId", status, "dueDate", id)`);
  await ddl(`create index "tasksByEnd" on tasks ("orgId", "endedOn", id)`);
  await ddl(`create index "tasksByAsset" on tasks ("assetId", "orgId", status, "dueDate", id)`);
  await ddl(`create index "tasksByAssetEnd" on tasks ("assetId", "orgId", status, "endedOn", seq)`);
  await ddl(`create index "tasksByAssignee" on tasks ("orgId", "assigneeId", status, "dueDate", id)`);
  await ddl(`create index "tasksByLeadDay" on tasks ("orgId", "assigneeId", status, "leadDay", id)
    where "leadDay" is not null`);
  await ddl(`create index "usageTasks" on tasks ("orgId", "assigneeId", status, "dueDate", id)
    where threshold is not null`);
  await ddl(`create unique index "openTaskOfPlan" on tasks ("planId") where "endedOn" is null`);
  await ddl(
    `create unique index "taskOfOrder" on tasks ("serviceOrderId") where "serviceOrderId" is not null`,
  );
}
