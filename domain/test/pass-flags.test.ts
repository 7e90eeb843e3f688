import { expect, test } from 'vitest';
import { getDistanceM } from '../src/rules/distance.ts';
import { inspectPass } from '../src/rules/pass-flags.ts';
import { addMinutes, addSeconds } from '../src/rules/time.ts';

const serverTime = '2027-01-07T18:00:00.000Z';
const syncTimes = { serverTime, deviceSentAt: serverTime };
const geofence = { lat: 52.52, lng: 13.405, toleranceM: 50 };
const pass = { scannedAt: serverTime, method: 'qr', lat: 52.52, lng: 13.405, mocked: false };

test.each([
  [0.0004, 44.48, []],
  [0.00045, 50.04, ['off_location']],
  [0.0018, 200.15, ['off_location']],
])('a latitude offset of %f is %f m and gives the flags %j', (offset, distanceM, flags) => {
  expect(inspectPass({ ...pass, lat: 52.52 + offset }, geofence, syncTimes)).toEqual({
    distanceM: expect.closeTo(distanceM, 2),
    flags,
  });
});

test('antipodes are half the circumference apart', () => {
  expect(getDistanceM({ lat: 30, lng: 10 }, { lat: -30, lng: -170 })).toBeCloseTo(Math.PI * 6_371_000, 0);
});

test('a checkpoint without coordinates never gives off_location', () => {
  expect(inspectPass(pass, { ...geofence, lat: null, lng: null }, syncTimes)).toEqual({ distanceM: null, flags: [] });
});

test.each([
  [{ lat: null, lng: null }, 'no_location'],
  [{ mocked: true }, 'mock_location'],
  [{ method: 'manual' }, 'manual'],
  [{ scannedAt: addSeconds(serverTime, 301) }, 'clock_skew'],
])('a pass with %j is flagged %s', (values, flag) => {
  expect(inspectPass({ ...pass, ...values }, geofence, syncTimes).flags).toEqual([flag]);
});

test('a device clock that is more than 5 min behind gives clock_skew', () => {
  expect(inspectPass(pass, geofence, { serverTime, deviceSentAt: addSeconds(serverTime, -301) }).flags).toEqual([
    'clock_skew',
  ]);
});

test('a pass that only waited offline is not flagged', () => {
  expect(inspectPass({ ...pass, scannedAt: addMinutes(serverTime, -600) }, geofence, syncTimes).flags).toEqual([]);
});
