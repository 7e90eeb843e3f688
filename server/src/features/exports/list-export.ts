import { Readable } from 'node:stream';
import { MAX_PAGE_SIZE } from '@patrol/domain/limits';
import { createFormatter, type Formatter } from '@patrol/domain/locales/format';
import type { Translate, TranslationKey } from '@patrol/domain/locales/translate';
import type { Page, PageQuery } from '@patrol/domain/schemas/lists';
import type { Caller } from '../../access/caller.ts';
import { type CsvCell, writeCsv, writeCsvChunk } from '../../csv.ts';
import type { Database } from '../../database/connection.ts';
import { getTranslator } from '../../translator.ts';

/** Each column's header with the function that gives its cell, in the order of the file. */
export type Columns<Item> = Partial<Record<TranslationKey, GetCell<Item>>>;

type GetCell<Item> = (item: Item, t: Translate, formatter: Formatter) => CsvCell;

export interface ListExport<Query, Item> {
  listItems(database: Database, caller: Caller, query: Query): Promise<Page<Item>>;
  columns: Columns<NoInfer<Item>>;
}

/** Streams every page of a list, so that a long list takes no more memory than a short one. */
export async function streamListAsCsv<Query extends PageQuery, Item>(
  database: Database,
  caller: Caller,
  { listItems, columns }: ListExport<Query, Item>,
  query: Query,
): Promise<Readable> {
  const { language } = caller;
  const [t, formatter] = [getTranslator(language), createFormatter(language)];
  const entries = Object.entries(columns) as [TranslationKey, GetCell<Item>][];
  const fetchItems = (cursor?: string) => listItems(database, caller, { ...query, limit: MAX_PAGE_SIZE, cursor });
  // Read before the response starts, so that a rejected query still gets its error status.
  let page = await fetchItems();

  async function* generateChunks() {
    yield writeCsv([entries.map(([key]) => t(key))], language);
    while (page.items.length > 0) {
      const rows = page.items.map((item) => entries.map(([, getCell]) => getCell(item, t, formatter)));
      yield writeCsvChunk(rows, language);
      if (page.nextCursor === null) return;
      page = await fetchItems(page.nextCursor);
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
