/** No valid operation is nested half as deep. */
const MAX_DEPTH = 8;

/** Replaces what lies below `depth` levels with null, because JSON.stringify overflows the stack on deep input. */
export function truncateNesting(value: unknown, depth = MAX_DEPTH): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth === 0) return null;
  if (Array.isArray(value)) return value.map((item) => truncateNesting(item, depth - 1));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, truncateNesting(item, depth - 1)]));
}
