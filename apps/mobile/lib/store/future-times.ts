import type { Database } from './database';

/**
 * Writes and answers are ordered by the device's clock. Once that has been set back, what was stored
 * under its later times would pass for newer than anything the server says.
 */
export async function dropFutureTimes(database: Database, now: number): Promise<void> {
  await database.transaction((statements) =>
    statements.exec(`
    update outbox set sentAt = ${now} where sentAt > ${now};
    update meta set doc = json_set(doc, '$.asOf', ${now}) where id = 'position' and doc ->> 'asOf' > ${now};
    delete from answers where asOf > ${now}`),
  );
}
