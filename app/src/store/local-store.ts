import { createStore, type Store } from 'tinybase/store';
import type { RowChange, RowStorage } from '../adapters/row-storage.ts';
import { AppError } from '../app-error.ts';
import { createSerialQueue } from './serial-queue.ts';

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

interface ParsedTable<Row> {
  rowsById: Map<string, Row>;
  /** Undefined after a change, until it is read. */
  rows?: Row[];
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

function parseTable<Row>(store: Store, { name, compareRows }: LocalTable<Row>): ParsedTable<Row> {
  const parseRow = (id: string): Row => JSON.parse(String(store.getCell(name, id, 'json')));
  const entries = store.getRowIds(name).map((id) => [id, parseRow(id)] as const);
  if (compareRows) entries.sort(([, first], [, second]) => compareRows(first, second));
  return { rowsById: new Map(entries) };
}

export async function openLocalStore(rowStorage: RowStorage, userId: string): Promise<LocalStore> {
  const store = createStore();
  const enqueueCommit = createSerialQueue();
  // Each row is parsed once, so that a change costs the same in a large table as in a small one.
  const parsedTables = new Map<string, ParsedTable<unknown>>();

  function getParsedTable<Row>(table: LocalTable<Row>): ParsedTable<Row> {
    if (!parsedTables.has(table.name)) parsedTables.set(table.name, parseTable(store, table));
    return parsedTables.get(table.name) as ParsedTable<Row>;
  }

  function updateParsedRow({ tableName, id, json }: RowChange): void {
    const parsedTable = parsedTables.get(tableName);
    if (parsedTable === undefined || json === (store.getCell(tableName, id, 'json') ?? null)) return;
    if (json === null) parsedTable.rowsById.delete(id);
    else parsedTable.rowsById.set(id, JSON.parse(json));
    parsedTable.rows = undefined;
  }

  function applyChanges(changes: RowChange[]): void {
    store.transaction(() => {
      for (const change of changes) {
        updateParsedRow(change);
        if (change.json === null) store.delRow(change.tableName, change.id);
        else store.setCell(change.tableName, change.id, 'json', change.json);
      }
    });
  }

  applyChanges(await rowStorage.loadRows(userId).catch(throwStorageError));

  return {
    getRow: (table, id) => getParsedTable(table).rowsById.get(id),
    getRowIds: (table) => store.getRowIds(table.name),
    getRows(table) {
      const parsedTable = getParsedTable(table);
      parsedTable.rows ??= [...parsedTable.rowsById.values()];
      return parsedTable.rows;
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
