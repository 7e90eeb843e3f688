import { addMinutes } from '@patrol/domain/rules/time';
import { screen, waitFor } from '@testing-library/react-native';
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

test('the late start dialog of a cancelled shift does not pass to the next shift', async () => {
  const { admin, shift, createShift } = await launchWithShiftIn(-90);
  await createShift({ plannedStart: shift.plannedEnd });
  await screen.findByText('Coming up');
  await pressButton('Start shift');
  await screen.findByText('Start now');

  await admin.post(`/shifts/${shift.id}/cancel`, { reason: 'Covered by a colleague' });

  await waitFor(() => expect(screen.queryByText('Start now')).not.toBeOnTheScreen());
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
  await waitFor(() => expect(phone.locationProvider.isWatched()).toBe(true));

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

test('a post without a route offers the report form', async () => {
  await launchOnDuty(backend, { shift: { routeId: null } });

  await pressButton('Report incident');

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});

test('after the planned end, End is the primary action and scanning stays available', async () => {
  const { phone } = await launchOnDuty(backend);
  backend.server.clock.advanceMinutes(480);

  await launchApp(phone);

  const buttons = await screen.findAllByRole('button', { name: /^(End shift|Scan checkpoints)$/ });
  // The footer is rendered last.
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(['Scan checkpoints', 'End shift']);
});

test('ending a shift early names its planned end', async () => {
  backend.server.clock.setTime('2027-02-01T21:00:00Z');
  await launchOnDuty(backend);

  await pressButton('End shift');

  expect(await screen.findByText(/^Your shift is planned until 06:00/)).toBeOnTheScreen();
});

test('signing out on duty asks for a confirmation', async () => {
  await launchOnDuty(backend);
  await openTab('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText('Your shift is still running')).toBeOnTheScreen();
});

describe('rejected operations', () => {
  async function openRejectedPass(siteValues = {}) {
    const { admin, phone, shift, site } = await launchOnDuty(backend, {
      site: { allowManualPass: true, ...siteValues },
    });
    phone.network.goOffline();
    await pressButton('Scan checkpoints');
    await pressButton('Confirm by hand');
    await pressButton('Tag missing', 'radio');
    await pressButton('Confirm checkpoint');
    await screen.findByText('Scan saved');
    const updatedSite = await admin.patch(`/sites/${site.id}`, { version: site.version, allowManualPass: false });
    phone.network.goOnline({ firesEvent: false });
    await launchApp(phone);
    await pressText('Needs attention');
    return { admin, shift, site: updatedSite };
  }

  test('an entry shows why the server rejected it', async () => {
    await openRejectedPass();

    expect(await screen.findByText('This site does not allow confirming by hand.')).toBeOnTheScreen();
  });

  test('an entry shows the text that the guard entered', async () => {
    await openRejectedPass();

    expect(await screen.findByText('Tag missing')).toBeOnTheScreen();
  });

  test("an entry shows its time in the site's time zone", async () => {
    backend.server.clock.setTime('2027-02-01T12:00:00Z');

    await openRejectedPass({ timezone: 'Asia/Kathmandu' });

    expect(await screen.findByText('1 Feb 2027, 17:45')).toBeOnTheScreen();
  });

  test('an entry is stored if it is sent again after its cause is gone', async () => {
    const { admin, shift, site } = await openRejectedPass();
    await admin.patch(`/sites/${site.id}`, { version: site.version, allowManualPass: true });

    await pressButton('Send again');

    await waitFor(async () => expect((await admin.get(`/passes?shiftId=${shift.id}`)).items).toHaveLength(1));
  });

  test('an entry is removed after a confirmation', async () => {
    await openRejectedPass();

    await pressButton('Remove');
    await pressButton('Remove record');

    expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
  });
});
