import { expect, test } from 'vitest';
import { createCallers } from './support/access-callers.ts';
import { createSiteWithRoute, createUser } from './support/agency.ts';
import { sendRequest } from './support/api-client.ts';
import { buildOperation } from './support/operations.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { setUpServer } from './support/set-up-server.ts';
import { openStream } from './support/stream.ts';
import { VALID_PAYLOADS } from './support/valid-payloads.ts';

const server = await setUpServer();
const agency = await createPopulatedAgency(server);
const callers = await createCallers(agency);
const { admin, guard, site } = agency;
const { site: foreignSite } = await createSiteWithRoute(callers.foreignAdmin);
const SITE_TOPICS = ['alerts', 'events', 'messages', 'passes', 'rejected-operations', 'shifts', 'sites', 'tasks'];

async function changeEveryTopic() {
  // A visit is left out, because every guard on duty at its site may see it.
  const { checkOutVisit, ...privatePayloads } = VALID_PAYLOADS;
  for (const [type, buildPayload] of Object.entries(privatePayloads)) {
    await agency.storeOperation(buildOperation(type, await buildPayload(agency)));
  }
  await guard.syncOperations(buildOperation('unknownType', agency.shiftAction));
}

test("a supervisor's stream carries every topic of their site", async () => {
  const stream = await openStream(server.url, callers.supervisor);

  await changeEveryTopic();

  await expect.poll(() => stream.events.map(({ topic }) => topic)).toEqual(expect.arrayContaining(SITE_TOPICS));
});

test.each([
  ['otherGuard', site.id],
  ['otherSupervisor', callers.otherSupervisor.user.siteIds[0]],
  ['foreignAdmin', foreignSite.id],
  ['foreignGuard', foreignSite.id],
])("the stream of the %s carries none of the guard's changes", async (name, siteId) => {
  const { id: guardId, orgId } = callers[name].user;
  const stream = await openStream(server.url, callers[name]);

  await changeEveryTopic();
  // Changes arrive in order, so this one shows that the earlier ones have been delivered.
  server.context.changeBus.publishChange({ orgId, siteId, guardId, topic: 'users', id: 'last-change' });

  await expect.poll(() => stream.events.flatMap(({ ids }) => ids)).toEqual(['last-change']);
});

async function openSupervisorStream() {
  const supervisor = await createUser(server, admin, { role: 'supervisor', siteIds: [site.id] });
  const stream = await openStream(server.url, supervisor);
  await expect.poll(() => stream.events).toContainEqual({ topic: 'ready', ids: [] });
  return { supervisor, stream };
}

test.each([{ role: 'guard' }, { siteIds: [] }, { active: false }])(
  'the change %j closes open streams',
  async (patch) => {
    const { supervisor, stream } = await openSupervisorStream();

    await admin.patch(`/users/${supervisor.user.id}`, { version: 1, ...patch });

    await expect.poll(() => stream.isClosed).toBe(true);
  },
);

test('an import that changes a role closes open streams', async () => {
  const { supervisor, stream } = await openSupervisorStream();

  await admin.post('/imports/users', Buffer.from(`email,role\n${supervisor.user.email},guard`));

  await expect.poll(() => stream.isClosed).toBe(true);
});

test('deleting a user closes open streams', async () => {
  const { supervisor, stream } = await openSupervisorStream();

  await admin.delete(`/users/${supervisor.user.id}`);

  await expect.poll(() => stream.isClosed).toBe(true);
});

test('signing out closes open streams', async () => {
  const { supervisor, stream } = await openSupervisorStream();

  await sendRequest(server.url, 'POST', '/auth/logout', supervisor.tokens);

  await expect.poll(() => stream.isClosed).toBe(true);
});
