import { expect, test } from 'vitest';
import { createAdmin, createAgency, generateEmail } from './support/agency.ts';
import { sendImport } from './support/imports.ts';
import { listItems } from './support/lists.ts';
import { waitForMail } from './support/mail.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const SITE_LINES = ['name,lat,lng,timezone', 'Airport,52.4,13.5,Europe/Berlin', 'Depot,52.5,13.4,Europe/Berlin'];

test.each(['dryRun', 'dryRun=true'])('?%s previews the rows and writes nothing', async (query) => {
  const admin = await createAdmin(server);

  const result = await sendImport(admin, `sites?${query}`, SITE_LINES);

  expect(result).toMatchObject({ createdCount: 2, preview: [{ row: 2, action: 'create', title: 'Airport' }, {}] });
  expect(await listItems(admin, '/sites')).toEqual([]);
});

test('one invalid row keeps the valid ones from being stored', async () => {
  const admin = await createAdmin(server);

  const result = await sendImport(admin, 'sites', [...SITE_LINES, 'Port,91,13,Europe/Berlin']);

  expect(result).toMatchObject({ status: 422, errors: [{ row: 4, column: 'lat', code: 'invalid_latitude' }] });
  expect(await listItems(admin, '/sites')).toEqual([]);
});

test('a second import of a file matches its records and changes none', async () => {
  const admin = await createAdmin(server);
  await sendImport(admin, 'sites', SITE_LINES);

  const result = await sendImport(admin, 'sites', SITE_LINES);

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 2, unchangedCount: 2 });
  expect(await listItems(admin, '/sites')).toMatchObject([{ version: 1 }, { version: 1 }]);
});

test('concurrent imports of one file store each record once', async () => {
  const admin = await createAdmin(server);

  await Promise.all(Array.from({ length: 4 }, () => sendImport(admin, 'sites', SITE_LINES)));

  expect(await listItems(admin, '/sites')).toHaveLength(2);
});

test('a blank cell leaves the stored value', async () => {
  const { admin, site } = await createAgency(server, { site: { instructions: 'Lock the gate' } });

  await sendImport(admin, 'sites', ['name,lat,lng,instructions', 'HARBOUR  depot,48.1,,']);

  expect(await admin.get(`/sites/${site.id}`)).toMatchObject({ ...site, lat: 48.1, version: 2 });
});

test('an update is audited with the values that changed', async () => {
  const { admin, site } = await createAgency(server);

  await sendImport(admin, 'sites', ['name;lat', 'Harbour depot;48,1']);

  const [entry] = await listItems(admin, `/audit-entries?entityId=${site.id}&action=update`);
  expect(entry.changes).toEqual({ lat: { from: site.lat, to: 48.1 } });
});

test('changed instructions get a new version for guards to confirm', async () => {
  const { admin, site } = await createAgency(server, { site: { contacts: [{ name: 'Porter', phone: '030 123' }] } });

  await sendImport(admin, 'sites', ['name,instructions', 'Harbour depot,Check the roof']);

  expect(await admin.get(`/sites/${site.id}`)).toMatchObject({ instructionsVersion: 2, contacts: site.contacts });
});

test.each(['95', '95 %', '0.95'])('the contract target %s is 95 percent', async (text) => {
  const { admin, site } = await createAgency(server);

  await sendImport(admin, 'sites', ['name,contractTargetPercent', `Harbour depot,${text}`]);

  expect((await admin.get(`/sites/${site.id}`)).contractTargetPercent).toBe(95);
});

test('a record that occurs twice in a file names its other row', async () => {
  const { errors } = await sendImport(await createAdmin(server), 'sites', [...SITE_LINES, 'airport,1,1,UTC']);

  expect(errors).toMatchObject([{ row: 4, message: 'The file has this record twice. See row 2.' }]);
});

test('a checkpoint without a tag gets a QR value that a second import keeps', async () => {
  const { admin, site } = await createAgency(server);
  await sendImport(admin, `checkpoints?siteId=${site.id}`, ['name', 'Roof']);
  const [{ qrValue }] = await listItems(admin, '/checkpoints?search=Roof');

  await sendImport(admin, 'checkpoints', ['site,name,toleranceM', 'Harbour depot,Roof,80']);

  expect(qrValue).toMatch(/^[\w-]{21}$/);
  expect(await listItems(admin, '/checkpoints?search=Roof')).toMatchObject([{ qrValue, toleranceM: 80 }]);
});

