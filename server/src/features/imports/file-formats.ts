import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@patrol/domain/limits';
import { unzipSync, zipSync } from 'fflate';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { type FindField, findHeaderIndex, MAX_HEADER_ROW_COUNT } from './headers.ts';

/** A row that is not empty. `number` is its row number in a spreadsheet. */
export interface FileRow {
  number: number;
  cells: string[];
  hasInvalidQuotes?: boolean;
}

export interface Sheet {
  /** Null if the file has no other sheet. */
  name: string | null;
  rows: FileRow[];
}

/** The last row of a spreadsheet. Empty rows count toward it, unlike toward MAX_IMPORT_ROW_COUNT. */
const MAX_ROW_NUMBER = 1_048_576;
const HEADER_SAMPLE_LENGTH = 64 * 1024;
/** What spreadsheets write in English and German. With more candidates, a file with one umlaut is often misread. */
const CSV_ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
// XLSX is a ZIP archive. An XLS or a password-protected XLSX is a compound file, which must not be read as text.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'));
}

function hasContent({ cells }: FileRow): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings: CSV_ENCODINGS, maxBytes: MAX_IMPORT_BYTES });
  // TextDecoder spells utf-16-le as utf-16le.
  return new TextDecoder(encoding?.replace('utf-16-', 'utf-16'), { fatal: true }).decode(bytes);
}

/** Stops soon after MAX_IMPORT_ROW_COUNT rows. */
export function readCsv(bytes: Uint8Array, findField: FindField): Sheet {
  const text = decodeText(bytes).replace(/\r(?!\n)/g, '\n');
  // The header's separator is the file's. Titles, empty rows and decimal commas would mislead the detection.
  const firstLines = text
    .slice(0, HEADER_SAMPLE_LENGTH)
    .split('\n', MAX_HEADER_ROW_COUNT)
    .map((line) => Papa.parse<string[]>(line.trimEnd()));
  const firstRows = firstLines.map(({ data }) => data[0] ?? []);
  const delimiter = firstLines[findHeaderIndex(firstRows, findField)]?.meta.delimiter;

  const rows: FileRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER) throw new RangeError(`the file has more than ${MAX_ROW_NUMBER} lines`);
      const row = { number: rowNumber, cells: data, hasInvalidQuotes: errors.length > 0 };
      if (hasContent(row)) rows.push(row);
      if (rows.length > MAX_HEADER_ROW_COUNT + MAX_IMPORT_ROW_COUNT) parser.abort();
    },
  });
  return { name: null, rows };
}

/** A workbook's date has no time zone, and the library returns its wall-clock reading as UTC. */
function formatWorkbookCell(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  // A fraction of a day is inexact, so 18:00 can arrive as 17:59:59.999.
  const date = new Date(Math.round(cell.getTime() / 1000) * 1000);
  // A time without a date lies at the workbook's epoch, which is in 1899 or 1904.
  return date.toISOString().slice(date.getUTCFullYear() <= 1904 ? 11 : 0, 19);
}

/** Returns null past MAX_UNPACKED_BYTES. The worker's heap limit cannot enforce that, because buffers are off-heap. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[] | null> {
  let unpackedBytes = 0;
  // unzipSync cuts each entry off at its declared size, so the repacked archive cannot exceed the limit.
  const entries = unzipSync(bytes, {
    filter({ originalSize, size }) {
      unpackedBytes += Math.max(originalSize, size);
      return unpackedBytes <= MAX_UNPACKED_BYTES;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_BYTES) return null;
  const sheets = await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 })));
  return sheets.map(({ sheet, data }) => ({
    name: sheets.length > 1 ? sheet : null,
    rows: data.map((cells, index) => ({ number: index + 1, cells: cells.map(formatWorkbookCell) })).filter(hasContent),
  }));
}
