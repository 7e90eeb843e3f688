import type * as v from 'valibot';
import {
  type QueryParameters,
  readJson,
  readNoContent,
  sendHttpRequest,
  type SendRequest,
  type Transport,
} from './http-client.ts';

export type ApiClient = ReturnType<typeof createApiClient>;

/** For a request that transfers a file, or that makes the server build files or search all free text. */
export const LONG_REQUEST_TIMEOUT_MS = 5 * 60_000;

/** Each JSON method takes the schema of its response. `sendRequest` covers files and responses without content. */
export function createApiClient(sendRequest: SendRequest) {
  return {
    sendRequest,
    get: <Schema extends v.GenericSchema>(path: string, schema: Schema, query?: QueryParameters) =>
      sendRequest({ method: 'GET', path, query }, readJson(schema)),
    post: <Schema extends v.GenericSchema>(path: string, schema: Schema, body: unknown = {}) =>
      sendRequest({ method: 'POST', path, body }, readJson(schema)),
    patch: <Schema extends v.GenericSchema>(path: string, schema: Schema, body: unknown) =>
      sendRequest({ method: 'PATCH', path, body }, readJson(schema)),
    delete: (path: string) => sendRequest({ method: 'DELETE', path }, readNoContent),
  };
}

export function createAnonymousApi(transport: Transport): ApiClient {
  return createApiClient((request, readResponse) => sendHttpRequest(transport, request, readResponse));
}
