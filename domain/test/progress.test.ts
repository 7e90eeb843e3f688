import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addPassesToProgress,
  computeProgress,
  evaluatePasses,
  getCheckpointStates,
  getShiftRounds,
  getShiftSummary,
} from '../src/rules/progress.ts';
import { toPlannedTimes } from '../src/rules/roster.ts';
import { addMinutes, addSeconds } from '../src/rules/time.ts';

const checkpointIds = Array.from({ length: 10 }, (_, index) => `checkpoint-${index}`);
const routePlan = { version: 1, checkpointIds, maxMinutes: 40, repeatEveryMinutes: 120 };

function buildNightShift(date = '2027-01-07', values = {}) {
  const { plannedStart, plannedEnd } = toPlannedTimes({ date, startTime: '18:00', endTime: '06:00' }, 'Europe/Berlin');
  return {
    status: 'ended',
    plannedStart,
    plannedEnd,
    actualStart: plannedStart,
    actualEnd: plannedEnd,
    flags: [],
    routePlan,
    ...values,
  };
}

function buildPass(scannedAt, checkpointId = checkpointIds[0]) {
  return { checkpointId, scannedAt, flags: [] };
}

/** Fills the rounds in order: first the on-time passes, then the late ones. */
function buildPasses(shift, onTimeCount, lateCount) {
  return Array.from({ length: onTimeCount + lateCount }, (_, index) => {
    const minutes = Math.floor(index / 10) * 120 + (index < onTimeCount ? 10 : 50);
    return buildPass(addMinutes(shift.plannedStart, minutes), checkpointIds[index % 10]);
  });
}

function evaluatePass(shift, scannedAt) {
  return evaluatePasses(shift, [buildPass(scannedAt)])[0];
}

test.each([
  { date: '2027-01-07', onTimeCount: 42, lateCount: 5, expectedCount: 60, compliancePercent: 70, progressPercent: 78 },
  { date: '2027-01-07', onTimeCount: 10, lateCount: 0, expectedCount: 60, compliancePercent: 17, progressPercent: 16 },
  { date: '2026-10-24', onTimeCount: 60, lateCount: 0, expectedCount: 70, compliancePercent: 86, progressPercent: 85 },
  {
    date: '2027-03-27',
    onTimeCount: 60,
    lateCount: 0,
    expectedCount: 60,
    compliancePercent: 100,
    progressPercent: 100,
  },
])('the night of $date with $onTimeCount on-time passes has compliance $compliancePercent', ({ date, ...expected }) => {
  const shift = buildNightShift(date);
  const progress = computeProgress(shift, buildPasses(shift, expected.onTimeCount, expected.lateCount));

  expect(getShiftSummary({ ...shift, ...progress }, shift.plannedEnd)).toMatchObject(expected);
});

describe('a pass', () => {
  const shift = buildNightShift();
  const dueAt = addMinutes(shift.plannedStart, 40);
  const secondRoundOpensAt = addMinutes(shift.plannedStart, 110);

  test('at dueAt is on time', () => {
    expect(evaluatePass(shift, dueAt).state).toBe('passed');
  });

  test('1 s after dueAt is late', () => {
    expect(evaluatePass(shift, addSeconds(dueAt, 1)).state).toBe('late');
  });

  test('10 min before a round belongs to that round', () => {
    expect(evaluatePass(shift, secondRoundOpensAt).roundIndex).toBe(1);
  });

  test('10 min and 1 s before a round belongs to the previous round', () => {
    expect(evaluatePass(shift, addSeconds(secondRoundOpensAt, -1)).roundIndex).toBe(0);
  });

  test('before actualStart is outside the shift', () => {
    expect(evaluatePass(shift, addSeconds(shift.actualStart, -1))).toMatchObject({
      state: null,
      flags: ['outside_shift'],
    });
  });

  test("after the guard's End is outside the shift", () => {
    expect(evaluatePass(shift, addSeconds(shift.actualEnd, 1)).flags).toEqual(['outside_shift']);
  });

  test('after an automatic end still counts', () => {
    expect(evaluatePass({ ...shift, flags: ['auto_ended'] }, addSeconds(shift.actualEnd, 1)).state).toBe('late');
  });
});

test('a single round is due maxMinutes after actualStart', () => {
  const shift = buildNightShift('2027-01-07', {
    actualStart: '2027-01-07T16:45:00.000Z',
    routePlan: { ...routePlan, repeatEveryMinutes: null },
  });

  expect(getShiftRounds(shift)).toMatchObject([{ dueAt: '2027-01-07T17:25:00.000Z' }]);
});

test('a late start postpones only the rounds that were planned before it', () => {
  const [first, second] = getShiftRounds(buildNightShift('2027-01-07', { actualStart: '2027-01-07T17:30:00.000Z' }));

  expect([first.dueAt, second.dueAt]).toEqual(['2027-01-07T18:10:00.000Z', '2027-01-07T19:40:00.000Z']);
});

test('an unscanned checkpoint is missed once the next round opens', () => {
  const shift = buildNightShift('2027-01-07', { status: 'active', actualEnd: null, passGrid: '' });

  const [firstRound, secondRound] = getCheckpointStates(shift, addMinutes(shift.plannedStart, 110));

  expect([firstRound[0], secondRound[0]]).toEqual(['missed', 'pending']);
});

test('a shift without a route has no percentages', () => {
  const shift = buildNightShift('2027-01-07', { routePlan: null, passGrid: '' });

  expect(getShiftSummary(shift, shift.plannedEnd)).toMatchObject({ progressPercent: null, compliancePercent: null });
});

test('adding passes one at a time in any order gives the progress of a full recomputation', () => {
  const shift = buildNightShift();
  const passArbitrary = fc
    .tuple(fc.integer({ min: -20, max: 740 }), fc.constantFrom(...checkpointIds.slice(0, 2)))
    .map(([minutes, checkpointId]) => buildPass(addMinutes(shift.plannedStart, minutes), checkpointId));

  fc.assert(
    fc.property(fc.array(passArbitrary, { size: 'medium' }), (passes) => {
      let progress = computeProgress(shift, []);
      for (const pass of evaluatePasses(shift, passes).toReversed()) {
        progress = addPassesToProgress(shift, progress, [pass]);
      }

      expect(progress).toEqual(computeProgress(shift, passes));
    }),
    { seed: 1 },
  );
});
