import { screen, waitFor } from '@testing-library/react-native';
import { fillField, launchGuardApp, launchOnDuty, openTab, pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp, terminateApp } from './support/phone.tsx';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();

const WELFARE_SITE = { site: { welfareCheckMinutes: 30 }, route: { maxMinutes: 30, repeatEveryMinutes: 120 } };
const BRIEFED_SITE = {
  site: { instructions: 'Lock gate 2 at 22:00.', contacts: [{ name: 'Caretaker', phone: '040 555 12' }] },
};

// 18:00 at the site.
beforeEach(() => backend.server.clock.setTime('2027-02-01T17:00:00Z'));

function getReminderTime(phone, title) {
  return phone.reminders.getPendingReminders().find((reminder) => reminder.title === title)?.at;
}

describe('welfare checks', () => {
  async function submitWelfareCheck() {
    backend.server.clock.advanceMinutes(10);
    await pressButton('I’m OK');
    await screen.findByText('Due 18:40');
  }

  test('a check made offline moves the due time and the reminder', async () => {
    const { phone } = await launchOnDuty(backend, WELFARE_SITE);
    phone.network.goOffline();

    await submitWelfareCheck();

    await waitFor(() => expect(getReminderTime(phone, 'Are you OK?')).toBe('2027-02-01T17:40:00.000Z'));
  });

  test('a check reaches the server with its time', async () => {
    const { supervisor, shift } = await launchOnDuty(backend, WELFARE_SITE);

    await pressButton('I’m OK');

    await waitFor(async () => {
      const { welfareChecks } = await supervisor.get(`/shift-activity/${shift.id}`);
      expect(welfareChecks).toMatchObject([{ occurredAt: '2027-02-01T17:00:00.000Z' }]);
    });
  });

  test('a check that the phone cannot store leaves the due time unchanged', async () => {
    const { phone } = await launchOnDuty(backend, WELFARE_SITE);
    phone.sqlite.faults.isDiskFull = true;
    backend.server.clock.advanceMinutes(10);

    await pressButton('I’m OK');

    await screen.findByText(/^Not saved/);
    expect(screen.getByText('Due 18:30')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  async function launchWithReminders() {
    const { phone } = await launchOnDuty(backend, WELFARE_SITE);
    await waitFor(() => expect(phone.reminders.getPendingReminders()).not.toEqual([]));
    return phone;
  }

  test('the reminder for the next round outlives the app', async () => {
    const phone = await launchWithReminders();

    await terminateApp();

    expect(getReminderTime(phone, 'Round 2 starts now')).toBe('2027-02-01T19:00:00.000Z');
  });

  test('End cancels all reminders', async () => {
    const phone = await launchWithReminders();

    await pressButton('End shift');
    await pressButton('End shift now');

    await waitFor(() => expect(phone.reminders.getPendingReminders()).toEqual([]));
  });

  test('sign-out cancels all reminders', async () => {
    const phone = await launchWithReminders();
    await openTab('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await screen.findByLabelText('Password');
    await waitFor(() => expect(phone.reminders.getPendingReminders()).toEqual([]));
  });

  test('a guard on duty is asked for the exact alarm permission', async () => {
    const { phone } = await launchGuardApp(backend, WELFARE_SITE);
    phone.reminders.exactAlarmPermission.status = 'undetermined';
    await pressButton('Start shift');

    await pressButton('Allow alarms');

    expect(phone.reminders.exactAlarmPermission.status).toBe('granted');
  });
});

describe('site briefing', () => {
  async function confirmInstructions() {
    const scenario = await launchGuardApp(backend, BRIEFED_SITE);
    await pressText('New: read and confirm');
    await pressButton('I have read this');
    await screen.findByText('Instructions confirmed');
    await screen.findByText('Everything sent');
    return scenario;
  }

  test('instructions are readable after an offline cold start', async () => {
    const { phone } = await launchGuardApp(backend, BRIEFED_SITE);
    phone.network.goOffline();
    await launchApp(phone);

    await pressText('Instructions and contacts');

    expect(await screen.findByText('Lock gate 2 at 22:00.')).toBeOnTheScreen();
  });

  test('pressing a contact calls it', async () => {
    const { phone } = await launchGuardApp(backend, BRIEFED_SITE);
    await pressText('Instructions and contacts');

    await pressText('Caretaker');

    expect(phone.system.openUrl).toHaveBeenCalledWith('tel:04055512');
  });

  test('a new version needs a new confirmation', async () => {
    const { admin, site, phone } = await confirmInstructions();

    await admin.patch(`/sites/${site.id}`, { version: site.version, instructions: 'Lock gate 2 at 21:00.' });
    await launchApp(phone);

    expect(await screen.findByText('New: read and confirm')).toBeOnTheScreen();
  });

  test("the supervisor sees the guard's confirmation on the site", async () => {
    const { supervisor, site } = await confirmInstructions();

    await launchAppAs(backend, supervisor, `/sites/${site.id}`);

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  test('the handover note written at End is shown to the next guard', async () => {
    const { admin, shift, createShift } = await launchOnDuty(backend);
    const nextGuard = await backend.createUser(backend.server, admin, { name: 'Nico Next' });
    await createShift({ guardId: nextGuard.user.id, plannedStart: shift.plannedEnd });
    await pressButton('End shift');
    await fillField('Handover note', 'Gate 2 does not lock');
    await pressButton('End shift now');
    await waitFor(async () => expect((await admin.get(`/shifts/${shift.id}`)).status).toBe('ended'));

    await launchApp(createPhone(backend), { signedInAs: nextGuard });

    expect(await screen.findByText('Gate 2 does not lock')).toBeOnTheScreen();
  });
});
