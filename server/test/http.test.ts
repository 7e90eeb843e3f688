import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { sendRequest } from './support/api-client.ts';
import { setUpServer } from './support/set-up-server.ts';

const SCRIPT_NAME = `index-${'0a'.repeat(16)}.js`;
const portalDirectory = await mkdtemp(path.join(tmpdir(), 'patrol-portal-'));
await writeFile(path.join(portalDirectory, 'index.html'), '<title>Patrol</title>');
await writeFile(path.join(portalDirectory, SCRIPT_NAME), 'void 0;'.repeat(1000));
afterAll(() => rm(portalDirectory, { recursive: true }));

const server = await setUpServer({ portalDirectory });

async function getHeader(pagePath, name) {
  return (await fetch(`${server.url}/${pagePath}`, { headers: { 'accept-encoding': 'br' } })).headers.get(name);
}

test('a page URL answers with the portal', async () => {
  expect(await (await fetch(`${server.url}/shifts/abc`)).text()).toBe('<title>Patrol</title>');
});

test('an unknown API path answers with a JSON error', async () => {
  expect(await sendRequest(server.url, 'GET', '/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test.each([
  [SCRIPT_NAME, 'content-encoding', 'br'],
  [SCRIPT_NAME, 'cache-control', 'immutable'],
  ['dashboard', 'cache-control', 'no-cache'],
  ['api/health', 'cache-control', 'no-store'],
  ['dashboard', 'strict-transport-security', 'max-age='],
  ['dashboard', 'content-security-policy', "default-src 'self'"],
])('/%s has the header %s: %s', async (pagePath, name, expected) => {
  expect(await getHeader(pagePath, name)).toContain(expected);
});

test('the OpenAPI document is generated from the request and response schemas', async () => {
  const { body } = await sendRequest(server.url, 'GET', '/openapi.json');

  const { requestBody, responses } = body.paths['/api/sites'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['name', 'lat', 'lng', 'timezone']);
  expect(requestBody.content['application/json'].schema.properties.name.maxLength).toBe(80);
  expect(responses[201].content['application/json'].schema.properties).toHaveProperty('version');
});
