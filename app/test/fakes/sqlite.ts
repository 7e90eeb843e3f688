import type { SqliteDatabase } from '../../src/store/sqlite-row-storage.ts';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** Node's SQLite behind expo-sqlite's interface. `faults` makes its writes or reads fail. */
export function createFakeSqlite(filePath = ':memory:') {
  const connection = new DatabaseSync(filePath);
  const faults = { isDiskFull: false, isUnreadable: false };
  const database: SqliteDatabase = {
    execAsync: async (statements) => connection.exec(statements),
    async runAsync(statement, parameters) {
      if (faults.isDiskFull) throw new Error('database or disk is full');
      return connection.prepare(statement).run(...parameters);
    },
    async getAllAsync(statement, parameters) {
      if (faults.isUnreadable) throw new Error('disk I/O error');
      return connection.prepare(statement).all(...parameters);
    },
  };
  return { connection, faults, openDatabase: async () => database };
}
