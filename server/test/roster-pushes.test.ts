import { expect, test } from 'vitest';
import { createUser } from './support/agency.ts';
import { registerPushDevice } from './support/push.ts';
import { buildTimes, createRosterAgency } from './support/roster.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

/** A second guard, whose phone is registered before any shift is planned for them. */
async function createAgencyWithPhone(guardValues = {}) {
  const agency = await createRosterAgency(server);
  const guard = await createUser(server, agency.admin, guardValues);
  const getPushes = await registerPushDevice(server, guard);
  const getTitles = () => getPushes().map(({ title }) => title);
  return { ...agency, guardId: guard.user.id, getPushes, getSortedTitles: () => getTitles().sort() };
}

test('a guard is notified of a change with the new times in site time', async () => {
  const { guardId, createShift, requestChange, getPushes } = await createAgencyWithPhone();
  const shift = await createShift({ guardId });

  await requestChange(shift, buildTimes('2027-03-02', '22:00', '06:00'));

  await expect.poll(getPushes).toContainEqual(
    expect.objectContaining({
      title: 'Shift changed',
      body: 'Harbour depot: Tue 2 Mar, 22:00–06:00',
      data: { shiftId: shift.id },
    }),
  );
});

test("an action on a series sends one push, in the guard's language", async () => {
  const { guardId, createSeries, requestCancellation, getSortedTitles } = await createAgencyWithPhone({
    language: 'de',
  });
  const shifts = await createSeries({ guardId });

  await requestCancellation(shifts[1], { scope: 'series' });

  await expect.poll(getSortedTitles).toEqual(['2 Schichten abgesagt', '3 neue Schichten']);
});

test('a guard is notified when a shift is reassigned to them and away from them', async () => {
  const { guardId, shift, requestChange, getSortedTitles } = await createAgencyWithPhone();

  const { body: replacement } = await requestChange(shift, { guardId });
  await requestChange(replacement, { guardId: null });

  await expect.poll(getSortedTitles).toEqual(['New shift', 'Shift cancelled']);
});

test('an unassigned shift is announced as new to the guard who gets it', async () => {
  const { guardId, createShift, requestChange, getSortedTitles } = await createAgencyWithPhone();

  await requestChange(await createShift({ guardId: null }), { guardId });

  await expect.poll(getSortedTitles).toEqual(['New shift']);
});

test('shifts that have already ended are left out of a push', async () => {
  const { guardId, createSeries, getSortedTitles } = await createAgencyWithPhone();

  await createSeries({ guardId, date: '2027-02-20', untilDate: '2027-03-02' });

  await expect.poll(getSortedTitles).toEqual(['2 new shifts']);
});
