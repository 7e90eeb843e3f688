import type { ApiClient } from './api-client.ts';

export async function listItems(client: ApiClient, path: string) {
  return (await client.get(path)).items;
}

/** Requests one item per page, so that the cursor has to continue after every item. */
export async function listItemsByCursor(client: ApiClient, path: string, query = '') {
  const firstPagePath = `${path}?limit=1&${query}`;
  const pages = [await client.get(firstPagePath)];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await client.get(`${firstPagePath}&cursor=${pages.at(-1).nextCursor}`));
  }
  return pages.flatMap(({ items }) => items);
}
