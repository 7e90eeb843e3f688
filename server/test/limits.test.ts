import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildPass } from './support/operations.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { callRoute } from './support/route-client.ts';
import { setUpServer } from './support/set-up-server.ts';
import { buildValidRequest } from './support/valid-requests.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const { admin, guard, site, shift, checkpoints } = agency;

// One character, but two UTF-16 code units.
const buildText = (length) => '🚨'.repeat(length);
const buildPasses = (count) => Array.from({ length: count }, () => buildPass(shift, checkpoints[0]));
const buildPhotoKeys = (count, { id }) =>
  Array.from({ length: count }, (_, index) => `org/${site.orgId}/events/${id}/${index + 1}.jpg`);

function testLimit(limit, sendWithSize) {
  test(`accepts ${limit}`, async () => {
    expect((await sendWithSize(limit)).status).toBeOneOf([200, 201]);
  });

  test(`rejects ${limit + 1} and names the limit`, async () => {
    expect(await sendWithSize(limit + 1)).toEqual({
      status: 422,
      text: expect.stringContaining(limit.toLocaleString('en')),
    });
  });
}

describe.each([
  ['name', 'POST /clients', 80, admin, buildText],
  ['text', 'POST /events', 10_000, guard, buildText],
  ['detail', 'POST /tasks', 10_000, admin, buildText],
  ['body', 'POST /messages', 10_000, guard, buildText],
  ['note', 'POST /events/{id}/notes', 10_000, admin, buildText],
  ['operations', 'POST /sync', 500, guard, buildPasses],
  ['photoKeys', 'POST /events', 5, guard, buildPhotoKeys],
])('the length of %s in %s', (field, route, limit, caller, buildValue) => {
  testLimit(limit, async (size) => {
    const { params, body } = await buildValidRequest(agency, route, caller);
    return callRoute(server, caller, route, { params, body: { ...body, [field]: buildValue(size, body) } });
  });
});

describe('the size of a list page', () => {
  testLimit(200, (limit) => callRoute(server, admin, 'GET /passes', { query: { limit } }));
});

describe('the number of days in a report', () => {
  testLimit(366, (dayCount) => {
    const query = { from: '2027-01-01', to: new Date(Date.UTC(2027, 0, dayCount)).toISOString().slice(0, 10) };
    return callRoute(server, admin, 'GET /reports/{type}', { params: { type: 'attendance' }, query });
  });
});

test.each([
  ['a JSON body', 1, guard, 'POST', '/sync', 'application/json'],
  ['a photo', 2, guard, 'PUT', `/media/${agency.incident.photoKeys[0]}`, 'image/jpeg'],
  ['an import file', 10, admin, 'POST', '/imports/sites', 'text/csv'],
  ['a PDF to verify', 50, admin, 'POST', '/report-shares/verify', 'application/pdf'],
])('%s past %i MB is rejected before it is sent', async (_description, limitMb, caller, method, path, contentType) => {
  const headers = {
    authorization: `Bearer ${caller.tokens.accessToken}`,
    'content-type': contentType,
    'content-length': limitMb * 1024 * 1024 + 1,
  };
  const request = createHttpRequest(`${server.url}/api${path}`, { method, headers });
  onTestFinished(() => void request.destroy());

  request.flushHeaders();
  const [response] = await once(request, 'response');

  expect(await json(response)).toEqual({
    code: 'payload_too_large',
    message: expect.stringContaining(`${limitMb} MB`),
  });
});
