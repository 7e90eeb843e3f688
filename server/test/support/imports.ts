import type { ApiClient } from './api-client.ts';
import { parseCsv } from './report-files.ts';

/** `path` is the collection, with an optional query. `content` is the file's bytes, or its lines. */
export async function sendImport(client: ApiClient, path: string, content: string[] | Uint8Array) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  const { status, body } = await client.request('POST', `/imports/${path}`, bytes);
  return { status, ...body };
}

/** The rows of an export as objects, keyed by header. */
export async function readExport(client: ApiClient, path: string) {
  return parseCsv(await client.get(`/exports/${path}`));
}
