import Sqlite from 'better-sqlite3-multiple-ciphers';
import type { Connection } from '../../store/database';

/** Real SQLite behind the adapter that expo-sqlite fills in the app. */
export function connectFile(path: string): Connection {
  const database = new Sqlite(path);
  return {
    // A test need not wait for the disk.
    exec: async (sql) => void database.exec(sql.replace('synchronous = full', 'synchronous = off')),
    async query(sql, values = []) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all(values) as any;
      statement.run(values);
      return [];
    },
    close: async () => void database.close(),
  };
}
