import { addDays, addMinutes } from '@patrol/domain/rules/time';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildEnd,
  buildEvent,
  buildOperation,
  buildPass,
  buildSos,
  buildStart,
} from '../../server/test/support/operations.ts';
import { pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs, launchPortal } from './support/portal-actions.ts';
import { setWindowDimensions } from './support/window.ts';

const backend = setUpBackend();

/** Opens the detail of a past shift from 00:30 to 08:30 site time, after its guard has sent the operations. */
async function openShiftDetail(buildOperations = (_agency) => []) {
  const agency = await backend.createAgency(backend.server, { shift: { plannedStart: '2026-01-09T23:30:00.000Z' } });
  await agency.guard.syncOperations(...buildOperations(agency));
  const phone = await launchAppAs(backend, agency.supervisor, `/shifts/${agency.shift.id}`);
  return { ...agency, phone };
}

function buildPatrol({ shift, checkpoints }) {
  return [
    buildStart(shift),
    buildPass(shift, checkpoints[0], { lat: 52.5218, accuracyM: 12 }),
    buildEvent(shift),
    buildPass(shift, checkpoints[1], { scannedAt: addMinutes(shift.plannedStart, 61) }),
    buildEnd(shift, { handoverNote: 'Keys are in the safe' }),
  ];
}

test('a row of the list opens its shift', async () => {
  await launchPortal(backend, 'supervisor', '/shifts');

  await pressText('Gina Guard');

  expect(await screen.findByText('Nothing has happened in this shift yet.')).toBeOnTheScreen();
});

test('a shift of next week is listed only on request', async () => {
  const plannedStart = addDays(backend.server.clock.getNow(), 7);
  const { supervisor } = await backend.createAgency(backend.server, { shift: { plannedStart } });
  await launchAppAs(backend, supervisor, '/shifts');
  await screen.findByText('No shifts yet');

  await pressButton('Filters and actions');
  await pressButton('With upcoming', 'checkbox');

  expect(await screen.findByText('Gina Guard')).toBeOnTheScreen();
});

test('the status filter hides other shifts', async () => {
  await launchPortal(backend, 'supervisor', '/shifts');

  await pressButton('Filters and actions');
  await pressButton(/^Status: /);
  await pressButton('Cancelled', 'radio');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test("the date filter uses the site's time zone", async () => {
  const agency = await backend.createAgency(backend.server, { shift: { plannedStart: '2026-01-09T23:30:00.000Z' } });
  await agency.createShift({ plannedStart: '2026-01-10T23:30:00.000Z' });

  await launchAppAs(backend, agency.supervisor, '/shifts?date=2026-01-10');

  expect(await screen.findByText(/ · 00:30–08:30$/)).toHaveTextContent(/^10 Jan 2026/);
});

test('the grid names the state of each checkpoint', async () => {
  await openShiftDetail(buildPatrol);

  expect(await screen.findByLabelText(/^North gate, round 1: Passed \d\d:\d\d, flagged$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading dock, round 1: Late 01:31')).toBeOnTheScreen();
  expect(screen.getByLabelText('Server room, round 1: Missed')).toBeOnTheScreen();
});

test('with normal text the name of a checkpoint is outside its cells', async () => {
  setWindowDimensions({ fontScale: 1 });

  await openShiftDetail(buildPatrol);

  const cell = await screen.findByLabelText('Server room, round 1: Missed');
  expect(cell).not.toContainElement(screen.getByText('Server room'));
});

test('with large text a cell shows the name of its checkpoint', async () => {
  setWindowDimensions({ fontScale: 2 });

  await openShiftDetail(buildPatrol);

  expect(await screen.findByLabelText('Server room, round 1: Missed')).toHaveTextContent(/Server room/);
});

test('a cell opens its pass with the time, method, distance and accuracy', async () => {
  await openShiftDetail(buildPatrol);

  await pressButton(/^North gate, round 1/);

  for (const text of ['10 Jan 2026, 00:31', 'QR code', '200 m', '± 12 m']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a pass flag is explained in a sentence', async () => {
  await openShiftDetail(buildPatrol);

  expect(await screen.findByText('Scanned 200 m from North gate (allowed: 50 m)')).toBeOnTheScreen();
});

test("a late start is explained with the guard's reason", async () => {
  await openShiftDetail(({ shift }) => [
    buildStart(shift, { occurredAt: addMinutes(shift.plannedStart, 70), reason: 'Train cancelled' }),
  ]);

  expect(await screen.findByText('Started more than an hour late: Train cancelled')).toBeOnTheScreen();
});

test('the timeline is in time order and ends with the handover note', async () => {
  await openShiftDetail(buildPatrol);

  const entries = await screen.findAllByText(/^(Shift started|Shift ended|Round 1 ·|Incident ·|Handover note:)/);

  expect(entries.map(({ props }) => props.children)).toEqual([
    'Shift started',
    'Round 1 · 2 of 3 scanned',
    'Incident · Other',
    'Shift ended',
    'Handover note: Keys are in the safe',
  ]);
});

test('the timeline marks a late pass with a word', async () => {
  await openShiftDetail(buildPatrol);

  expect(await screen.findByText('North gate 00:31, Loading dock 01:31 (Late)')).toBeOnTheScreen();
});

test('an SOS is acknowledged from its shift', async () => {
  await openShiftDetail(({ shift }) => [buildStart(shift), buildSos(shift)]);

  await pressButton('Acknowledge');

  expect(await screen.findByText('Acknowledged by Sam Supervisor')).toBeOnTheScreen();
});

test('a rejected pass is shown with its reason', async () => {
  await openShiftDetail(({ shift, checkpoints }) => [
    buildStart(shift),
    buildPass(shift, checkpoints[0], { method: 'manual', reason: 'Tag is missing' }),
  ]);

  expect(await screen.findByText('This site does not allow confirming by hand.')).toBeOnTheScreen();
  expect(screen.getByText('Tag is missing')).toBeOnTheScreen();
});

test('an admin sees a malformed operation that names no shift', async () => {
  const { admin, guard } = await backend.createAgency(backend.server);
  await guard.syncOperations(buildOperation('unknownType', { text: { nested: true }, occurredAt: 'yesterday' }));

  await launchAppAs(backend, admin, '/shifts/rejected-operations');

  expect(await screen.findByText('Unknown record')).toBeOnTheScreen();
});

test("the guard's number is shown", async () => {
  const { guard } = await openShiftDetail();

  expect(await screen.findByText(guard.user.phone)).toBeOnTheScreen();
});

test("the call button dials the guard's number", async () => {
  const { phone } = await openShiftDetail();

  await pressButton(/^Call /);

  await waitFor(() => expect(phone.system.openUrl).toHaveBeenCalledWith('tel:+491701234567'));
});