test('a tag of a stored checkpoint or of an earlier row is rejected', async () => {
  const { admin, site, checkpoints } = await createAgency(server);
  const lines = ['name,nfcUid', `Roof,${checkpoints[0].nfcUid}`, 'Cellar,04:a2:2b:1a', 'Attic,04 A2 2B 1A'];

  const { errors } = await sendImport(admin, `checkpoints?siteId=${site.id}`, lines);

  expect(errors).toMatchObject([2, 4].map((row) => ({ row, column: 'nfcUid', code: 'duplicate_tag' })));
});

test('the distance 1.000 is rejected as ambiguous', async () => {
  const { admin, site } = await createAgency(server);

  const { errors } = await sendImport(admin, `checkpoints?siteId=${site.id}`, ['name,toleranceM', 'Roof,1.000']);

  expect(errors).toMatchObject([{ code: 'ambiguous_number' }]);
});

test('a cell cannot refer to a site of another organisation', async () => {
  const { site } = await createAgency(server);
  const admin = await createAdmin(server);
  const lines = ['siteId,name', `${site.id},Roof`];

  expect((await sendImport(admin, 'checkpoints', lines)).errors).toMatchObject([{ code: 'unknown_reference' }]);
});

test('a name that two sites have is rejected as ambiguous', async () => {
  const { admin, site } = await createAgency(server);
  await admin.post('/sites', site);

  const { errors } = await sendImport(admin, 'checkpoints', ['site,name', 'Harbour depot,Roof']);

  expect(errors).toMatchObject([{ column: 'site', code: 'ambiguous_reference' }]);
});

test('the route column creates a route in the order of the file', async () => {
  const { admin, site, checkpoints } = await createAgency(server);
  const lines = ['name,route,Minutes per round,Repeat every', 'Roof,Inside,30,120', 'North gate,inside,,', 'Shed,,,'];

  await sendImport(admin, `checkpoints?siteId=${site.id}`, lines);

  const [roof] = await listItems(admin, '/checkpoints?search=Roof');
  expect(await listItems(admin, '/routes?search=Inside')).toMatchObject([
    { checkpointIds: [roof.id, checkpoints[0].id], maxMinutes: 30, repeatEveryMinutes: 120 },
  ]);
});

test('the route column appends to a stored route and removes nothing', async () => {
  const { admin, site, route } = await createAgency(server);

  await sendImport(admin, `checkpoints?siteId=${site.id}`, ['name,route', 'Roof,Perimeter', 'North gate,Perimeter']);

  const [roof] = await listItems(admin, '/checkpoints?search=Roof');
  expect((await admin.get(`/routes/${route.id}`)).checkpointIds).toEqual([...route.checkpointIds, roof.id]);
});

test.each([
  ['conflicting_route_value', 3, ['Roof,Inside,30', 'Cellar,Inside,40']],
  ['required', 2, ['Roof,Inside,']],
  ['route_checkpoint_count', 102, Array.from({ length: 101 }, (_value, index) => `Door ${index},Inside,30`)],
])('an invalid route gets the error %s in row %i', async (code, row, lines) => {
  const { admin, site } = await createAgency(server);

  const { errors } = await sendImport(admin, `checkpoints?siteId=${site.id}`, ['name,route,maxMinutes', ...lines]);

  expect(errors).toMatchObject([{ code, row }]);
});

test('an imported person without a role is invited as a guard', async () => {
  const admin = await createAdmin(server);
  const email = generateEmail();

  await sendImport(admin, 'users', ['name,email', `Nina New,${email.toUpperCase()}`]);

  expect(await listItems(admin, '/users?role=guard')).toMatchObject([{ email }]);
  expect((await waitForMail(server, email)).subject).toBe('Your invitation to Nordwacht');
});

test('a person is updated by email, with a translated role and sites by name', async () => {
  const { admin, guard, site } = await createAgency(server);
  const otherSite = await admin.post('/sites', { ...site, name: 'Hall 1, North' });
  const lines = ['E-Mail\tRolle\tObjekte', `${guard.user.email}\tEinsatzleitung\tHall 1, North; Harbour depot`];

  await sendImport(admin, 'users', lines);

  expect(await admin.get(`/users/${guard.user.id}`)).toMatchObject({
    name: 'Gina Guard',
    role: 'supervisor',
    siteIds: [otherSite.id, site.id],
  });
});

test('an email of another organisation is rejected', async () => {
  const { user } = await createAdmin(server);

  const { errors } = await sendImport(await createAdmin(server), 'users', ['name,email', `Other,${user.email}`]);

  expect(errors).toMatchObject([{ row: 2, column: 'email', code: 'email_in_use' }]);
});

test('an import cannot demote the last admin', async () => {
  const admin = await createAdmin(server);

  const { errors } = await sendImport(admin, 'users', ['email,role', `${admin.user.email},guard`]);

  expect(errors).toMatchObject([{ row: 2, column: 'role', code: 'last_admin' }]);
});
