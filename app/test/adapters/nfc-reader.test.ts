import { Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { createNfcReader } from '../../src/adapters/native/nfc-reader.ts';
import { createFakeDeviceClock } from '../fakes/clock.ts';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {},
  NfcAdapter: {},
  NfcTech: {},
  NfcError: { UserCancel: class extends Error {}, Timeout: class extends Error {} },
}));

/** A native module with one pending request at a time, which a cancellation rejects with UserCancel. */
function startRead() {
  const request = Promise.withResolvers();
  const requestStart = Promise.withResolvers();
  Object.assign(NfcManager, {
    start: async () => undefined,
    registerTagEvent: jest.fn(),
    unregisterTagEvent: jest.fn(),
    requestTechnology() {
      requestStart.resolve();
      return request.promise;
    },
    getTag: () => request.promise,
    cancelTechnologyRequest: jest.fn(async () => request.reject(new NfcError.UserCancel())),
  });
  const clock = createFakeDeviceClock(() => '');
  const abortController = new AbortController();
  const result = createNfcReader(clock).readTag({ prompt: '', signal: abortController.signal });
  return requestStart.promise.then(() => ({ request, clock, abortController, result }));
}

async function readTag(tag) {
  const { request, result } = await startRead();
  request.resolve(tag);
  return result;
}

test('scenario 19: an ISO 15693 tag has the same UID on Android and on iOS', async () => {
  const androidResult = await readTag({ id: '9A785634120104E0', techTypes: ['android.nfc.tech.NfcV'] });
  const iosResult = await readTag({ id: 'E00401123456789A', tech: 'iso15693' });

  expect([androidResult.uid, iosResult.uid]).toEqual(['E00401123456789A', 'E00401123456789A']);
});

test('an ISO 14443 UID keeps its byte order', async () => {
  expect((await readTag({ id: '04112233445566', techTypes: ['android.nfc.tech.NfcA'] })).uid).toBe('04112233445566');
});

test.each([null, {}])('the tag %j is a failed read', async (tag) => {
  expect(await readTag(tag)).toEqual({ type: 'failed' });
});

test('aborting the signal cancels the read', async () => {
  const { abortController, result } = await startRead();

  abortController.abort();

  expect(await result).toEqual({ type: 'cancelled' });
});

test('a read without a tag times out, although the library reports a cancellation', async () => {
  const { clock, result } = await startRead();

  clock.fireTimers(60_000);

  expect(await result).toEqual({ type: 'timeout' });
});

test('the native session is released after a tag was read', async () => {
  await readTag({ id: '04112233445566' });
  await new Promise(setImmediate);

  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test('Android stays in reader mode after a tag was read, and iOS never enters it', async () => {
  await readTag({ id: '04112233445566' });
  await new Promise(setImmediate);

  const expectedCalls = Platform.OS === 'android' ? [[{ isReaderModeEnabled: true }]] : [];
  expect(NfcManager.registerTagEvent.mock.calls).toMatchObject(expectedCalls);
  expect(NfcManager.unregisterTagEvent).not.toHaveBeenCalled();
});

test('aborting the signal ends reader mode on Android', async () => {
  const { abortController } = await startRead();

  abortController.abort();
  await new Promise(setImmediate);

  expect(NfcManager.unregisterTagEvent).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['UserCancel', 'cancelled'],
  ['Timeout', 'timeout'],
])('the error %s of the iOS sheet is the result %s', async (errorName, type) => {
  const { request, result } = await startRead();

  request.reject(new NfcError[errorName]());

  expect(await result).toEqual({ type });
});

test.each([
  [false, false, 'unsupported'],
  [true, false, 'disabled'],
  [true, true, 'ready'],
])('supported %s and enabled %s is %s', async (isSupported, isEnabled, expected) => {
  Object.assign(NfcManager, { isSupported: async () => isSupported, isEnabled: async () => isEnabled });

  expect(await createNfcReader(createFakeDeviceClock(() => '')).getAvailability()).toBe(expected);
});
