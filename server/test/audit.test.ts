import { describeAuditChanges, describeAuditEntry } from '@patrol/domain/locales/describe-audit';
import { getFormatter } from '@patrol/domain/locales/format';
import { expect, test } from 'vitest';
import { getTranslator } from '../src/translator.ts';
import { createAgency } from './support/agency.ts';
import { listItemsByCursor } from './support/lists.ts';
import { buildEvent, buildOperation, buildPass, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function listEntries(admin, query = '') {
  return (await admin.get(`/audit-entries?${query}`)).items;
}

async function listSentences(admin, query, language = 'en') {
  const entries = await listEntries(admin, query);
  return entries.map((entry) => describeAuditEntry(getTranslator(language), getFormatter(language), entry));
}

async function describeLatestChanges(admin) {
  const [entry] = await listEntries(admin);
  return describeAuditChanges(getTranslator('en'), getFormatter('en'), entry);
}

async function createPatrol() {
  server.clock.setTime('2027-03-01T17:00:00Z');
  const agency = await createAgency(server);
  const { guard, shift, checkpoints } = agency;
  await guard.syncOperations(
    buildStart(shift),
    buildPass(shift, checkpoints[0]),
    buildEvent(shift),
    buildOperation('createWelfareCheck', { shiftId: shift.id, occurredAt: shift.plannedStart }),
  );
  return agency;
}

test("a person's entries read as English sentences, newest first", async () => {
  const { admin, guard } = await createPatrol();

  expect(await listSentences(admin, `userId=${guard.user.id}`)).toEqual([
    'Gina Guard sent a welfare check from Harbour depot',
    'Gina Guard reported event no. 1 at Harbour depot',
    'Gina Guard scanned the checkpoint North gate',
    'Gina Guard started the shift at Harbour depot (1 Mar 2027, 18:00)',
  ]);
});

test("a record's entries read as German sentences", async () => {
  const { admin, site } = await createAgency(server);

  expect(await listSentences(admin, `entityId=${site.id}`, 'de')).toEqual([
    'Ada Admin hat das Objekt Harbour depot angelegt',
  ]);
});

test('an entry shows the current name of its record', async () => {
  const { admin, guard } = await createAgency(server);

  await admin.patch(`/users/${guard.user.id}`, { name: 'Gina Neu', active: false, version: 1 });

  expect(await listSentences(admin, `entityId=${guard.user.id}`)).toEqual([
    'Ada Admin deactivated Gina Neu',
    'Ada Admin invited Gina Neu',
  ]);
});

test('ids and enum values in changes are shown as names', async () => {
  const { admin, guard, site } = await createAgency(server);

  await admin.patch(`/users/${guard.user.id}`, { role: 'supervisor', siteIds: [site.id], language: 'de', version: 1 });

  expect(await describeLatestChanges(admin)).toEqual([
    { label: 'Role', from: 'Guard', to: 'Supervisor' },
    { label: 'Sites', from: '–', to: 'Harbour depot' },
    { label: 'Language', from: 'English', to: 'Deutsch' },
  ]);
});

test("a changed instant is shown in the site's time zone", async () => {
  server.clock.setTime('2027-03-01T17:00:00Z');
  const { admin, shift } = await createAgency(server, { site: { timezone: 'Asia/Tokyo' } });

  await admin.patch(`/shifts/${shift.id}`, { plannedEnd: '2027-03-02T02:00:00Z', version: shift.version });

  expect(await describeLatestChanges(admin)).toEqual([
    { label: 'Planned end', from: '2 Mar 2027, 10:00', to: '2 Mar 2027, 11:00' },
  ]);
});

test.each([
  ['entity=shift', ['shift start', 'shift create']],
  ['action=start', ['shift start']],
  ['entity=pass&action=create', ['pass create']],
  ['excludePasses=true&limit=3', ['welfareCheck create', 'event create', 'shift start']],
])('%s lists %j', async (query, expected) => {
  const { admin } = await createPatrol();

  expect((await listEntries(admin, query)).map(({ entity, action }) => `${entity} ${action}`)).toEqual(expected);
});

test('since is inclusive and before is exclusive', async () => {
  const { admin } = await createPatrol();
  for (const day of ['02', '03']) {
    server.clock.setTime(`2027-03-${day}T00:00:00Z`);
    await admin.post('/clients', { name: `Day ${day}` });
  }

  const sentences = await listSentences(admin, 'since=2027-03-02T00:00:00Z&before=2027-03-03T00:00:00Z');

  expect(sentences).toEqual(['Ada Admin created the client Day 02']);
});

test.each(['', 'action=create'])('paging "%s" returns each of several simultaneous entries once', async (query) => {
  const { admin } = await createPatrol();

  const entries = await listItemsByCursor(admin, '/audit-entries', query);

  expect(entries).toEqual(await listEntries(admin, query));
});

test('a record of another organisation has no entries', async () => {
  const [{ admin }, other] = [await createAgency(server), await createAgency(server)];

  expect(await listEntries(admin, `entityId=${other.site.id}`)).toEqual([]);
});
