import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs, launchPortal, saveForm } from './support/portal-actions.ts';

const backend = setUpBackend();

test('an admin adds the first site at the position of the phone', async () => {
  const admin = await backend.createAdmin(backend.server);
  const phone = await launchAppAs(backend, admin, '/sites');
  phone.locationProvider.setLocation({ lat: 53.5412345678, lng: 9.98 });

  await pressButton('Add first site');
  await fillField('Name', 'Harbour depot');
  await pressButton('Use my location');
  await screen.findByDisplayValue('53.541235');
  await saveForm();

  expect(await screen.findByText('Harbour depot')).toBeOnTheScreen();
  expect((await admin.get('/sites')).items).toMatchObject([{ lat: 53.541235, lng: 9.98 }]);
});

test('a time zone is found by its city', async () => {
  const { admin, site } = await launchPortal(backend, 'admin', '/sites');

  await pressText('Harbour depot');
  await pressButton('Time zone: Europe/Berlin');
  await fillField('Search', 'new york');
  await pressButton('America/New York', 'radio');
  await saveForm();

  expect((await admin.get(`/sites/${site.id}`)).timezone).toBe('America/New_York');
});

test('a contact is added to a site', async () => {
  const { admin, site } = await launchPortal(backend, 'admin', '/sites');

  await pressText('Harbour depot');
  await pressButton('Add contact');
  await fillField('Contact 1: name', 'Caretaker');
  await fillField('Contact 1: phone', '030 123456');
  await saveForm();

  expect((await admin.get(`/sites/${site.id}`)).contacts).toEqual([{ name: 'Caretaker', phone: '030 123456' }]);
});

test('a site’s labels are saved as a PDF that is named after it', async () => {
  const { phone } = await launchPortal(backend, 'admin', '/sites');

  await pressText('Harbour depot');
  await pressButton('Print labels');

  await waitFor(() => expect(phone.files.savedFiles).toMatchObject([{ name: 'Labels Harbour depot.pdf' }]));
});

test('a supervisor reads a site without a way to edit it', async () => {
  await launchPortal(backend, 'supervisor', '/sites');

  await pressText('Harbour depot');

  expect(await screen.findByText('North gate → Loading dock → Server room')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('a stale edit overwrites nothing, and can be repeated after reloading', async () => {
  const { admin, client } = await launchPortal(backend, 'admin', '/clients');
  await pressText('Hanse Logistics');
  await fillField('Contact details', 'Ask for Mia');
  await admin.patch(`/clients/${client.id}`, { version: 1, name: 'Hanse Freight' });

  await pressButton('Save');
  await pressButton('Reload');
  await screen.findByDisplayValue('Hanse Freight');
  await saveForm();

  expect(await admin.get(`/clients/${client.id}`)).toMatchObject({ name: 'Hanse Freight', contactNote: 'Ask for Mia' });
});

test('an unused record is deleted after a confirmation', async () => {
  const admin = await backend.createAdmin(backend.server);
  await admin.post('/clients', { name: 'Former client' });
  await launchAppAs(backend, admin, '/clients');

  await pressText('Former client');
  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('deleting a record that is in use offers to archive it', async () => {
  const { admin, client } = await launchPortal(backend, 'admin', '/clients');

  await pressText('Hanse Logistics');
  await pressButton('Delete');
  await pressButton('Yes, delete');
  await pressButton('Archive');

  await screen.findByText('Moved to the archive');
  expect((await admin.get(`/clients/${client.id}`)).archived).toBe(true);
});

test('archiving a record returns to the list, which no longer shows it', async () => {
  await launchPortal(backend, 'admin', '/clients');

  await pressText('Hanse Logistics');
  await pressButton('Move to archive');
  await pressButton('Archive');

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('saving a record that was just restored does not archive it again', async () => {
  const admin = await backend.createAdmin(backend.server);
  const client = await admin.post('/clients', { name: 'Former client', archived: true });
  await launchAppAs(backend, admin, '/clients');

  await pressButton('Filters and actions');
  await pressButton('Archived', 'checkbox');
  await pressText('Former client');
  await pressButton('Restore');
  await screen.findByText('Restored');
  await saveForm();

  expect((await admin.get(`/clients/${client.id}`)).archived).toBe(false);
});

test('a route’s checkpoints are reordered', async () => {
  const { admin, route, checkpoints } = await launchPortal(backend, 'admin', '/routes');

  await pressText('Perimeter');
  await pressButton('Move Server room up');
  await saveForm();

  const expectedIds = [checkpoints[0].id, checkpoints[2].id, checkpoints[1].id];
  expect((await admin.get(`/routes/${route.id}`)).checkpointIds).toEqual(expectedIds);
});

test('the route form shows the rounds of a sample night', async () => {
  await launchPortal(backend, 'admin', '/routes');

  await pressText('Perimeter');
  await fillField('Time allowed for a round (minutes)', '40');
  await fillField('Repeat every (minutes)', '120');

  expect(await screen.findByText('6 rounds · 18 scans')).toBeOnTheScreen();
  expect(screen.getByText('04:00–04:40')).toBeOnTheScreen();
});

test('an admin adds an asset', async () => {
  await launchPortal(backend, 'admin', '/inventory');

  await pressButton('Add first asset');
  await pressButton('Site: Choose…');
  await pressButton('Harbour depot', 'radio');
  await fillField('Name', 'Radio 4');
  await fillField('Serial number', 'MT-0042');
  await saveForm();

  expect(await screen.findByText('Harbour depot · MT-0042')).toBeOnTheScreen();
});

test('an admin assigns an access chip to a guard', async () => {
  const { admin, guard } = await launchPortal(backend, 'admin', '/access-chips');

  await pressButton('Add first access chip');
  await fillField('Code', 'A-17');
  await pressButton('Holder: Not handed out');
  await pressButton('Gina Guard', 'radio');
  await saveForm();

  expect((await admin.get('/access-chips')).items).toMatchObject([{ code: 'A-17', holderId: guard.user.id }]);
});

test('a duplicate chip code is explained at its field, and the typed code stays', async () => {
  const { admin } = await launchPortal(backend, 'admin', '/access-chips/new');
  await admin.post('/access-chips', { code: 'A-17' });

  await fillField('Code', 'A-17');
  await pressButton('Save');

  expect(await screen.findByText('Another access chip already has this code.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A-17')).toBeOnTheScreen();
});
