import { ErrorBodySchema, isErrorCode } from '@patrol/domain/schemas/errors';
import * as v from 'valibot';
import type { Clock } from '../adapters/clock.ts';
import { AppError, ResponseError } from '../app-error.ts';

export interface Transport {
  serverUrl: string;
  fetch(url: string, options: RequestInit): Promise<Response>;
  clock: Clock;
}

export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** The path below /api. */
  path: string;
  /** Null, undefined and empty values are left out. */
  query?: QueryParameters;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as the raw request body, instead of `body`. */
  file?: { mimeType: string; bytes: Uint8Array<ArrayBuffer> };
  /** Covers the whole exchange, including reading the response. */
  timeoutMs?: number;
  signal?: AbortSignal;
  accessToken?: string;
}

type ResponseReader<Result> = (response: Response) => Promise<Result>;
export type SendRequest = <Result>(request: ApiRequest, readResponse: ResponseReader<Result>) => Promise<Result>;

const DEFAULT_TIMEOUT_MS = 10_000;

export function readJson<Schema extends v.GenericSchema>(schema: Schema): ResponseReader<v.InferOutput<Schema>> {
  return async (response) => v.parse(schema, await response.json());
}

export async function readBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await response.arrayBuffer());
}

export async function readNoContent(response: Response): Promise<void> {
  if (response.status !== 204) throw new Error(`expected status 204, received ${response.status}`);
}

function buildUrl(serverUrl: string, { path, query = {} }: ApiRequest): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    const text = String(value ?? '');
    if (text !== '') parameters.append(name, text);
  }
  const url = `${serverUrl}/api${path}`;
  const queryString = parameters.toString();
  return queryString === '' ? url : `${url}?${queryString}`;
}

function buildOptions({ method, body, file, accessToken }: ApiRequest): RequestInit {
  const headers: Record<string, string> = accessToken === undefined ? {} : { authorization: `Bearer ${accessToken}` };
  if (file !== undefined) return { method, headers: { ...headers, 'content-type': file.mimeType }, body: file.bytes };
  if (body === undefined) return { method, headers };
  return { method, headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

async function throwResponseError(response: Response): Promise<never> {
  const body = v.parse(ErrorBodySchema, await response.json());
  throw new ResponseError(isErrorCode(body.code) ? body.code : 'internal_error', response.status, body);
}

/**
 * Rejects with a ResponseError only if the body is one of our server's errors. A timeout, a lost connection
 * and any other body, such as a captive portal's page, reject with the code `network_error`.
 */
export async function sendHttpRequest<Result>(
  transport: Transport,
  request: ApiRequest,
  readResponse: ResponseReader<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  const cancelTimeout = transport.clock.startTimer(abortRequest, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  if (request.signal?.aborted) abortRequest();
  request.signal?.addEventListener('abort', abortRequest);
  try {
    return await new Promise<Result>((resolve, reject) => {
      const { signal } = abortController;
      // A body read that ignores the signal would otherwise block its retry loop until the app restarts.
      signal.addEventListener('abort', () => reject(new Error('the request was aborted')));
      transport
        .fetch(buildUrl(transport.serverUrl, request), { ...buildOptions(request), signal })
        .then((response) => (response.ok ? readResponse(response) : throwResponseError(response)))
        .then(resolve, reject);
    });
  } catch (error) {
    if (error instanceof ResponseError) throw error;
    throw new AppError('network_error', `${request.method} ${request.path} got no valid response: ${String(error)}`);
  } finally {
    cancelTimeout();
    request.signal?.removeEventListener('abort', abortRequest);
  }
}
