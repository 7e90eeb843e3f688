import { screen, waitFor } from '@testing-library/react-native';
import { buildEvent, buildStart } from '../../server/test/support/operations.ts';
import { fillField, launchGuardApp, openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchApp } from './support/phone.tsx';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();
const NOTICE_TITLE = 'What this app records';

/** Opens Data protection in an agency that had one located shift with one visit, two years ago. */
async function openDataProtection() {
  backend.server.clock.advanceMinutes(-2 * 365 * 24 * 60);
  const { admin, guard, shift } = await backend.createAgency(backend.server);
  const visit = buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor' });
  await guard.syncOperations(buildStart(shift, backend.SITE_COORDINATES), visit);
  const listStoredRows = (table) =>
    backend.server.context.database.selectFrom(table).selectAll().where('orgId', '=', admin.user.orgId).execute();
  backend.server.clock.resetTime();
  const phone = await launchAppAs(backend, admin, '/privacy');
  return { phone, listStoredRows };
}

async function selectPerson(name) {
  await fillField('Search', name);
  await pressText(name);
}

test('a shorter period is saved only after its effect was shown', async () => {
  const { listStoredRows } = await openDataProtection();

  await pressButton('Save periods');
  await screen.findByText(/the locations of 1 shift\s+• the visitor’s name from 1 visit$/);
  expect(await listStoredRows('retentionPolicies')).toEqual([]);

  await pressButton('Apply periods');
  await screen.findByText('Saved');
  expect(await listStoredRows('retentionPolicies')).toMatchObject([
    { coordinateMonths: 12, visitorNameMonths: 12, eventMonths: null },
  ]);
});

test("an admin exports a guard's data as a JSON file", async () => {
  const { phone } = await openDataProtection();

  await selectPerson('Gina Guard');
  await pressButton('Export data');

  await waitFor(() => expect(phone.files.savedFiles).toHaveLength(1));
  expect(JSON.parse(Buffer.from(phone.files.savedFiles[0].bytes).toString()).name).toBe('Gina Guard');
});

test('erasing is disabled for an active user', async () => {
  await openDataProtection();

  await selectPerson('Gina Guard');

  expect(await screen.findByRole('button', { name: 'Erase person' })).toBeDisabled();
});

test('an admin erases a visitor', async () => {
  const { listStoredRows } = await openDataProtection();

  await selectPerson('Vera Visitor');
  await pressButton('Erase person');
  await pressButton('Erase for good');

  await screen.findByText('The person’s data is erased.');
  expect(await listStoredRows('events')).toMatchObject([{ visitorName: null }]);
});

test('the notice of a first sign-in stays dismissed after an offline restart', async () => {
  const { phone } = await launchGuardApp(backend);
  phone.network.goOffline();
  await pressButton('Got it');
  await waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen());

  await launchApp(phone);

  await screen.findByRole('button', { name: 'Start shift' });
  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

test('Settings still says what is recorded after the notice was dismissed', async () => {
  await launchGuardApp(backend);
  await pressButton('Got it');

  await openTab('Settings');

  await screen.findByRole('button', { name: 'Sync now' });
  expect(screen.getByText(/never in the background/)).toBeOnTheScreen();
});
