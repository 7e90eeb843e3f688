import type { Store } from 'tinybase/store';

export interface TableView<Row> {
  getRow(id: string): Row | undefined;
  getRows(): Row[];
}

/**
 * A read-only view of a TinyBase table whose rows have one cell, `json`. TinyBase cannot return the same object twice,
 * which React needs, and parsing a whole table after each change would make a scan slower as the outbox grows.
 * `compareRows` sorts the initial rows, and later rows are appended.
 */
export function createTableView<Row>(
  store: Store,
  tableName: string,
  compareRows?: (first: Row, second: Row) => number,
): TableView<Row> {
  const parseRow = (id: string): Row => JSON.parse(String(store.getCell(tableName, id, 'json')));
  const entries = store.getRowIds(tableName).map((id) => [id, parseRow(id)] as const);
  if (compareRows) entries.sort(([, first], [, second]) => compareRows(first, second));
  const rowsById = new Map(entries);
  let rows: Row[] | undefined;

  function updateRow(id: string): void {
    if (store.hasRow(tableName, id)) rowsById.set(id, parseRow(id));
    else rowsById.delete(id);
    rows = undefined;
  }

  // TinyBase calls mutators before other listeners, so the view is current when a subscriber reads it.
  const isMutator = true;
  store.addRowListener(tableName, null, (_store, _tableName, id) => updateRow(id), isMutator);

  return {
    getRow: (id) => rowsById.get(id),
    getRows: () => (rows ??= [...rowsById.values()]),
  };
}
