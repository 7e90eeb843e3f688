import { createStore } from 'tinybase/store';
import type { RowChange, RowStorage } from '../adapters/row-storage.ts';
import { AppError } from '../app-error.ts';
import { createSerialQueue } from './serial-queue.ts';

/** A typed table of the local store. Its methods only describe a change; `commitChanges` applies it. */
export interface LocalTable<Row> {
  name: string;
  putRow(id: string, row: Row): RowChange;
  deleteRow(id: string): RowChange;
}

export interface LocalStore {
  getRow<Row>(table: LocalTable<Row>, id: string): Row | undefined;
  getRowIds(table: { name: string }): string[];
  /** The rows in no particular order. The array is the same object until the table changes. */
  getRows<Row>(table: LocalTable<Row>): Row[];
  /**
   * Writes the changes atomically to disk, and only then to memory. Commits run one after another, and
   * `getChanges` is called in turn, so it can base its changes on the current rows.
   */
  commitChanges(getChanges: () => RowChange[]): Promise<void>;
  subscribe(tableName: string, listener: () => void): () => void;
}

interface ParsedTable {
  rowsById: Map<string, unknown>;
  /** Undefined after a change, until it is read. */
  rows?: unknown[];
}

export function defineTable<Row>(name: string): LocalTable<Row> {
  return {
    name,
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
  // Each row is parsed once, so that a change costs the same in a large table as in a small one.
  const parsedTables = new Map<string, ParsedTable>();

  function getParsedTable(tableName: string): ParsedTable {
    const parsedTable = parsedTables.get(tableName) ?? { rowsById: new Map() };
    parsedTables.set(tableName, parsedTable);
    return parsedTable;
  }

  function updateParsedRow(tableName: string, id: string, json: unknown): void {
    const parsedTable = getParsedTable(tableName);
    if (typeof json === 'string') parsedTable.rowsById.set(id, JSON.parse(json));
    else parsedTable.rowsById.delete(id);
    parsedTable.rows = undefined;
  }

  // TinyBase calls a mutator listener before the listeners of `subscribe`.
  const isMutator = true;
  store.addCellListener(
    null,
    null,
    'json',
    (_store, tableName, id, _cellId, json) => updateParsedRow(tableName, id, json),
    isMutator,
  );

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
    getRow: <Row>(table: LocalTable<Row>, id: string) => getParsedTable(table.name).rowsById.get(id) as Row | undefined,
    getRowIds: (table) => store.getRowIds(table.name),
    getRows<Row>(table: LocalTable<Row>) {
      const parsedTable = getParsedTable(table.name);
      parsedTable.rows ??= [...parsedTable.rowsById.values()];
      return parsedTable.rows as Row[];
    },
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
