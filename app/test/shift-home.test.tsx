import { addMinutes } from '@patrol/domain/rules/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillField, launchGuardApp, launchOnDuty, openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchApp } from './support/phone.tsx';

const backend = setUpBackend();

function launchWithShiftIn(minutes) {
  return launchGuardApp(backend, { shift: { plannedStart: addMinutes(backend.server.clock.getNow(), minutes) } });
}

test('a shift cannot be started more than 30 min early', async () => {
  await launchWithShiftIn(45);

  expect(await screen.findByRole('button', { name: 'Start shift' })).toBeDisabled();
});

test('a start after more than 60 min asks for a reason', async () => {
  const { admin, shift } = await launchWithShiftIn(-90);

  await pressButton('Start shift');
  await fillField('Reason', 'Flat tyre');
  await pressButton('Start now');

  await waitFor(async () => expect((await admin.get(`/shifts/${shift.id}`)).lateStartReason).toBe('Flat tyre'));
});

test('offline, the badge counts what waits to be sent', async () => {
  const { phone } = await launchGuardApp(backend);
  phone.network.goOffline();

  await pressButton('Start shift');

  expect(await screen.findByText('No signal')).toBeOnTheScreen();
  expect(screen.getByText('1 waiting to send')).toBeOnTheScreen();
});

test('Sync now sends what is waiting', async () => {
  const { admin, phone, shift } = await launchGuardApp(backend);
  phone.network.goOffline();
  await pressButton('Start shift');
  await screen.findByText('No signal');
  await openTab('Settings');
  phone.clock.cancelTimers();
  phone.network.goOnline({ firesEvent: false });

  await pressButton('Sync now');

  await waitFor(async () => expect((await admin.get(`/shifts/${shift.id}`)).status).toBe('active'));
});

test('the location is not watched outside the shift screens', async () => {
  const { phone } = await launchOnDuty(backend);
  expect(phone.locationProvider.isWatched()).toBe(true);

  await openTab('Settings');

  await waitFor(() => expect(phone.locationProvider.isWatched()).toBe(false));
});

test('a denied location permission leads to the system settings', async () => {
  const { phone } = await launchGuardApp(backend);
  phone.locationProvider.permission.status = 'denied';
  await launchApp(phone);

  await pressButton('Open settings');

  expect(phone.system.openAppSettings).toHaveBeenCalled();
});

test('with NFC switched off, Route Run offers the QR code', async () => {
  const { phone } = await launchOnDuty(backend);
  phone.nfcReader.availability = 'disabled';

  await pressButton('Scan checkpoints');

  expect(await screen.findByText('NFC is switched off. Switch it on, or scan the QR code.')).toBeOnTheScreen();
});

test('a post without a route offers the report form', async () => {
  await launchOnDuty(backend, { shift: { routeId: null } });

  await pressButton('Report incident');

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});

test('going back closes the manual pass form and keeps its reason', async () => {
  await launchOnDuty(backend, { site: { allowManualPass: true } });
  await pressButton('Scan checkpoints');
  await pressButton('Confirm by hand');
  await fillField('Reason', 'Tag painted over');

  await act(() => router.back());
  await pressButton('Confirm by hand');

  expect(await screen.findByDisplayValue('Tag painted over')).toBeOnTheScreen();
});

async function launchWithRejectedPass(siteValues = {}) {
  const { admin, phone, site } = await launchOnDuty(backend, { site: { allowManualPass: true, ...siteValues } });
  phone.network.goOffline();
  await pressButton('Scan checkpoints');
  await pressButton('Confirm by hand');
  await pressButton('Tag missing', 'radio');
  await pressButton('Confirm checkpoint');
  await admin.patch(`/sites/${site.id}`, { version: site.version, allowManualPass: false });
  phone.network.goOnline();
  await launchApp(phone);
}

test('Needs attention shows why the server rejected a record', async () => {
  await launchWithRejectedPass();

  await pressText('Needs attention');

  expect(await screen.findByText('This site does not allow confirming by hand.')).toBeOnTheScreen();
});

test("Needs attention shows a record's time in the site's time zone", async () => {
  backend.server.clock.setTime('2027-02-01T12:00:00Z');
  await launchWithRejectedPass({ timezone: 'Asia/Kathmandu' });

  await pressText('Needs attention');

  expect(await screen.findByText('1 Feb 2027, 17:45')).toBeOnTheScreen();
});
