import { createStore } from 'tinybase/store';
import type { RowChange, RowStorage } from '../adapters/row-storage.ts';
import { AppError } from '../app-error.ts';
import { createSerialQueue } from './serial-queue.ts';
import { createTableView, type TableView } from './table-view.ts';

/** A typed table of the local store. Its methods only describe a change; `commitChanges` applies it. */
export interface LocalTable<Row> {
  name: string;
  /** Restores the order of insertion after a restart. */
  compareRows?(first: Row, second: Row): number;
  putRow(id: string, row: Row): RowChange;
  deleteRow(id: string): RowChange;
}

export interface LocalStore {
  getRow<Row>(table: LocalTable<Row>, id: string): Row | undefined;
  getRowIds(table: { name: string }): string[];
  /** The rows in order of insertion, if the table has `compareRows`. The array is reused until the table changes. */
  getRows<Row>(table: LocalTable<Row>): Row[];
  /**
   * Writes the changes atomically to disk, and only then to memory. Commits run one after another, and
   * `getChanges` is called in turn, so it can base its changes on the current rows.
   */
  commitChanges(getChanges: () => RowChange[]): Promise<void>;
  subscribe(tableName: string, listener: () => void): () => void;
}

export function defineTable<Row>(name: string, compareRows?: LocalTable<Row>['compareRows']): LocalTable<Row> {
  return {
    name,
    compareRows,
    putRow: (id, row) => ({ tableName: name, id, json: JSON.stringify(row) }),
    deleteRow: (id) => ({ tableName: name, id, json: null }),
  };
}

function throwStorageError(cause: unknown): never {
  throw new AppError('storage_failed', `the local storage failed: ${String(cause)}`);
}

export async function openLocalStore(rowStorage: RowStorage, userId: string): Promise<LocalStore> {
  const store = createStore();
  const enqueueCommit = createSerialQueue();
  const viewsByTableName = new Map<string, TableView<unknown>>();

  function getView<Row>({ name, compareRows }: LocalTable<Row>): TableView<Row> {
    if (!viewsByTableName.has(name)) viewsByTableName.set(name, createTableView(store, name, compareRows));
    return viewsByTableName.get(name) as TableView<Row>;
  }

  function applyChanges(changes: RowChange[]): void {
    store.transaction(() => {
      for (const { tableName, id, json } of changes) {
        if (json === null) store.delRow(tableName, id);
        else store.setCell(tableName, id, 'json', json);
      }
    });
  }

  applyChanges(await rowStorage.loadRows(userId).catch(throwStorageError));

  return {
    getRow: (table, id) => getView(table).getRow(id),
    getRowIds: (table) => store.getRowIds(table.name),
    getRows: (table) => getView(table).getRows(),
    commitChanges: (getChanges) =>
      enqueueCommit(async () => {
        const changes = getChanges();
        if (changes.length === 0) return;
        await rowStorage.writeRows(userId, changes).catch(throwStorageError);
        applyChanges(changes);
      }),
    subscribe(tableName, listener) {
      const listenerId = store.addTableListener(tableName, listener);
      return () => store.delListener(listenerId);
    },
  };
}
