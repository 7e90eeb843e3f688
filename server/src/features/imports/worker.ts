import { MAX_IMPORT_ROW_COUNT } from '@patrol/domain/limits';
import type { ErrorCode } from '@patrol/domain/schemas/errors';
import type { ImportCollection, ImportError, ImportField } from '@patrol/domain/schemas/imports';
import { type FileRow, isWorkbook, readCsv, readWorkbook, type Sheet } from './file-formats.ts';
import { type FindField, findHeaderIndex, indexFields, MAX_HEADER_ROW_COUNT } from './headers.ts';

export interface ImportFile {
  collection: ImportCollection;
  bytes: Uint8Array;
}

/** A blank cell is left out. */
export interface TableRow {
  number: number;
  cells: Partial<Record<ImportField, string>>;
}

export interface Table {
  sheetName: Sheet['name'];
  header: TableRow;
  rows: TableRow[];
  ignoredColumns: string[];
  structureErrors: Omit<ImportError, 'message'>[];
}

/** As many as a spreadsheet can have. */
const MAX_COLUMN_COUNT = 16_384;

/** 0 is A, and 26 is AA. */
function getColumnLetter(index: number): string {
  return index < 0 ? '' : getColumnLetter(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));
}

function buildTable(header: FileRow, rows: FileRow[], findField: FindField): Omit<Table, 'sheetName'> {
  const headers = header.cells.map((cell) => cell.trim());
  const indexesByField = new Map<ImportField, number>();
  const ignoredColumns: string[] = [];
  const structureErrors: Table['structureErrors'] = [];

  function addError({ number, cells }: FileRow, index: number, code: ErrorCode): void {
    const column = headers[index] || getColumnLetter(index);
    structureErrors.push({ row: number, column, value: cells[index]?.trim() ?? '', code });
  }

  function toTableRow({ number, cells }: FileRow): TableRow {
    const entries = [...indexesByField].map(([field, index]) => [field, cells[index]?.trim().normalize()]);
    return { number, cells: Object.fromEntries(entries.filter(([, text]) => text)) };
  }

  for (const [index, text] of headers.entries()) {
    const field = findField(text);
    if (field === undefined) ignoredColumns.push(text);
    else if (indexesByField.has(field)) addError(header, index, 'duplicate_column');
    else indexesByField.set(field, index);
  }
  for (const row of rows) {
    // An unquoted separator moves every later value of its row into the wrong column.
    const surplusIndex = row.cells.findIndex((cell, index) => index >= headers.length && cell.trim() !== '');
    if (row.hasInvalidQuotes) addError(row, row.cells.length - 1, 'invalid_quotes');
    else if (surplusIndex !== -1 && indexesByField.size > 0) addError(row, surplusIndex, 'cell_without_column');
  }
  return {
    header: toTableRow(header),
    rows: rows.map(toTableRow),
    ignoredColumns: ignoredColumns.filter((text) => text !== ''),
    structureErrors,
  };
}

/** The header and the rows below it, from the sheet whose header names the most fields. */
function selectTableRows(sheets: Sheet[], findField: FindField): Sheet | undefined {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, MAX_HEADER_ROW_COUNT).map(({ cells }, index) => ({ sheet, index, cells })),
  );
  const candidateCells = candidates.map(({ cells }) => cells);
  const header = candidates[findHeaderIndex(candidateCells, findField)];
  return header && { ...header.sheet, rows: header.sheet.rows.slice(header.index) };
}

/** Returns an error code if the file as a whole is rejected, and throws if a library cannot decode it. */
export default async function parseTable({ collection, bytes }: ImportFile): Promise<Table | ErrorCode> {
  const findField = indexFields(collection);
  const sheets = isWorkbook(bytes) ? await readWorkbook(bytes) : [readCsv(bytes, findField)];
  if (sheets === null) return 'import_too_large';
  if (sheets.some(({ rows }) => rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT))) return 'import_unreadable';
  const sheet = selectTableRows(sheets, findField);
  const [header, ...rows] = sheet?.rows ?? [];
  if (header === undefined || rows.length === 0) return 'import_empty';
  if (rows.length > MAX_IMPORT_ROW_COUNT) return 'import_too_many_rows';
  return { ...buildTable(header, rows, findField), sheetName: sheet?.name ?? null };
}
