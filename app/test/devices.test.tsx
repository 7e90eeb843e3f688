import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();

async function openStoredDevice() {
  const admin = await backend.createAdmin(backend.server);
  await admin.post('/devices', { label: 'Spare phone', platform: 'android' });
  await launchAppAs(backend, admin, '/devices');
  await pressText('Spare phone');
}

test('an admin adds the first device by its name', async () => {
  await launchAppAs(backend, await backend.createAdmin(backend.server), '/devices');

  await pressButton('Add first device');
  await fillField('Name', 'Gatehouse phone');
  await pressButton('Save');

  expect(await screen.findByText('Gatehouse phone')).toBeOnTheScreen();
});

test('an admin renames a device', async () => {
  await openStoredDevice();

  await fillField('Name', 'Gatehouse phone');
  await pressButton('Save');

  expect(await screen.findByText('Gatehouse phone')).toBeOnTheScreen();
});

test('an admin deletes a device after confirming', async () => {
  await openStoredDevice();

  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});
