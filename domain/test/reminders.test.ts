import { expect, test } from 'vitest';
import { planReminders } from '../src/rules/reminders.ts';
import { addMinutes } from '../src/rules/time.ts';

const START = '2027-02-01T17:00:00.000Z';

function buildShift({ durationMinutes = 120, maxMinutes = 30, repeatEveryMinutes = 60, passGrid = '' } = {}) {
  return {
    status: 'active',
    flags: [],
    plannedStart: START,
    plannedEnd: addMinutes(START, durationMinutes),
    actualStart: START,
    actualEnd: null,
    routePlan: { version: 1, checkpointIds: ['gate', 'dock'], maxMinutes, repeatEveryMinutes },
    passGrid,
    flaggedCount: 0,
  };
}

test('an unscanned round has a reminder at its start and 5 min before dueAt', () => {
  expect(planReminders(buildShift({ passGrid: 'PP' }), null, START)).toMatchObject([
    { type: 'roundStart', at: addMinutes(START, 60), roundNumber: 2 },
    { type: 'roundDue', at: addMinutes(START, 85), roundNumber: 2 },
  ]);
});

test('a round that the guard began early has no start reminder', () => {
  expect(planReminders(buildShift({ passGrid: 'PPP' }), null, addMinutes(START, 55))).toMatchObject([
    { type: 'roundDue' },
  ]);
});

test('a welfare check has a reminder when it is due and another 3 min later', () => {
  expect(planReminders(buildShift({ passGrid: 'PPPP' }), addMinutes(START, 30), START)).toMatchObject([
    { type: 'welfareDue', at: addMinutes(START, 30) },
    { type: 'welfareOverdue', at: addMinutes(START, 33) },
  ]);
});

test('a 16 h shift with 64 rounds stays within the 64 notifications that iOS keeps', () => {
  const shift = buildShift({ durationMinutes: 960, maxMinutes: 15, repeatEveryMinutes: 15 });
  expect(planReminders(shift, addMinutes(START, 480), START).length).toBeLessThanOrEqual(64);
});
