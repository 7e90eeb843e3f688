import { sendRequest } from './api-client.ts';
import type { TestServer } from './test-server.ts';

/** The served OpenAPI description of each route, by names such as `GET /sites/{id}`, and of each operation's payload. */
export async function loadApiDescription(server: TestServer) {
  const { paths, components } = (await sendRequest(server.url, 'GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, route]) => [`${method.toUpperCase()} ${path.replace('/api', '')}`, route]),
  );
  return { routes: Object.fromEntries(routes), payloads: components.schemas };
}

function encodePathParameter(value: unknown) {
  return String(value).toWellFormed().split('/').map(encodeURIComponent).join('/');
}

/** `caller` is null for an anonymous request. A stream is closed as soon as its status is known. */
export async function callRoute(server: TestServer, caller, route: string, { params = {}, query = {}, body }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{(.+?)\}/g, (_placeholder, name) => encodePathParameter(params[name]));
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const response = await fetch(`${server.url}/api${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(caller && { authorization: `Bearer ${caller.tokens.accessToken}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const isStream = response.headers.get('content-type')?.includes('text/event-stream');
  if (isStream) await response.body.cancel();
  return { status: response.status, text: isStream ? '' : await response.text() };
}
