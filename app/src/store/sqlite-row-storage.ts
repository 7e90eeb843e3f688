import type { RowStorage, StoredRow } from '../adapters/row-storage.ts';
import { createSerialQueue } from './serial-queue.ts';

/** The part of expo-sqlite's database that the storage uses. */
export interface SqliteDatabase {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, parameters: string[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, parameters: string[]): Promise<Row[]>;
}

/** The format version is the number of applied migrations. A released entry never changes. */
const MIGRATIONS = [
  `create table stored_rows (
    user_id text not null, table_name text not null, id text not null, json text not null,
    primary key (user_id, table_name, id)
  )`,
];

async function runTransaction(database: SqliteDatabase, runStatements: () => Promise<void>): Promise<void> {
  try {
    await database.execAsync('begin immediate');
    await runStatements();
    await database.execAsync('commit');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second rollback fails.
    await database.execAsync('rollback').catch(() => undefined);
    throw error;
  }
}

async function prepareDatabase(database: SqliteDatabase): Promise<SqliteDatabase> {
  // With `synchronous = full`, a commit also survives an empty battery.
  await database.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  const [row] = await database.getAllAsync<{ user_version: number }>('pragma user_version', []);
  const formatVersion = row?.user_version ?? 0;
  if (formatVersion > MIGRATIONS.length) {
    throw new RangeError(
      `the store has format version ${formatVersion}, and this release reads up to ${MIGRATIONS.length}`,
    );
  }
  if (formatVersion < MIGRATIONS.length) {
    const statements = [...MIGRATIONS.slice(formatVersion), `pragma user_version = ${MIGRATIONS.length}`];
    await runTransaction(database, () => database.execAsync(statements.join(';')));
  }
  return database;
}

export function createSqliteRowStorage(openDatabase: () => Promise<SqliteDatabase>): RowStorage {
  // A transaction would include every statement that runs on the connection meanwhile.
  const enqueueTask = createSerialQueue();
  let openedDatabase: SqliteDatabase | undefined;

  function runWithDatabase<Result>(runTask: (database: SqliteDatabase) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      openedDatabase ??= await prepareDatabase(await openDatabase());
      return runTask(openedDatabase);
    });
  }

  return {
    loadRows: (userId) =>
      runWithDatabase((database) =>
        database.getAllAsync<StoredRow>('select table_name as tableName, id, json from stored_rows where user_id = ?', [
          userId,
        ]),
      ),
    writeRows: (userId, changes) =>
      runWithDatabase((database) =>
        runTransaction(database, async () => {
          for (const { tableName, id, json } of changes) {
            const key = [userId, tableName, id];
            if (json === null) {
              await database.runAsync('delete from stored_rows where (user_id, table_name, id) = (?, ?, ?)', key);
            } else {
              await database.runAsync('insert or replace into stored_rows values (?, ?, ?, ?)', [...key, json]);
            }
          }
        }),
      ),
  };
}
