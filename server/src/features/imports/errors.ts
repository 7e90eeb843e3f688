import { describeErrorCode } from '@patrol/domain/locales/describe';
import { describeOverlap } from '@patrol/domain/locales/describe-shift';
import type { Translate } from '@patrol/domain/locales/translate';
import type { ImportError, ImportField } from '@patrol/domain/schemas/imports';
import { ApiError } from '../../http/api-error.ts';
import type { CellError, ImportRow } from './cells.ts';
import type { ImportContext } from './import-plan.ts';
import type { Table } from './worker.ts';

type Locale = Pick<ImportContext, 't' | 'formatter'>;
type LocatedError = Omit<ImportError, 'message'> & Omit<CellError, 'code'>;

const MAX_REPORTED_ERROR_COUNT = 100;
const MAX_QUOTED_VALUE_LENGTH = 100;

function describeError({ t, formatter }: Locale, { code, otherShift, otherRowNumber }: LocatedError): string {
  if (otherShift !== undefined) return describeOverlap(t, formatter, otherShift);
  const message = describeErrorCode(t, code);
  return otherRowNumber === undefined ? message : t('imports.seeRow', { message, row: otherRowNumber });
}

export function assertNoErrors(locale: Locale, locatedErrors: LocatedError[]): void {
  const errors = locatedErrors.slice(0, MAX_REPORTED_ERROR_COUNT).map((error): ImportError => {
    const { row, column, code, value } = error;
    return { row, column, code, value: value.slice(0, MAX_QUOTED_VALUE_LENGTH), message: describeError(locale, error) };
  });
  const [first] = errors;
  if (first === undefined) return;
  const message = `row ${first.row}, column "${first.column}" is the first of ${locatedErrors.length} invalid cells: ${first.code}`;
  throw new ApiError('import_failed', message, { errors, errorCount: locatedErrors.length });
}

/** A required column that the file lacks is one error in the header, not one in every row. */
export function collectErrors(t: Translate, { header }: Table, rows: ImportRow[]): LocatedError[] {
  const missingColumns = new Map<ImportField, LocatedError>();
  const cellErrors: LocatedError[] = [];
  for (const row of rows) {
    for (const [field, error] of Object.entries(row.errors) as [ImportField, CellError][]) {
      const isColumnMissing = error.code === 'required' && header.cells[field] === undefined;
      if (isColumnMissing && missingColumns.has(field)) continue;
      const column = header.cells[field] ?? t(`imports.column.${field}`);
      if (isColumnMissing) missingColumns.set(field, { row: header.number, column, value: '', code: 'missing_column' });
      else cellErrors.push({ ...error, row: row.number, column, value: row.cells[field] ?? '' });
    }
  }
  return [...missingColumns.values(), ...cellErrors];
}
