/** The keys through which a pdfmake node holds text. Others hold images, links and styles. */
export const TEXT_KEYS = new Set(['body', 'columns', 'content', 'stack', 'table', 'text']);
const LONG_WORD = /[^ \n]{100,}/gu;
const WORD_SEGMENT = /.{20}/gsu;
const ZERO_WIDTH_SPACE = '\u200B';

/** Adds invisible break points. pdfmake needs quadratic memory to wrap a word that is wider than a line. */
export function breakLongWords<Node>(node: Node): Node {
  if (typeof node === 'string') {
    return node.replace(LONG_WORD, (word) => word.replace(WORD_SEGMENT, `$&${ZERO_WIDTH_SPACE}`)) as Node;
  }
  if (Array.isArray(node)) return node.map(breakLongWords) as Node;
  if (typeof node !== 'object' || node === null) return node;
  const entries = Object.entries(node).map(([key, value]) => [key, TEXT_KEYS.has(key) ? breakLongWords(value) : value]);
  return Object.fromEntries(entries);
}
