import type { User } from '@patrol/domain/schemas/users';
import type { TestServer } from './test-server.ts';

export const PASSWORD = 'correct horse battery';

/** Sends `body` as JSON, or as it is if it is binary. The response's `body` is parsed JSON or a Buffer. */
export async function sendRequest(serverUrl: string, method: string, path: string, body?: unknown, headers = {}) {
  const isBinary = ArrayBuffer.isView(body);
  const contentType = isBinary ? 'application/octet-stream' : 'application/json';
  const response = await fetch(`${serverUrl}/api${path}`, {
    method,
    headers: { ...(body !== undefined && { 'content-type': contentType }), ...headers },
    body: isBinary ? body : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.includes('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

export function requestLogin(serverUrl: string, email: string) {
  return sendRequest(serverUrl, 'POST', '/auth/login', { email, password: PASSWORD });
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** A signed-in user. Like the app, it refreshes an expired access token once. */
export function createApiClient(
  server: TestServer,
  session: { user: User; accessToken: string; refreshToken: string },
) {
  const tokens = { accessToken: session.accessToken, refreshToken: session.refreshToken };

  async function request(method: string, path: string, body?: unknown, headers = {}) {
    const sendAuthorised = () =>
      sendRequest(server.url, method, path, body, { authorization: `Bearer ${tokens.accessToken}`, ...headers });
    const response = await sendAuthorised();
    if (response.status !== 401) return response;
    const refresh = await sendRequest(server.url, 'POST', '/auth/refresh', { refreshToken: tokens.refreshToken });
    if (refresh.status !== 200) return response;
    Object.assign(tokens, refresh.body);
    return sendAuthorised();
  }

  async function requestBody(method: string, path: string, body?: unknown) {
    const response = await request(method, path, body);
    if (response.status >= 300) {
      throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  async function syncOperations(...operations: unknown[]) {
    const { results } = await requestBody('POST', '/sync', { deviceSentAt: server.clock.getNow(), operations });
    return results;
  }

  return {
    user: session.user,
    tokens,
    /** Returns `{ status, headers, body }` for any status. The other methods return the body and throw on an error. */
    request,
    get: (path: string) => requestBody('GET', path),
    post: (path: string, body?: unknown) => requestBody('POST', path, body),
    put: (path: string, body: unknown) => requestBody('PUT', path, body),
    patch: (path: string, body: unknown) => requestBody('PATCH', path, body),
    delete: (path: string) => requestBody('DELETE', path),
    syncOperations,
    /** Like `syncOperations`, but throws if an operation is rejected. */
    async storeOperations(...operations: unknown[]) {
      const rejection = (await syncOperations(...operations)).find(({ status }) => status !== 201);
      if (rejection) throw new Error(`an operation was rejected: ${JSON.stringify(rejection)}`);
    },
  };
}
