const nameCollator = new Intl.Collator('en', { numeric: true });

/** Alphabetical order in which "Gate 2" precedes "Gate 10". */
export function compareByName(first: { name: string }, second: { name: string }): number {
  return nameCollator.compare(first.name, second.name);
}
