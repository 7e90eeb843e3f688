import { addMinutes } from '@patrol/domain/rules/time';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillField, fireTimer, launchGuardApp, launchOnDuty, openTab, pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchApp, type Phone } from './support/phone.tsx';

const backend = setUpBackend();

const HOLD_DURATION_MS = 1000;
const SYNC_INTERVAL_MS = 8000;
const RECEIVED_TEXT = 'SOS sent';
const SITE_WITH_PHONE = { site: { emergencyPhone: '+49 (0)40 555-110' } };

/** The native stack renders its hidden header too, after the visible one of the tabs. */
async function findSosButton() {
  return (await screen.findAllByRole('button', { name: 'SOS' }))[0];
}

async function holdSosButton(phone: Phone) {
  await fireEvent(await findSosButton(), 'pressIn');
  await fireTimer(phone, HOLD_DURATION_MS);
}

async function holdSosButtonInModal(phone: Phone, label: string) {
  await fireEvent(within(await screen.findByLabelText(label)).getByRole('button', { name: 'SOS' }), 'pressIn');
  await fireTimer(phone, HOLD_DURATION_MS);
}

async function getAlerts(supervisor) {
  return (await supervisor.get('/alerts')).items;
}

async function getSosSignals(supervisor) {
  const [alert] = await getAlerts(supervisor);
  return (await supervisor.get(`/alerts/${alert.id}`)).sosSignals;
}

async function sendAcknowledgedSos() {
  const scenario = await launchOnDuty(backend, SITE_WITH_PHONE);
  await holdSosButton(scenario.phone);
  await screen.findByText(RECEIVED_TEXT);
  const [alert] = await getAlerts(scenario.supervisor);
  await scenario.supervisor.post(`/alerts/${alert.id}/acknowledge`);
  await screen.findByText('Acknowledged by Sam Supervisor');
  return scenario;
}

test('a long press on a stacked screen sends an SOS with the location', async () => {
  const { phone, supervisor } = await launchOnDuty(backend);
  await pressButton('Scan checkpoints');

  await holdSosButton(phone);

  expect(await screen.findByText(RECEIVED_TEXT)).toBeOnTheScreen();
  expect(await getSosSignals(supervisor)).toMatchObject([backend.SITE_COORDINATES]);
});

test('a short press explains the button and sends nothing', async () => {
  const { supervisor } = await launchGuardApp(backend);

  await fireEvent.press(await findSosButton());

  expect(await screen.findByText(/hold the red SOS button/)).toBeOnTheScreen();
  expect(await getAlerts(supervisor)).toEqual([]);
});

test('releasing the button early cancels the hold', async () => {
  const { phone } = await launchGuardApp(backend);
  const button = await findSosButton();

  await fireEvent(button, 'pressIn');
  await fireEvent(button, 'pressOut');
  phone.clock.fireTimers(HOLD_DURATION_MS);

  expect(phone.haptics.playPattern).not.toHaveBeenCalled();
});

test('an SOS can be sent from the photo camera', async () => {
  const { phone } = await launchOnDuty(backend);
  await pressButton('Report incident');
  await pressButton('Add photo');

  await holdSosButtonInModal(phone, 'Photo');

  expect(await screen.findByText(RECEIVED_TEXT)).toBeOnTheScreen();
});

