import { screen, waitFor } from '@testing-library/react-native';
import { buildStart } from '../../server/test/support/operations.ts';
import { fillField, pressButton } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { launchAppAs } from './support/portal-actions.ts';

const backend = setUpBackend();

async function createRosterAgency() {
  const rosterSupport = await globalThis.nodeRealm.importServerSupport('roster.ts');
  const agency = await rosterSupport.createRosterAgency(backend.server);
  const openScreen = (url) => launchAppAs(backend, agency.supervisor, url);
  const listWeek = async (week) => (await agency.listWeekShifts(week)).map(rosterSupport.formatTimes);
  return { ...agency, openScreen, listWeek };
}

async function fillTimes(startTime, endTime) {
  await fillField('Start', startTime);
  await fillField('End', endTime);
}

test('the agenda shows the selected day’s shifts in site time, with the week’s hours', async () => {
  const { openScreen } = await createRosterAgency();

  await openScreen('/roster?date=2027-03-01');

  expect(await screen.findByText('18:00–02:00')).toBeOnTheScreen();
  expect(screen.getByText('8 h this week')).toBeOnTheScreen();
});

test('a day with an unassigned shift is marked and leads to that shift', async () => {
  const { createShift, openScreen } = await createRosterAgency();
  await createShift({ plannedStart: '2027-03-10T07:00:00Z', guardId: null });
  await openScreen('/roster?date=2027-03-01');

  await pressButton('Next week');
  await pressButton('Wed 10 Mar, 1 unassigned', 'radio');

  expect(await screen.findByText('08:00–16:00')).toBeOnTheScreen();
  expect(screen.getByText('Unassigned')).toBeOnTheScreen();
});

test('the view by guard leads to the unassigned shifts that it leaves out', async () => {
  const { createShift, openScreen } = await createRosterAgency();
  for (const hour of [10, 11, 12, 13]) await createShift({ plannedStart: `2027-03-02T${hour}:00:00Z`, guardId: null });
  await openScreen('/roster?date=2027-03-02&view=guard');

  await pressButton('1 more');

  expect(await screen.findByText('14:00–22:00')).toBeOnTheScreen();
});

test('an end before the start plans a shift that ends the next day', async () => {
  const { openScreen, listWeek } = await createRosterAgency();
  await openScreen('/roster/new?date=2027-03-27');

  await fillTimes('2200', '0600');
  await screen.findByText('7 h, ends the next day');
  await pressButton('Plan shift');

  await screen.findByText('Shift planned');
  expect(await listWeek('2027-03-27')).toEqual(['2027-03-27 22:00–06:00']);
});

test('a weekly repeat plans the chosen days for four weeks', async () => {
  const { openScreen, listWeek } = await createRosterAgency();
  await openScreen('/roster/new?date=2027-03-08');

  await fillTimes('0830', '1630');
  await pressButton('Repeat every week', 'checkbox');
  await pressButton('Fri', 'checkbox');
  await pressButton('Plan 8 shifts');

  await screen.findByText('8 shifts planned');
  expect(await listWeek('2027-03-29')).toEqual(['2027-03-29 08:30–16:30', '2027-04-02 08:30–16:30']);
});

test('picking the same site again keeps the chosen route', async () => {
  const { openScreen } = await createRosterAgency();
  await openScreen('/roster/new');
  await pressButton(/^Route: /);
  await pressButton('No route (fixed post)', 'radio');

  await pressButton('Site: Harbour depot');
  await pressButton('Harbour depot', 'radio');

  expect(screen.getByRole('button', { name: 'Route: No route (fixed post)' })).toBeOnTheScreen();
});

