import { type DBSchema, openDB } from 'idb';
import type { RowStorage, StoredRow } from '../row-storage.ts';

interface RowDatabase extends DBSchema {
  rows: { key: [tableName: string, id: string]; value: StoredRow };
}

const FORMAT_VERSION = 1;

function openUserDatabase(userId: string) {
  return openDB<RowDatabase>(`patrol-rows-${userId}`, FORMAT_VERSION, {
    upgrade: (database) => database.createObjectStore('rows', { keyPath: ['tableName', 'id'] }),
  });
}

export const rowStorage: RowStorage = {
  async loadRows(userId) {
    const database = await openUserDatabase(userId);
    return database.getAll('rows').finally(() => database.close());
  },
  async writeRows(userId, changes) {
    const database = await openUserDatabase(userId);
    const { store, done } = database.transaction('rows', 'readwrite', { durability: 'strict' });
    const requests = changes.map(({ tableName, id, json }) =>
      json === null ? store.delete([tableName, id]) : store.put({ tableName, id, json }),
    );
    await Promise.all([...requests, done]).finally(() => database.close());
  },
};
