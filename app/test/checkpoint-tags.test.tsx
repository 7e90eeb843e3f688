import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressText, scanQrCode, tapNfcTag } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';
import { launchAppAs, saveForm } from './support/portal-actions.ts';

const backend = setUpBackend();

const NEARBY_LOCATION = { lat: 52.5205, lng: 13.4058 };

async function openCheckpoints(location = NEARBY_LOCATION) {
  const agency = await backend.createAgency(backend.server);
  const phone = createPhone(backend);
  phone.locationProvider.setLocation(location);
  await launchApp(phone, { signedInAs: agency.admin, url: `/checkpoints?siteId=${agency.site.id}` });
  return { ...agency, phone };
}

async function openNorthGate(location) {
  const { admin, checkpoints, phone } = await openCheckpoints(location);
  await pressText('North gate');
  await screen.findByRole('button', { name: 'Site: Harbour depot' });
  async function saveCheckpoint() {
    await saveForm();
    return admin.get(`/checkpoints/${checkpoints[0].id}`);
  }
  return { checkpoints, phone, saveCheckpoint };
}

test('tapping a tag replaces the UID and takes the current position', async () => {
  const { phone, saveCheckpoint } = await openNorthGate();

  await tapNfcTag(phone, '04a22b1a5c6d80');
  await screen.findByText('Your location was filled in.');

  expect(await saveCheckpoint()).toMatchObject({ nfcUid: '04A22B1A5C6D80', ...NEARBY_LOCATION });
});

test.each([
  ['far from the site', { lat: 52.7, lng: 13.405 }],
  ['with an imprecise fix', { ...NEARBY_LOCATION, accuracyM: 400 }],
])('a tag that is tapped %s keeps the stored position', async (_situation, location) => {
  const { phone, saveCheckpoint } = await openNorthGate(location);

  await tapNfcTag(phone, '04A22B1A5C6D80');
  await screen.findByText(/was not filled in/);

  expect(await saveCheckpoint()).toMatchObject({ nfcUid: '04A22B1A5C6D80', ...backend.SITE_COORDINATES });
});

test('a random UID is not registered', async () => {
  const { phone, checkpoints, saveCheckpoint } = await openNorthGate();

  await tapNfcTag(phone, '08A22B1A');
  await screen.findByText(/different number every time/);

  expect((await saveCheckpoint()).nfcUid).toBe(checkpoints[0].nfcUid);
});

test('a MIFARE Classic tag is registered with a warning', async () => {
  const { phone, saveCheckpoint } = await openNorthGate();
  await tapNfcTag(phone, 'A1B2C3D4', { isMifareClassic: true });

  expect(await screen.findByText(/iPhones cannot read/)).toBeOnTheScreen();
  expect((await saveCheckpoint()).nfcUid).toBe('A1B2C3D4');
});

test('the tag of another checkpoint is rejected', async () => {
  const { phone, checkpoints } = await openNorthGate();

  await tapNfcTag(phone, checkpoints[1].nfcUid);
  await screen.findByText('Your location was filled in.');
  await pressButton('Save');

  expect(await screen.findByText('Another checkpoint already uses this tag.')).toBeOnTheScreen();
});

test('scanning an existing QR code keeps what was typed', async () => {
  const { saveCheckpoint } = await openNorthGate();

  await fillField('Name', 'Main gate');
  await scanQrCode('LEGACY-0017');
  await screen.findByText('Your location was filled in.');

  expect(await saveCheckpoint()).toMatchObject({ name: 'Main gate', qrValue: 'LEGACY-0017' });
});

test('closing an edited checkpoint while the camera is open asks before it discards the edit', async () => {
  const { admin, checkpoints } = await backend.createAgency(backend.server);
  await launchAppAs(backend, admin, `/checkpoints?id=${checkpoints[0].id}`);
  const closeRecordButton = await screen.findByRole('button', { name: 'Close' });
  await fillField('Name', 'Main gate');
  await pressButton('Scan QR code');
  await screen.findByTestId('qr-scanner');

  await fireEvent.press(closeRecordButton);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a denied location permission leads to the system settings', async () => {
  const { phone } = await openNorthGate();
  phone.locationProvider.permission.status = 'denied';

  await pressButton('Use my location');
  await pressButton('Open settings');

  expect(phone.system.openAppSettings).toHaveBeenCalled();
});

test('checkpoints that are added one after another get different random QR values', async () => {
  const { admin } = await openCheckpoints();

  await pressButton('Add');
  await fillField('Name', 'Roof east');
  await pressButton('Save and add next');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  await fillField('Name', 'Roof west');
  await pressButton('Save');
  await screen.findByText('Roof west');

  const [first, second] = (await admin.get('/checkpoints?search=Roof')).items;
  expect(first.qrValue).toMatch(/^[\w-]{21,}$/);
  expect(second.qrValue).not.toBe(first.qrValue);
});
