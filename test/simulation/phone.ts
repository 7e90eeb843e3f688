import { randomUUID } from 'node:crypto';
import { addMinutes } from '@patrol/domain/rules/time';
import { createSessionManager } from '../../app/src/session/session-manager.ts';
import { createSqliteRowStorage } from '../../app/src/store/sqlite-row-storage.ts';
import { createFakeLocationProvider } from '../../app/test/fakes/location-provider.ts';
import { createFakePhotoStorage } from '../../app/test/fakes/photo-storage.ts';
import { createFakeSessionStorage } from '../../app/test/fakes/session-storage.ts';
import { createFakeSqlite } from '../../app/test/fakes/sqlite.ts';
import { REQUEST_FAULTS } from './request-faults.ts';
import type { VirtualTime } from './virtual-time.ts';

export type Phone = ReturnType<typeof createPhone>;

/** Reads the whole body, and ignores the signal: the server goes on with a request that its client has aborted. */
async function fetchBuffered(url: string, options: RequestInit) {
  const response = await fetch(url, { ...options, signal: null });
  return new Response((await response.text()) || null, { status: response.status });
}

/** A phone that runs the app's real session, store and sync code. Only its storage outlives a restart. */
export function createPhone(serverUrl: string, time: VirtualTime) {
  const sessionStorage = createFakeSessionStorage();
  let launchCount = 0;
  const phone = {
    sqlite: createFakeSqlite(),
    photoStorage: createFakePhotoStorage(),
    /** Each request consumes one: a key of REQUEST_FAULTS, or null for no fault. */
    requestFaults: [],
    isOffline: false,
    isSecureStorageLocked: false,
    clockSkewMinutes: 0,
    lastGeneratedId: '',
    sessionManager: null,
    locationProvider: null,
    rowStorage: null,
    getNow: () => addMinutes(time.getNow(), phone.clockSkewMinutes),
    restartApp,
  };

  function readSession() {
    if (phone.isSecureStorageLocked) sessionStorage.failNextRead();
    return sessionStorage.readSession();
  }

  async function sendWithFault(url: string, options: RequestInit, startTimer: VirtualTime['startTimer']) {
    const fault = phone.isOffline ? 'lostRequest' : phone.requestFaults.shift();
    const forwardRequest = () => time.trackRequest(fetchBuffered(url, options));
    if (!fault) return forwardRequest();
    const waitSeconds = (seconds: number) => new Promise<void>((resolve) => startTimer(resolve, seconds * 1000));
    return REQUEST_FAULTS[fault]({ forwardRequest, waitSeconds, restartApp });
  }

  /** Like a killed process, the previous launch runs no cleanup and gets no further timer, fix or response. */
  function restartApp() {
    launchCount += 1;
    const launchNumber = launchCount;
    const ignoreAfterRestart = (callback) => (value?) => launchNumber === launchCount && callback(value);
    const startTimer = (callback, delayMs) => time.startTimer(ignoreAfterRestart(callback), delayMs);

    phone.locationProvider = createFakeLocationProvider(phone.getNow);
    phone.rowStorage = createSqliteRowStorage(phone.sqlite.openDatabase);
    phone.sessionManager = createSessionManager({
      serverUrl,
      clock: { getNow: phone.getNow, startTimer },
      fetch: (url, options) =>
        new Promise((resolve, reject) => {
          options.signal.addEventListener('abort', reject);
          sendWithFault(url, options, startTimer).then(ignoreAfterRestart(resolve), ignoreAfterRestart(reject));
        }),
      generateId: () => (phone.lastGeneratedId = randomUUID()),
      locationProvider: phone.locationProvider,
      photoStorage: phone.photoStorage,
      rowStorage: phone.rowStorage,
      sessionStorage: { ...sessionStorage, readSession },
    });
    void phone.sessionManager.resumeSession();
  }

  restartApp();
  return phone;
}
