import type { Language } from '@patrol/domain/locales/catalogues';
import type { Translate, TranslationKey } from '@patrol/domain/locales/translate';
import type { Localiser } from '@patrol/domain/report-views/view';
import type { Instant } from '@patrol/domain/rules/time';
import { type CsvCell, writeCsv, writeCsvChunk } from './csv.ts';
import { createLocaliser } from './localiser.ts';
import { memoiseByKey } from './memoise.ts';
import { readWallClock } from './wall-clock.ts';

type GetCell<Row> = (row: Row, t: Translate, localiser: Localiser) => CsvCell;

/** Each column's header with the function that gives its cell, in the order of the file. */
export type CsvColumns<Row> = Partial<Record<TranslationKey, GetCell<Row>>>;

/** `YYYY-MM-DD HH:MM`, which a spreadsheet reads as a date in every language. */
export function formatTimeCell(instant: Instant | null, timezone: string): CsvCell {
  if (instant === null) return null;
  const { date, time } = readWallClock(instant, timezone);
  return `${date} ${time}`;
}

export function formatBooleanCell(t: Translate, value: boolean): CsvCell {
  return t(value ? 'common.yes' : 'common.no');
}

/** A file is `header`, followed by the result of `encodeRows` for each batch that has rows. */
export function createCsvEncoder<Row>(columns: CsvColumns<Row>, language: Language) {
  const localiser = createLocaliser(language);
  // i18next would take a second for the cells of a year, most of which are one of a few words.
  const translateKey = memoiseByKey(localiser.t);
  const t: Translate = (key, values) => (values === undefined ? translateKey(key) : localiser.t(key, values));
  const entries = Object.entries(columns) as [TranslationKey, GetCell<Row>][];
  const getCells = (row: Row) => entries.map(([, getCell]) => getCell(row, t, localiser));
  return {
    header: writeCsv([entries.map(([key]) => t(key))], language),
    encodeRows: (rows: Row[]) => writeCsvChunk(rows.map(getCells), language),
  };
}