test('an SOS can be sent from a confirmation', async () => {
  const { phone } = await launchGuardApp(backend);
  phone.network.goOffline();
  await pressButton('Start shift');
  await openTab('Settings');
  await pressButton('Sign out');

  await holdSosButtonInModal(phone, '1 record has not been sent');

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  expect(screen.queryByText('Sign out anyway', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('a dialog that an SOS interrupted returns with its text', async () => {
  const { phone } = await launchGuardApp(backend, {
    shift: { plannedStart: addMinutes(backend.server.clock.getNow(), -90) },
  });
  await pressButton('Start shift');
  await fillField('Reason', 'Flat tyre');
  await holdSosButtonInModal(phone, 'More than an hour late');
  await screen.findByText(RECEIVED_TEXT);

  await act(() => router.back());

  expect(await screen.findByDisplayValue('Flat tyre')).toBeOnTheScreen();
});

test('an SOS can be sent without a long press', async () => {
  await launchGuardApp(backend);

  await fireEvent.press(await findSosButton());
  await pressButton('Send SOS now');

  expect(await screen.findByText(RECEIVED_TEXT)).toBeOnTheScreen();
});

test('a double tap on Send SOS now cannot send a second SOS', async () => {
  const { phone } = await launchGuardApp(backend);
  await fireEvent.press(await findSosButton());
  phone.clock.disableRealTimers();

  await pressButton('Send SOS now');

  await screen.findByText(RECEIVED_TEXT);
  expect(screen.getByRole('button', { name: 'Send another SOS' })).toBeDisabled();
});

test('an SOS made offline is shown as not sent until the server has it, across a restart', async () => {
  const { phone } = await launchOnDuty(backend);
  phone.network.goOffline();
  await holdSosButton(phone);
  await screen.findByText('Not sent yet');

  await launchApp(phone, { url: '/guard/sos' });

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  phone.network.goOnline();
  expect(await screen.findByText(RECEIVED_TEXT)).toBeOnTheScreen();
});

test('an SOS is sent while the request with the Start is stalled', async () => {
  const { phone, admin, shift } = await launchGuardApp(backend);
  phone.network.interceptRequests(({ options, forwardRequest }) =>
    String(options.body).includes('startShift') ? new Promise(() => undefined) : forwardRequest(),
  );
  await pressButton('Start shift');

  await holdSosButton(phone);

  expect(await screen.findByText(RECEIVED_TEXT)).toBeOnTheScreen();
  expect((await admin.get(`/shifts/${shift.id}`)).status).toBe('planned');
});

test('an SOS without a location fix is sent at once, and the location follows', async () => {
  const { phone, supervisor } = await launchOnDuty(backend);
  backend.server.clock.advanceMinutes(2);
  await holdSosButton(phone);
  await screen.findByText(RECEIVED_TEXT);

  phone.locationProvider.setLocation({ lat: 52.6, lng: 13.5 });

  await waitFor(async () => expect(await getSosSignals(supervisor)).toMatchObject([{ lat: 52.6, lng: 13.5 }]));
});

test("the screen offers a call to the site's emergency number", async () => {
  const { phone } = await launchGuardApp(backend, SITE_WITH_PHONE);
  await holdSosButton(phone);

  await pressButton(/^Call emergency number/);

  expect(phone.system.openUrl).toHaveBeenCalledWith('tel:+4940555110');
});

test('an acknowledged SOS names the supervisor and no longer offers the emergency call', async () => {
  await sendAcknowledgedSos();

  expect(screen.queryByRole('button', { name: /^Call emergency number/ })).not.toBeOnTheScreen();
});

test('a second SOS is not shown as acknowledged because the first was', async () => {
  const { phone } = await sendAcknowledgedSos();

  await holdSosButton(phone);

  expect(await screen.findByText(RECEIVED_TEXT)).toBeOnTheScreen();
});

test('an SOS that the phone cannot store reaches control', async () => {
  const { phone, supervisor } = await launchOnDuty(backend);
  phone.sqlite.faults.isDiskFull = true;

  await holdSosButton(phone);

  await screen.findByText(RECEIVED_TEXT);
  expect(await getSosSignals(supervisor)).toHaveLength(1);
});

test('an SOS that can be neither stored nor sent is retried', async () => {
  const { phone, supervisor } = await launchOnDuty(backend);
  phone.sqlite.faults.isDiskFull = true;
  phone.network.goOffline();
  await holdSosButton(phone);
  await screen.findByText('Not sent yet');

  phone.network.goOnline();
  await fireTimer(phone, SYNC_INTERVAL_MS);

  await screen.findByText(RECEIVED_TEXT);
  expect(await getSosSignals(supervisor)).toHaveLength(1);
});

test('an SOS that the server rejects is shown as not accepted', async () => {
  const { phone, shift } = await launchOnDuty(backend);
  phone.network.interceptRequests(({ options, forwardRequest }) => {
    options.body = options.body?.replace(shift.id, 'unknown-shift');
    return forwardRequest();
  });

  await holdSosButton(phone);

  expect(await screen.findByText('SOS not accepted')).toBeOnTheScreen();
});

test('an SOS without a shift is not shown with the status of an earlier SOS', async () => {
  const { phone, admin, shift } = await launchGuardApp(backend);
  await holdSosButton(phone);
  await screen.findByText(RECEIVED_TEXT);
  await admin.post(`/shifts/${shift.id}/cancel`, {});
  await launchApp(phone);
  await screen.findByText('No shifts in the next 7 days');

  await holdSosButton(phone);

  expect(await screen.findByText('SOS cannot be sent')).toBeOnTheScreen();
});

test('a guard without any shift is told so and offered the public emergency number', async () => {
  const { phone } = await launchGuardApp(backend, { shift: { guardId: null } });

  await holdSosButton(phone);

  expect(await screen.findByText('SOS cannot be sent')).toBeOnTheScreen();
  expect(screen.getByText('Emergency number: 112')).toBeOnTheScreen();
});
