import Database from 'better-sqlite3-multiple-ciphers';

// Real SQLite, in memory, behind the few calls that the app makes.

const files = new Map<string, InstanceType<typeof Database>>();

export async function openDatabaseAsync(name: string) {
  const database = files.get(name) ?? new Database(':memory:');
  files.set(name, database);
  return {
    async execAsync(sql: string) {
      if (!sql.startsWith('pragma key')) database.exec(sql);
    },
    async getAllAsync(sql: string, values: unknown[] = []) {
      if (sql === 'pragma cipher_version') return [{ cipher_version: '4' }];
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all(values);
      statement.run(values);
      return [];
    },
    async closeAsync() {},
  };
}

export async function deleteDatabaseAsync(name: string) {
  if (!files.delete(name)) throw new Error(`Database ${name} not found`);
}
