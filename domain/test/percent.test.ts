import { expect, test } from 'vitest';
import { getPercentRoundedDown, getPercentRoundedHalfUp } from '../src/rules/percent.ts';

test.each([
  [2, 3, 66],
  [29, 50, 58],
  [0, 0, null],
])('%i of %i rounded down is %s', (count, totalCount, expected) => {
  expect(getPercentRoundedDown(count, totalCount)).toBe(expected);
});

test.each([
  [2, 3, 67],
  [45, 63, 71],
  [4, 7, 57],
  [1, 8, 13],
  [0, 0, null],
])('%i of %i rounded half up is %s', (count, totalCount, expected) => {
  expect(getPercentRoundedHalfUp(count, totalCount)).toBe(expected);
});
