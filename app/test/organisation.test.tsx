import { screen, waitFor } from '@testing-library/react-native';
import { fillField, launchGuardApp, openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs, launchPortal, saveForm } from './support/portal-actions.ts';

const backend = setUpBackend();

async function launchNewAdmin(url) {
  const admin = await backend.createAdmin(backend.server);
  await launchAppAs(backend, admin, url);
  return admin;
}

test('a module that is switched off disappears from the menu', async () => {
  await launchNewAdmin('/organisation');

  await pressButton('Assets', 'checkbox');
  await saveForm();
  await openTab('More');

  await screen.findByText('Activity log');
  expect(screen.getByText('Access chips')).toBeOnTheScreen();
  expect(screen.queryByText('Assets')).not.toBeOnTheScreen();
});

test('a stale edit of the organisation can be repeated after reloading', async () => {
  const admin = await launchNewAdmin('/organisation');
  await fillField('Name of the organisation', 'Night Watch');
  await admin.patch('/organisation', { version: 1, modules: [] });

  await pressButton('Save');
  await pressButton('Reload');
  await screen.findByRole('checkbox', { name: 'Assets', checked: false });
  await saveForm();

  expect(await admin.get('/organisation')).toMatchObject({ name: 'Night Watch', modules: [] });
});

test('an unchecked event category is removed', async () => {
  const admin = await launchNewAdmin('/organisation');

  await pressButton('Medical', 'checkbox');
  await saveForm();

  const { eventCategories } = await admin.get('/organisation');
  expect(eventCategories).toEqual(['alarm', 'intrusion', 'damage', 'fire', 'technical', 'other']);
});

test('a new event category is stored without the spaces around it', async () => {
  const admin = await launchNewAdmin('/organisation');

  await fillField('New category', ' Water leak ');
  await pressButton('Add category');
  await saveForm();

  expect((await admin.get('/organisation')).eventCategories).toContain('Water leak');
});

test('Save stores a new event category that was only typed', async () => {
  const admin = await launchNewAdmin('/organisation');

  await fillField('New category', 'Water leak');
  await saveForm();

  expect((await admin.get('/organisation')).eventCategories).toContain('Water leak');
});

test("a step of a new organisation's checklist opens its form", async () => {
  await launchNewAdmin('/dashboard');
  await screen.findByText('0 of 6 done');

  await pressText('Invite a guard');

  expect(await screen.findByRole('button', { name: 'Send invitation' })).toBeOnTheScreen();
});

test("the checklist's checkpoint form starts with the only site", async () => {
  const admin = await backend.createAdmin(backend.server);
  await backend.createSite(admin, { name: 'Harbour depot' });
  await launchAppAs(backend, admin, '/dashboard');

  await pressText('Add its checkpoints');

  expect(await screen.findByRole('button', { name: 'Site: Harbour depot' })).toBeOnTheScreen();
});

test('the checklist disappears with its last step', async () => {
  await launchPortal(backend, 'admin', '/dashboard');

  await pressText('Choose how long data is kept');
  await pressButton('Save periods');
  await pressButton('Apply periods');

  await waitFor(() =>
    expect(screen.queryByText('Set up your organisation', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});

test('acceptance 12: choosing German in Settings changes the labels of every tab', async () => {
  const { guard } = await launchGuardApp(backend);
  await openTab('Settings');

  await pressButton('Deutsch', 'radio');

  expect(await screen.findByRole('button', { name: 'Jetzt synchronisieren' })).toBeOnTheScreen();
  for (const name of [/^Aufgaben/, /^Nachrichten/, /^Einstellungen/]) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
  await openTab('Schicht');
  expect(await screen.findByText('Was diese App aufzeichnet')).toBeOnTheScreen();
  expect(screen.queryByText(/\b(shift|sign out|settings)\b/i, { includeHiddenElements: true })).not.toBeOnTheScreen();
  await waitFor(async () => expect((await guard.get('/profile')).user.language).toBe('de'));
});
