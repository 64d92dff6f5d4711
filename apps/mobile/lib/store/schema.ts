import { type Connection, Database } from './database';

/**
 * Each entry takes the store from one version to the next, and is never edited once released.
 * The copy may be dropped and fetched again; `outbox` and `payloads` must always carry over.
 */
export const MIGRATIONS = [
  `
  create table outbox (
    id text primary key, position integer not null, op text not null, createdAt text not null,
    attempts integer not null, lastError text, state text not null, sentAt integer, effect text not null
  );
  -- Apart, so that counting an attempt does not rewrite a photo.
  create table payloads (id text primary key, doc text not null);

  create table meta (id text primary key, doc text not null);
  create table answers (op text, input text, asOf integer not null, doc text not null, primary key (op, input));
  create index answers_by_age on answers (op, asOf);

  -- Records are apart from their keys, so that a search scans a fraction of the bytes.
  create table assets (id text primary key, doc text not null);
  create table assetKeys (
    id text primary key, tag text not null, name text not null, purchaseDate integer not null,
    cost integer not null, updatedAt integer not null, status text not null, condition text not null,
    locationId text not null, departmentId text not null, categoryId text not null,
    search text not null, terms text not null
  );
  create index assetKeys_by_tag on assetKeys (tag, search);

  create table tasks (id text primary key, place text not null, assetId text not null, sourceId text, doc text not null);
  create index tasks_by_place on tasks (place);
  create index tasks_by_asset on tasks (assetId);

  create table audits (id text primary key, doc text not null);
  create table lines (
    id text primary key, auditId text not null, place text not null, assetId text, tag text not null,
    result text not null, search text not null, doc text not null
  );
  create index lines_by_place on lines (auditId, place, id);
  create index lines_by_asset on lines (assetId);
  create index lines_by_tag on lines (tag);
  `,
];

export async function migrate(connection: Connection, migrations = MIGRATIONS): Promise<Database> {
  // Temporary files would be unencrypted on a phone, and would use up the browser's few file slots.
  await connection.exec('pragma temp_store = memory; pragma cache_size = -48000; pragma synchronous = full');
  const database = new Database(connection);
  const [row] = await database.query<{ user_version: number }>('pragma user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    await database.close();
    throw new Error('The data on this device was saved by a newer release of the app.');
  }
  for (const [index, sql] of migrations.entries())
    if (index >= version)
      await database.transaction((statements) =>
        statements.exec(`${sql}; pragma user_version = ${index + 1}`),
      );
  return database;
}
