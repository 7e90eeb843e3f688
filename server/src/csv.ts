import { CATALOGUES, type Language } from '@patrol/domain/locales/catalogues';
import Papa from 'papaparse';

export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function formatCell(cell: CsvCell, decimalMark: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
  // Excel reads a cell that starts with a tab as text. Unlike an apostrophe, the tab is invisible there.
  return FORMULA_START.test(cell) ? `\t${cell}` : cell;
}

function formatCsvRows(rows: CsvCell[][], language: Language): string {
  const decimalMark = (0.5).toLocaleString(CATALOGUES[language].locale).charAt(1);
  return Papa.unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, decimalMark))),
    { delimiter: decimalMark === ',' ? ';' : ',', quotes: (cell: string) => /[\t;]/.test(cell) },
  );
}

/** A file that Excel opens correctly in `language`. The first of `rows` is the header. */
export function writeCsv(rows: CsvCell[][], language: Language): Buffer {
  return Buffer.from(BYTE_ORDER_MARK + formatCsvRows(rows, language));
}

/** Further rows, to append to the output of `writeCsv`. */
export function writeCsvChunk(rows: CsvCell[][], language: Language): Buffer {
  return Buffer.from(`\r\n${formatCsvRows(rows, language)}`);
}
