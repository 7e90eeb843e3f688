import { expect, test } from 'vitest';
import {
  applySeriesMove,
  expandWeeklyPattern,
  findLengthError,
  getPatternDates,
  getPlannedMinutes,
  getWeekDates,
  toPlannedTimes,
  toWallClockTimes,
  WEEKDAYS,
} from '../src/rules/roster.ts';

const BERLIN = 'Europe/Berlin';

test.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('scenario 14: 22:00–06:00 in Berlin from %s lasts %i h', (date, expectedHours) => {
  const times = toPlannedTimes({ date, startTime: '22:00', endTime: '06:00' }, BERLIN);

  expect(getPlannedMinutes(times)).toBe(expectedHours * 60);
});

test.each([
  ['2026-10-23', null],
  ['2026-10-24', 'shift_too_long'],
])('the length error of 16:00–08:00 in Berlin from %s is %s', (date, expectedError) => {
  expect(findLengthError(toPlannedTimes({ date, startTime: '16:00', endTime: '08:00' }, BERLIN))).toBe(expectedError);
});

test('a pattern includes its first and its last date', () => {
  const dates = getPatternDates({ date: '2027-01-04', untilDate: '2027-01-11', weekdays: [1, 7] });

  expect(dates).toEqual(['2027-01-04', '2027-01-10', '2027-01-11']);
});

test('an occurrence that starts in the spring gap is moved forward, not dropped', () => {
  const pattern = { date: '2027-03-27', untilDate: '2027-03-29', startTime: '02:30', endTime: '10:00' };

  const occurrences = expandWeeklyPattern({ ...pattern, weekdays: [...WEEKDAYS] }, BERLIN);

  expect(occurrences.map((times) => toWallClockTimes(times, BERLIN).startTime)).toEqual(['02:30', '03:30', '02:30']);
});

test('a series move shifts each date by the same number of days', () => {
  const from = { date: '2027-03-22', startTime: '08:00', endTime: '16:00' };
  const to = { date: '2027-03-23', startTime: '22:00', endTime: '06:00' };
  const laterShift = toPlannedTimes({ ...from, date: '2027-03-29' }, BERLIN);

  const movedShift = applySeriesMove(laterShift, { from, to }, BERLIN);

  expect(toWallClockTimes(movedShift, BERLIN)).toEqual({ ...to, date: '2027-03-30' });
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekDates('2027-01-03')).toMatchObject({ 0: '2026-12-28', 6: '2027-01-03' });
});
