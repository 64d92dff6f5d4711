import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from './database';

export const fileOf = (name: string) => `${name}.db`;

export async function connect(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(fileOf(name), { useNewConnection: true });
  return {
    exec: (sql) => database.execAsync(sql),
    query: (sql, values = []) => database.getAllAsync(sql, values),
    close: () => database.closeAsync(),
  };
}
