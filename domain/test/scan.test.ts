import { expect, test } from 'vitest';
import { evaluateScan } from '../src/rules/scan.ts';

const routeCheckpoints = [{ id: 'north-gate', nfcUid: '04A22B1A', qrValue: 'gate-code' }];

function getResultType(scan, { now = '2027-01-07T18:10:00.000Z', lastScannedAt } = {}) {
  return evaluateScan(scan, { routeCheckpoints, now, getLastScannedAt: () => lastScannedAt }).type;
}

test.each(['04:a2:2b:1a', '04 A2 2B 1A'])('the NFC UID %s matches 04A22B1A', (tagValue) => {
  expect(getResultType({ method: 'nfc', tagValue })).toBe('accepted');
});

test("a QR code that holds a checkpoint's NFC UID is unknown", () => {
  expect(getResultType({ method: 'qr', tagValue: '04A22B1A' })).toBe('unknownTag');
});

test.each([
  ['18:11:30', 'duplicate'],
  ['18:12:00', 'duplicate'],
  ['18:12:01', 'accepted'],
  ['16:10:00', 'accepted'],
])('after a pass at 18:10:00, a scan at %s is %s', (time, expected) => {
  const times = { now: `2027-01-07T${time}.000Z`, lastScannedAt: '2027-01-07T18:10:00.000Z' };

  expect(getResultType({ method: 'qr', tagValue: 'gate-code' }, times)).toBe(expected);
});
