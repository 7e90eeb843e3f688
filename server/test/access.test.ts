import { buildTaskPhotoKey } from '@patrol/domain/rules/media-keys';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCallers, mapCallers, parseAccessTable } from './support/access-callers.ts';
import { FILE_ACCESS, OPERATION_ACCESS, ROUTE_ACCESS } from './support/access-tables.ts';
import { buildOperation } from './support/operations.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { callRoute, loadApiDescription } from './support/route-client.ts';
import { setUpServer } from './support/set-up-server.ts';
import { VALID_PAYLOADS } from './support/valid-payloads.ts';
import { buildValidRequest } from './support/valid-requests.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const callers = await createCallers(agency);
const api = await loadApiDescription(server);
const routeRows = parseAccessTable(ROUTE_ACCESS, callers);
const operationRows = parseAccessTable(OPERATION_ACCESS, callers);

/** Every other write changes a record for exactly those callers for whom it succeeds. */
const WRITER_EXCEPTIONS = {
  // These change a session at most.
  'POST /auth/login': [],
  'POST /auth/logout': [],
  'POST /auth/refresh': [],
  'POST /auth/reset-password': [],
  'POST /report-shares/verify': [],
  // Its batch is empty. Each operation has a row of its own.
  'POST /sync': [],
  // A read receipt skips the messages outside the caller's scope.
  'POST /messages/read': ['supervisor', 'admin'],
  readMessages: ['guard'],
};

async function countAuditEntries() {
  return (await server.context.pool.query('select count(*) from audit_entries')).rows[0].count;
}

async function observeCall(caller, route, request) {
  const entryCount = await countAuditEntries();
  const response = await callRoute(server, caller, route, request);
  return { ...response, isAudited: (await countAuditEntries()) > entryCount };
}

function testWrite(name, expectedStatuses, observeWrite) {
  let outcomes;
  beforeAll(async () => {
    outcomes = await mapCallers(callers, observeWrite);
  });

  test('answers each caller as the table says', async () => {
    expect(await mapCallers(outcomes, ({ status }) => status)).toEqual(expectedStatuses);
  });

  test('leaves an audit entry exactly when it changes a record', () => {
    const names = Object.keys(callers);
    const expectedWriters = WRITER_EXCEPTIONS[name] ?? names.filter((caller) => expectedStatuses[caller] < 300);

    expect(names.filter((caller) => outcomes[caller].isAudited)).toEqual(expectedWriters);
  });
}

test('the route table lists exactly the routes of the API', () => {
  expect(routeRows.map(([route]) => route).sort()).toEqual(Object.keys(api.routes).sort());
});

test('the operation table lists exactly the operation types of the API', () => {
  expect(operationRows.map(([type]) => type).sort()).toEqual(Object.keys(api.payloads).sort());
});

test.each(routeRows.filter(([route]) => route.startsWith('GET')))(
  '%s answers each caller as the table says',
  async (route, expectedStatuses) => {
    const request = await buildValidRequest(agency, route, null);

    const statuses = await mapCallers(
      callers,
      async (caller) => (await callRoute(server, caller, route, request)).status,
    );

    expect(statuses).toEqual(expectedStatuses);
  },
);

describe.each(routeRows.filter(([route]) => !route.startsWith('GET')))('%s', (route, expectedStatuses) => {
  testWrite(route, expectedStatuses, async (caller) =>
    observeCall(caller, route, await buildValidRequest(agency, route, caller)),
  );
});

describe.each(operationRows)('the operation %s', (type, expectedStatuses) => {
  testWrite(type, expectedStatuses, async (caller) => {
    const operations = [buildOperation(type, await VALID_PAYLOADS[type](agency))];
    const outcome = await observeCall(caller, 'POST /sync', { body: { deviceSentAt: agency.now, operations } });
    return outcome.status === 200 ? { ...outcome, status: JSON.parse(outcome.text).results[0].status } : outcome;
  });
});

async function storeTaskPhoto() {
  const { id, orgId } = await agency.createTask();
  const photoKey = buildTaskPhotoKey(orgId, id);
  await agency.storeOperation(buildOperation('completeTask', { taskId: id, occurredAt: agency.now, photoKey }));
  await agency.guard.put(`/media/${photoKey}`, agency.photo);
  return photoKey;
}

const fileKeys = {
  'event photo': agency.incident.photoKeys[0],
  'task photo': await storeTaskPhoto(),
  'shared PDF': agency.share.fileKey,
  'shared CSV': agency.share.csvFileKey,
};

describe.each(parseAccessTable(FILE_ACCESS, callers))('the %s', (file, expectedStatuses) => {
  const key = fileKeys[file];

  test('is served with a token as the table says', async () => {
    const statuses = await mapCallers(callers, async (caller) => {
      return (await callRoute(server, caller, 'GET /media/{*}', { params: { '*': key } })).status;
    });

    expect(statuses).toEqual(expectedStatuses);
  });

  test('is served through a signed link as the table says', async () => {
    const statuses = await mapCallers(callers, async (caller) => {
      const link = await callRoute(server, caller, 'GET /media-links', { query: { key } });
      return (link.status === 200 ? await fetch(server.url + JSON.parse(link.text).url) : link).status;
    });

    expect(statuses).toEqual(expectedStatuses);
  });
});
