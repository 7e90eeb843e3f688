import { router, useLocalSearchParams } from 'expo-router';

/** A list's filters, kept in the URL's query. */
export function useUrlFilters<Name extends string>(...names: Name[]) {
  const parameters = useLocalSearchParams<Record<string, string>>();
  const filters: Partial<Record<Name, string>> = {};
  for (const name of names) filters[name] = parameters[name] || undefined;
  return {
    filters,
    isFiltered: names.some((name) => filters[name] !== undefined),
    /** A null or empty value removes that filter. Filters that are not named stay. */
    setFilters(values: Partial<Record<Name, string | null>>): void {
      const entries = Object.entries<string | null | undefined>(values);
      router.setParams(Object.fromEntries(entries.map(([name, value]) => [name, value || undefined])));
    },
  };
}
