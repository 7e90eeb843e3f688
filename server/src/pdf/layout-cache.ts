import { TEXT_KEYS } from './long-words.ts';

const MAX_CACHED_CHARACTER_COUNT = 50_000;

function collectWords(node: unknown): string[] {
  if (typeof node === 'string') return node.split(/\s+/);
  if (Array.isArray(node)) return node.flatMap(collectWords);
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) => (TEXT_KEYS.has(key) ? collectWords(value) : []));
}

/** The font layout cache halves the time that a report takes, but keeps the glyphs of every distinct word in memory. */
export function fitsLayoutCache(definition: object): boolean {
  return [...new Set(collectWords(definition))].join('').length <= MAX_CACHED_CHARACTER_COUNT;
}
