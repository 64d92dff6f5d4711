import type { Ddl } from '../ddl';

const entry = `
  id KEY primary key,
  "orgId" KEY not null references organizations (id),
  name text not null,
  "nameKey" KEY not null,
  archived integer not null`;

export async function createReferenceTables(ddl: Ddl) {
  await ddl(`create table locations (${entry}, "parentId" KEY references locations (id))`);
  await ddl(
    `create unique index "locationsByName" on locations ("orgId", coalesce("parentId", ''), "nameKey")`,
  );
  await ddl(`create table departments (${entry}, unique ("orgId", "nameKey"))`);
  await ddl(
    `create table categories (${entry}, "defaultLifeMonths" integer not null, unique ("orgId", "nameKey"))`,
  );
  await ddl(
    `create table providers (${entry}, contact text not null, services text not null, unique ("orgId", "nameKey"))`,
  );
}
