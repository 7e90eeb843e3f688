import { MODULES } from '@patrol/domain/schemas/organisation';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  assertProperty,
  generateFieldOverrides,
  edgeCaseJson,
  edgeCaseText,
  PROPERTY_TEST_OPTIONS,
} from './support/edge-case-values.ts';
import { findFailingReads } from './support/failing-reads.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { callRoute, loadApiDescription } from './support/route-client.ts';
import { setUpServer } from './support/set-up-server.ts';
import { buildValidRequest } from './support/valid-requests.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const api = await loadApiDescription(server);

const GUARD_ROUTES = ['GET /guard-cache', 'POST /passes', 'POST /sync', 'PUT /media/{*}'];
// It comes last, because it can disable the modules that other routes need.
const LAST_ROUTE = 'PATCH /organisation';

function toQueryValues(values) {
  const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, toText(value)]));
}

/** One generator for each part of a request that the route has. */
function generateChanges({ parameters = [], requestBody }) {
  const listParameters = (location) => parameters.filter((parameter) => parameter.in === location);
  const changes = listParameters('path').map(({ name }) => fc.record({ params: fc.record({ [name]: edgeCaseText }) }));
  const querySchemas = listParameters('query').map(({ name, schema }) => [name, schema]);
  if (querySchemas.length > 0) {
    const query = generateFieldOverrides(Object.fromEntries(querySchemas)).map(toQueryValues);
    changes.push({ weight: 4, arbitrary: fc.record({ query }) });
  }
  if (requestBody !== undefined) {
    const { schema } = requestBody.content['application/json'];
    const fields = fc.oneof(...(schema.anyOf ?? [schema]).map(({ properties }) => generateFieldOverrides(properties)));
    changes.push({ weight: 8, arbitrary: fc.record({ fields }) }, fc.record({ body: edgeCaseJson }));
  }
  return changes;
}

function applyChange(request, { params, query, fields, body = request.body }) {
  return {
    params: { ...request.params, ...params },
    query: { ...request.query, ...query },
    body: fields === undefined ? body : { ...body, ...fields },
  };
}

const routesWithInput = Object.keys(api.routes).filter(
  (route) => route !== LAST_ROUTE && generateChanges(api.routes[route]).length > 0,
);

test.each([...routesWithInput, LAST_ROUTE])('%s never answers 500', PROPERTY_TEST_OPTIONS, async (route) => {
  const caller = GUARD_ROUTES.includes(route) ? agency.guard : agency.admin;
  let validRequest;

  await assertProperty(12, fc.oneof(...generateChanges(api.routes[route])), async (change) => {
    validRequest ??= await buildValidRequest(agency, route, caller);
    const { status, text } = await callRoute(server, caller, route, applyChange(validRequest, change));
    // A successful write has changed its record, so the next one needs another.
    if (status < 300) validRequest = undefined;

    expect(status, text).toBeLessThan(500);
  });
});

test('every read and job still works on what those requests stored', PROPERTY_TEST_OPTIONS, async () => {
  await agency.admin.patch('/organisation', { ...(await agency.admin.get('/organisation')), modules: MODULES });

  await server.runScheduledJobs();

  expect(await findFailingReads(agency)).toEqual([]);
});

test.each([
  ['truncated JSON', 'application/json', '{"name":'],
  ['a form', 'application/x-www-form-urlencoded', 'name=Depot'],
  ['plain text', 'text/plain', 'Depot'],
  ['100,000 nested arrays', 'application/json', `{"name":${'['.repeat(1e5)}${']'.repeat(1e5)}}`],
])('a body of %s is rejected with an error code', async (_description, contentType, text) => {
  const { body } = await agency.admin.request('POST', '/clients', Buffer.from(text), { 'content-type': contentType });

  expect(['bad_request', 'validation_failed']).toContain(body.code);
});
