import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createAgency } from './support/agency.ts';
import {
  assertProperty,
  generateFieldOverrides,
  edgeCaseJson,
  PROPERTY_TEST_OPTIONS,
} from './support/edge-case-values.ts';
import { findFailingReads } from './support/failing-reads.ts';
import { buildEvent, buildOperation, buildPass, buildStart } from './support/operations.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { loadApiDescription } from './support/route-client.ts';
import { setUpServer } from './support/set-up-server.ts';
import { VALID_PAYLOADS } from './support/valid-payloads.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const { payloads } = await loadApiDescription(server);

/** The operation is JSON text, because JSON.stringify cannot produce every case. Returns the three statuses. */
async function syncBetweenPasses(operationJson: string) {
  const buildPassJson = () => JSON.stringify(buildPass(agency.shift, agency.checkpoints[0]));
  const json = `{"deviceSentAt":"${agency.now}","operations":[${buildPassJson()},${operationJson},${buildPassJson()}]}`;
  const response = await agency.guard.request('POST', '/sync', Buffer.from(json), {
    'content-type': 'application/json',
  });
  return response.body.results?.map(({ status }) => status) ?? response.body;
}

function buildEventJsonWith(propertiesJson: string) {
  return JSON.stringify(buildEvent(agency.shift)).replace(/}}$/, `,${propertiesJson}}}`);
}

test.each(Object.keys(payloads))('edge-case values in %s never fail its batch', PROPERTY_TEST_OPTIONS, async (type) => {
  await assertProperty(20, generateFieldOverrides(payloads[type].properties), async (overrides) => {
    const operation = buildOperation(type, { ...(await VALID_PAYLOADS[type](agency)), ...overrides });

    const statuses = await syncBetweenPasses(JSON.stringify(operation));

    expect(statuses).toEqual([201, expect.toBeOneOf([201, 404, 422]), 201]);
  });
});

test('arbitrary JSON is rejected as an operation and never fails its batch', PROPERTY_TEST_OPTIONS, async () => {
  const envelopes = fc.record({
    id: fc.oneof(fc.uuid(), edgeCaseJson),
    type: fc.oneof(fc.constantFrom(...Object.keys(payloads)), edgeCaseJson),
    payload: edgeCaseJson,
  });

  await assertProperty(60, fc.oneof(envelopes, edgeCaseJson), async (operation) => {
    expect(await syncBetweenPasses(JSON.stringify(operation))).toEqual([201, 422, 201]);
  });
});

const NESTED_ARRAYS = '['.repeat(100_000) + ']'.repeat(100_000);
const MANY_KEYS = Array.from({ length: 40_000 }, (_, index) => `"key${index}":0`).join();

test.each([
  ['a __proto__ key', 201, '"__proto__":{"severity":3}'],
  ['a constructor key', 201, '"constructor":{"prototype":{}}'],
  ['100,000 nested arrays in an unknown field', 201, `"extra":${NESTED_ARRAYS}`],
  ['100,000 nested arrays as its text', 422, `"text":${NESTED_ARRAYS}`],
  ['40,000 unknown fields and 100,000 objects', 201, `${MANY_KEYS},"extra":[${Array(100_000).fill('{}')}]`],
  ['a number past the range of a double', 422, '"accuracyM":1e999'],
])('an operation with %s answers %i and does not fail its batch', async (_description, status, propertiesJson) => {
  expect(await syncBetweenPasses(buildEventJsonWith(propertiesJson))).toEqual([201, status, 201]);
});

test('every read and job still works on what those operations stored', PROPERTY_TEST_OPTIONS, async () => {
  await server.runScheduledJobs();

  expect(await findFailingReads(agency)).toEqual([]);
});

test.each([
  ['events', () => buildEvent(agency.shift, { accuracyM: 13 })],
  ['passes', () => buildPass(agency.shift, agency.checkpoints[0], { accuracyM: 13 })],
])('a row of %s that violates a database constraint does not fail its batch', async (table, buildViolation) => {
  const { pool } = server.context;
  await pool.query(`alter table ${table} add constraint injected_fault check (accuracy_m <> 13) not valid`);
  onTestFinished(() => pool.query(`alter table ${table} drop constraint injected_fault`));

  expect(await syncBetweenPasses(JSON.stringify(buildViolation()))).toEqual([201, 422, 201]);
});

async function createAgencyWithDeletedRoute() {
  const { admin, guard, shift, route, checkpoints } = await createAgency(server);
  await admin.patch(`/shifts/${shift.id}`, { version: 1, routeId: null });
  await admin.delete(`/routes/${route.id}`);
  return { guard, shift, route, checkpoints };
}

test.each([1, undefined])('an offline patrol of version %s of a deleted route is stored', async (routeVersion) => {
  const { guard, shift, route, checkpoints } = await createAgencyWithDeletedRoute();
  const start = buildStart(shift, { shiftVersion: 1, routeId: route.id, routeVersion });

  const results = await guard.syncOperations(start, buildPass(shift, checkpoints[0]));

  expect(results).toMatchObject([{ status: 201 }, { status: 201 }]);
});
