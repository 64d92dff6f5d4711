import type { Ddl } from '../ddl';

const APPEND_ONLY = `'Events cannot be edited or deleted.'`;

export async function createJournalTables(ddl: Ddl) {
  await ddl(`create table events (
    id KEY not null,
    "orgId" KEY not null,
    seq bigint not null,
    "assetId" KEY,
    "actorId" KEY not null,
    kind KEY not null,
    type KEY not null,
    subject text not null,
    at KEY not null,
    before text,
    after text,
    primary key ("orgId", seq))`);
  await ddl(`create index "eventsByAsset" on events ("assetId", seq)`);
  // The trailing kind lets a filter by kind skip events without reading their rows.
  await ddl(`create index "eventsByActor" on events ("actorId", seq, kind)`);
  await ddl(`create index "eventsByKind" on events ("orgId", kind, seq)`);
  await ddl(`create index "eventsByTime" on events ("orgId", at, seq, kind)`);

  for (const action of ['update', 'delete'])
    await ddl(
      `create trigger "events_no_${action}" before ${action} on events begin select raise(abort, ${APPEND_ONLY}); end`,
      'sqlite',
    );
  await ddl(
    `create function refuse_event_change() returns trigger language plpgsql
      as $$ begin raise exception ${APPEND_ONLY}; end $$`,
    'postgres',
  );
  await ddl(
    `create trigger events_append_only before update or delete or truncate on events
      for each statement execute function refuse_event_change()`,
    'postgres',
  );

  await ddl(`create table tombstones (
    "orgId" KEY not null,
    seq bigint not null,
    "assetId" KEY not null unique,
    num bigint not null,
    primary key ("orgId", seq))`);
  await ddl(`create table "idempotencyRecords" (
    "userId" KEY not null,
    key KEY not null,
    fingerprint text not null,
    outcome text not null,
    "createdAt" KEY not null,
    primary key ("userId", key))`);
  await ddl(`create table meta (name KEY primary key, value text not null)`);
  await ddl(
    `create table "rateLimits" (key KEY primary key, "windowStart" bigint not null, hits integer not null)`,
  );
}
