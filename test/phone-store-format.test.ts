import { expect, test } from 'vitest';
import { openLocalStore } from '../app/src/store/local-store.ts';
import { createSqliteRowStorage } from '../app/src/store/sqlite-row-storage.ts';
import { createFakeSqlite } from '../app/test/fakes/sqlite.ts';

test('a store from a later release is not opened', async () => {
  const { connection, openDatabase } = createFakeSqlite();
  connection.exec('pragma user_version = 999');

  await expect(openLocalStore(createSqliteRowStorage(openDatabase), 'user-id')).rejects.toThrow('format version 999');
});
