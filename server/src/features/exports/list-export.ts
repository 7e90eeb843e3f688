import { Readable } from 'node:stream';
import { MAX_PAGE_SIZE } from '@patrol/domain/limits';
import type { Language } from '@patrol/domain/locales/catalogues';
import type { Page, PageQuery } from '@patrol/domain/schemas/lists';
import { createCsvEncoder, type CsvColumns } from '../../csv-columns.ts';

/** Streams every page of a list, so that a long list takes no more memory than a short one. */
export async function streamListAsCsv<Item>(
  listItems: (pageQuery: PageQuery) => Promise<Page<Item>>,
  columns: CsvColumns<Item>,
  language: Language,
): Promise<Readable> {
  const { header, encodeRows } = createCsvEncoder(columns, language);
  // Read before the response starts, so that a rejected query still gets its error status.
  let page = await listItems({ limit: MAX_PAGE_SIZE, cursor: undefined });

  async function* generateChunks() {
    yield header;
    while (page.items.length > 0) {
      yield encodeRows(page.items);
      if (page.nextCursor === null) return;
      page = await listItems({ limit: MAX_PAGE_SIZE, cursor: page.nextCursor });
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
