import { type ErrorCode, getIssueCode } from '@patrol/domain/schemas/errors';
import type { ImportField } from '@patrol/domain/schemas/imports';
import type { OverlappingShift } from '@patrol/domain/schemas/roster';
import * as v from 'valibot';
import { type FindByName, indexByName, translateToAllLanguages } from './names.ts';
import type { TableRow } from './worker.ts';

export interface CellError {
  code: ErrorCode;
  /** The row that this one conflicts with. */
  otherRowNumber?: number;
  otherShift?: OverlappingShift;
}

/** Each `read…` function returns undefined for a blank or invalid cell, and adds the latter to `errors`. */
export interface ImportRow extends TableRow {
  errors: Partial<Record<ImportField, CellError>>;
}

const DECIMAL_NUMBER = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const LIST_SEPARATORS = ['\n', '|', ';', ','];

const findBoolean = indexByName([true, false], (value) => [
  String(value),
  String(Number(value)),
  ...translateToAllLanguages(value ? 'common.yes' : 'common.no'),
]);

/** A cell keeps its first error, because later ones follow from it. */
export function rejectCell(
  row: ImportRow,
  field: ImportField,
  code: ErrorCode,
  details: Omit<CellError, 'code'> = {},
): undefined {
  row.errors[field] ??= { ...details, code };
}

export function hasErrors(row: ImportRow): boolean {
  return Object.keys(row.errors).length > 0;
}

export function readDecimal(row: ImportRow, field: ImportField, text = row.cells[field]): number | undefined {
  if (text === undefined) return undefined;
  const plainText = text.normalize('NFKC').replace('−', '-').replace(',', '.');
  return DECIMAL_NUMBER.test(plainText) ? Number(plainText) : rejectCell(row, field, 'invalid_number');
}

export function readInteger(row: ImportRow, field: ImportField): number | undefined {
  // 1.000 is one in English and a thousand in German.
  const isAmbiguous = /^\d+[.,]\d{3}$/.test(row.cells[field] ?? '');
  return isAmbiguous ? rejectCell(row, field, 'ambiguous_number') : readDecimal(row, field);
}

export function readPercent(row: ImportRow, field: ImportField): number | undefined {
  const text = row.cells[field];
  if (text?.endsWith('%')) return readDecimal(row, field, text.slice(0, -1).trimEnd());
  const value = readDecimal(row, field);
  // A workbook stores a cell that shows 95% as 0.95.
  return value !== undefined && value <= 1 ? Number((value * 100).toFixed(6)) : value;
}

export function readChoice<Value>(
  row: ImportRow,
  field: ImportField,
  findValues: FindByName<Value>,
  errorCode: ErrorCode,
): Value | undefined {
  const text = row.cells[field];
  return text === undefined ? undefined : (findValues(text)[0] ?? rejectCell(row, field, errorCode));
}

export function readBoolean(row: ImportRow, field: ImportField): boolean | undefined {
  return readChoice(row, field, findBoolean, 'invalid_boolean');
}

/** The stored record that the cell names, if there is one. */
export function readMatch<Item extends object>(
  row: ImportRow,
  field: ImportField,
  findItems: FindByName<Item>,
  text = row.cells[field],
): Item | undefined {
  const [item, otherItem] = text === undefined ? [] : findItems(text);
  return otherItem === undefined ? item : rejectCell(row, field, 'ambiguous_reference');
}

export function readReference<Item extends object>(
  row: ImportRow,
  field: ImportField,
  findItems: FindByName<Item>,
  text = row.cells[field],
): Item | undefined {
  if (text === undefined) return undefined;
  return readMatch(row, field, findItems, text) ?? rejectCell(row, field, 'unknown_reference');
}

/** A name can contain a separator, so text is split only while it is not a name itself. */
function splitNames(text: string, findItems: FindByName<unknown>): string[] {
  let names = [text];
  for (const separator of LIST_SEPARATORS) {
    names = names.flatMap((name) => (findItems(name).length > 0 ? name : name.split(separator)));
  }
  return names.filter((name) => name.trim() !== '');
}

export function readReferences<Item extends object>(
  row: ImportRow,
  field: ImportField,
  findItems: FindByName<Item>,
): Item[] | undefined {
  const text = row.cells[field];
  if (text === undefined) return undefined;
  return splitNames(text, findItems).flatMap((name) => readReference(row, field, findItems, name) ?? []);
}

/** Validates the row's `values` on top of `baseValues`, which its blank cells keep. */
export function parseRow<Schema extends v.GenericSchema>(
  row: ImportRow,
  schema: Schema,
  baseValues: object | undefined,
  values: object,
): v.InferOutput<Schema> | undefined {
  const givenValues = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
  const result = v.safeParse(schema, { ...baseValues, ...givenValues }, { abortPipeEarly: true });
  for (const issue of result.issues ?? []) rejectCell(row, issue.path?.[0].key as ImportField, getIssueCode(issue));
  return hasErrors(row) ? undefined : result.output;
}

/** Returns a function that rejects a row whose key an earlier row had. */
export function createDuplicateCheck(field: ImportField, code: ErrorCode = 'duplicate_row') {
  const rowNumbersByKey = new Map<string, number>();
  return (row: ImportRow, key: string): void => {
    const otherRowNumber = rowNumbersByKey.get(key);
    if (otherRowNumber === undefined) rowNumbersByKey.set(key, row.number);
    else rejectCell(row, field, code, { otherRowNumber });
  };
}
