import { IMPORT_FIELDS, type ImportCollection, type ImportField } from '@patrol/domain/schemas/imports';
import { translateToAllLanguages } from './names.ts';

export type FindField = (header: string) => ImportField | undefined;

/** A title and export details may precede the header. */
export const MAX_HEADER_ROW_COUNT = 30;

/** The names that API responses use for the same values. */
const FIELD_ALIASES: Partial<Record<ImportField, string>> = {
  clientId: 'clientName',
  email: 'guardEmail',
  guardId: 'guardName',
  routeId: 'routeName',
  siteId: 'siteName',
};

/** Drops a unit in brackets, letter case, accents, spaces and punctuation. */
function normaliseHeader(header: string): string {
  return header
    .normalize('NFKD')
    .replace(/\([^()]*\)|[^\p{Letter}\d]/gu, '')
    .toLowerCase();
}

export function indexFields(collection: ImportCollection): FindField {
  const fieldsByHeader = new Map<string, ImportField>();
  for (const field of IMPORT_FIELDS[collection]) {
    const headers = [field, FIELD_ALIASES[field] ?? field, ...translateToAllLanguages(`imports.column.${field}`)];
    for (const header of headers) fieldsByHeader.set(normaliseHeader(header), field);
  }
  return (header) => fieldsByHeader.get(normaliseHeader(header));
}

/** The header is the first of the rows that name the most fields. */
export function findHeaderIndex(rows: string[][], findField: FindField): number {
  const fieldCounts = rows.map((cells) => cells.filter(findField).length);
  return fieldCounts.indexOf(Math.max(...fieldCounts));
}
