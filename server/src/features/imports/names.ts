import { LANGUAGES } from '@patrol/domain/locales/catalogues';
import type { TranslationKey } from '@patrol/domain/locales/translate';
import { getTranslator } from '../../translator.ts';

/** The form in which names are compared: letter case and the kind and amount of white space do not count. */
export function normaliseName(name: string): string {
  return name.normalize().replace(/\s+/g, ' ').trim().toLowerCase();
}

export function translateToAllLanguages(key: TranslationKey): string[] {
  return LANGUAGES.map((language) => getTranslator(language)(key));
}

/** Returns every item that a cell's text can refer to. */
export type FindByName<Item> = (text: string) => Item[];

export function indexByName<Item>(items: readonly Item[], getNames: (item: Item) => string[]): FindByName<Item> {
  const itemsByName = new Map<string, Set<Item>>();
  for (const item of items) {
    for (const name of getNames(item).map(normaliseName)) {
      itemsByName.set(name, (itemsByName.get(name) ?? new Set<Item>()).add(item));
    }
  }
  return (text) => [...(itemsByName.get(normaliseName(text)) ?? [])];
}

/** An archived record is found only if no other record has its name. */
export function indexRecords<Item extends { id: string; name: string; archived: boolean }>(
  records: Item[],
): FindByName<Item> {
  const findRecords = indexByName(records, ({ id, name }) => [id, name]);
  return (text) => {
    const matches = findRecords(text);
    return matches.every(({ archived }) => archived) ? matches : matches.filter(({ archived }) => !archived);
  };
}

/** For records whose names are unique only within their site. */
export function indexSiteRecords<Item extends { id: string; name: string; archived: boolean; siteId: string }>(
  records: Item[],
): (siteId: string) => FindByName<Item> {
  const recordsBySite = Map.groupBy(records, ({ siteId }) => siteId);
  const indexesBySite = new Map<string, FindByName<Item>>();
  return (siteId) => {
    const index = indexesBySite.get(siteId) ?? indexRecords(recordsBySite.get(siteId) ?? []);
    indexesBySite.set(siteId, index);
    return index;
  };
}
