import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PASSWORD } from '../../server/test/support/api-client.ts';
import { fillField, launchGuardApp, openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';
import { launchAppAs, launchPortal, saveForm } from './support/portal-actions.ts';

const backend = setUpBackend();

test('an admin invites a supervisor for a site', async () => {
  const { admin, site } = await launchPortal(backend, 'admin', '/users/new');
  const email = backend.generateEmail();

  await fillField('Name', 'Nina New');
  await fillField('Email', email);
  await pressButton('Supervisor', 'radio');
  await pressButton(/^Sites: /);
  await pressButton(site.name, 'checkbox');
  await pressButton('Done');
  await pressButton('Send invitation');

  await screen.findByText(`The invitation to ${email} is on its way.`);
  expect((await admin.get('/users?search=Nina')).items).toMatchObject([
    { email, role: 'supervisor', siteIds: [site.id] },
  ]);
});

test('an email that is in use is reported at its field', async () => {
  const { guard } = await launchPortal(backend, 'admin', '/users/new');

  await fillField('Name', 'Nina New');
  await fillField('Email', guard.user.email);
  await pressButton('Send invitation');

  expect(await screen.findByText('Someone already uses this email address.')).toBeOnTheScreen();
});

test('the role filter narrows the list', async () => {
  await launchPortal(backend, 'admin', '/users');
  await screen.findByText('Sam Supervisor');

  await pressButton('Filters and actions');
  await pressButton('Role: All');
  await pressButton('Guard', 'radio');

  await waitFor(() => expect(screen.queryByText('Sam Supervisor')).not.toBeOnTheScreen());
  expect(screen.getByText('Gina Guard')).toBeOnTheScreen();
});

test('a link out of an edited user form asks before it discards the edit', async () => {
  await launchPortal(backend, 'admin', '/users');
  await pressText('Sam Supervisor');
  await fillField('Name', 'Samuel Supervisor');

  await pressText('Show activity');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a stale edit of a user can be repeated after reloading', async () => {
  const { admin, supervisor } = await launchPortal(backend, 'admin', '/users');
  const path = `/users/${supervisor.user.id}`;
  await pressText('Sam Supervisor');
  await fillField('Name', 'Samuel Supervisor');
  await admin.patch(path, { version: 1, phone: '030 123456' });

  await pressButton('Save');
  await pressButton('Reload');
  await screen.findByDisplayValue('030 123456');
  await saveForm();

  expect(await admin.get(path)).toMatchObject({ name: 'Samuel Supervisor', phone: '030 123456' });
});

/** Starts to invite a client viewer in a new organisation, and adds the missing client on the way. */
async function addClientFromInvitation() {
  await launchAppAs(backend, await backend.createAdmin(backend.server), '/users');
  await pressButton('Invite');
  await pressButton('Client viewer', 'radio');
  await pressText('Add first client');
  await pressButton('Discard');
  await screen.findByLabelText('Contact details');
  await fillField('Name', 'Hanse Logistics');
  await saveForm();
  await screen.findByRole('button', { name: 'Send invitation' });
}

test('the first client can be added while inviting a client viewer', async () => {
  await addClientFromInvitation();

  await pressButton('Client: Choose…');

  expect(await screen.findByRole('radio', { name: 'Hanse Logistics' })).toBeOnTheScreen();
});

test('a form that was covered by another one still asks before it discards an edit', async () => {
  await addClientFromInvitation();

  await act(() => router.back());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the last admin is told why they cannot be deactivated', async () => {
  await launchPortal(backend, 'admin', '/users');

  await pressText('Ada Admin');
  await pressButton('Deactivate');
  await pressButton('Deactivate person');

  expect(await screen.findByText(/needs one active administrator/)).toBeOnTheScreen();
});

test('deleting a user with unsaved edits returns to the list without a second question', async () => {
  await launchPortal(backend, 'admin', '/users');
  await pressText('Sam Supervisor');
  await fillField('Name', 'Samuel Supervisor');

  await pressButton('Delete');
  await pressButton('Delete person');

  expect(await screen.findByRole('button', { name: 'Invite' })).toBeOnTheScreen();
});

test('a deleted user who signs in is told to ask for access', async () => {
  const { supervisor } = await launchPortal(backend, 'admin', '/users');
  await pressText('Sam Supervisor');
  await pressButton('Delete');
  await pressButton('Delete person');
  await screen.findByText('Sam Supervisor is deleted.');

  await launchApp(createPhone(backend));
  await fillField('Email', supervisor.user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('Ask your administrator for access')).toBeOnTheScreen();
});

test('acceptance 11: a deactivated guard is signed out at the next sync, and the queued record is kept', async () => {
  const { admin, guard, shift, phone } = await launchGuardApp(backend);
  const getShiftStatus = async () => (await admin.get(`/shifts/${shift.id}`)).status;
  phone.network.goOffline();
  await pressButton('Start shift');
  await screen.findByText('On duty');
  await admin.patch(`/users/${guard.user.id}`, { active: false, version: 1 });

  await openTab('Settings');
  // Once online, a reconnection of the event stream can sign the guard out and unmount the button.
  const syncButton = await screen.findByRole('button', { name: 'Sync now' });
  phone.network.goOnline({ firesEvent: false });
  await fireEvent.press(syncButton);

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  expect(await getShiftStatus()).toBe('planned');

  await admin.patch(`/users/${guard.user.id}`, { active: true, version: 2 });
  await launchApp(phone, { signedInAs: guard });
  await waitFor(async () => expect(await getShiftStatus()).toBe('active'));
});