test('the plan form names the shift that a new one would overlap', async () => {
  const { guard, openScreen } = await createRosterAgency();
  await openScreen(`/roster/new?date=2027-03-01&guardId=${guard.user.id}`);

  await fillTimes('1200', '2000');
  await pressButton('Plan shift');

  const message = 'This guard already has a shift at Harbour depot: Mon 1 Mar, 18:00–02:00.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a change can apply to the rest of a series', async () => {
  const { createSeries, openScreen, listWeek } = await createRosterAgency();
  await openScreen(`/shifts/${(await createSeries())[1].id}`);

  await pressButton('Change shift');
  await fillField('End', '1800');
  await pressButton('This and all later shifts', 'radio');
  await pressButton('Save');

  await screen.findByText('This and all later shifts changed');
  expect((await listWeek('2027-03-08')).map((times) => times.slice(-5))).toEqual(['16:30', '18:00', '18:00']);
});

test('reassigning shows the replacement shift', async () => {
  const { admin, shift, openScreen } = await createRosterAgency();
  await backend.createUser(backend.server, admin, { name: 'Rita Relief' });
  await openScreen(`/shifts/${shift.id}`);

  await pressButton('Reassign');
  await pressButton('Guard: Gina Guard');
  await pressButton('Rita Relief', 'radio');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await screen.findByText(/Rita Relief/)).toBeOnTheScreen();
});

test('a guard picker whose options failed to load offers a retry', async () => {
  const { shift, openScreen } = await createRosterAgency();
  const phone = await openScreen(`/shifts/${shift.id}`);
  await screen.findByRole('button', { name: 'Reassign' });
  phone.network.goOffline();

  await pressButton('Reassign');
  await pressButton(/^Guard: /);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a cancellation can apply to the rest of a series', async () => {
  const { createSeries, openScreen, listWeek } = await createRosterAgency();
  await openScreen(`/shifts/${(await createSeries())[1].id}`);

  await pressButton('Cancel shift');
  await pressButton('This and all later shifts', 'radio');
  await pressButton('Confirm cancellation');

  await screen.findByText('This and all later shifts cancelled');
  expect(await listWeek('2027-03-08')).toEqual(['2027-03-08 08:30–16:30']);
});

test('"Keep shift" closes the dialog without cancelling the shift', async () => {
  const { shift, openScreen, getShift } = await createRosterAgency();
  await openScreen(`/shifts/${shift.id}`);
  await pressButton('Cancel shift');

  await pressButton('Keep shift');

  expect(screen.queryByRole('button', { name: 'Confirm cancellation' })).not.toBeOnTheScreen();
  expect((await getShift(shift)).cancelledAt).toBeNull();
});

test('cancelling a missed shift asks for a reason', async () => {
  const { shift, missShift, openScreen, getShift } = await createRosterAgency();
  await missShift();
  await openScreen(`/shifts/${shift.id}`);

  await pressButton('Cancel shift');
  await pressButton('Confirm cancellation');
  await screen.findByText('Give a reason.');
  await fillField('Reason', 'Site closed');
  await pressButton('Confirm cancellation');

  await waitFor(async () => expect((await getShift(shift)).cancelReason).toBe('Site closed'));
});

test('correcting only the end leaves the start uncorrected', async () => {
  const { guard, shift, openScreen, getShift } = await createRosterAgency();
  backend.server.clock.setTime(shift.plannedEnd);
  await guard.syncOperations(buildStart(shift));
  await openScreen(`/shifts/${shift.id}`);

  await pressButton('Correct times');
  await pressButton('The shift has ended', 'checkbox');
  await fillField('Actual end: time', '0130');
  await fillField('Reason', 'Battery was empty');
  await pressButton('Save');

  await screen.findByText('Times corrected');
  expect(await getShift(shift)).toMatchObject({ actualEnd: '2027-03-02T00:30:00.000Z', isStartCorrected: false });
});

test('a shift is deleted after a confirmation', async () => {
  const { shift, openScreen, listWeek } = await createRosterAgency();
  await openScreen(`/shifts/${shift.id}`);

  await pressButton('Delete');
  await pressButton('Delete shift');

  await screen.findByText('Shift deleted');
  expect(await listWeek('2027-03-01')).toEqual([]);
});
