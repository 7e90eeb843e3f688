import type { Instant } from '@patrol/domain/rules/time';
import type { RecordedLocation } from '@patrol/domain/schemas/primitives';
import type { Operation, OperationType, Payload } from '@patrol/domain/schemas/sync';
import type { Clock } from '../adapters/clock.ts';
import type { LocationProvider } from '../adapters/location-provider.ts';
import type { PhotoStorage } from '../adapters/photo-storage.ts';
import type { RowChange } from '../adapters/row-storage.ts';
import type { ApiClient } from '../api/api-client.ts';
import type { LocalStore } from '../store/local-store.ts';
import { createObservable } from '../store/observable.ts';
import { refreshCache } from './cache.ts';
import { createLocationTracker } from './location-tracker.ts';
import { appendEntry, isUnsent, outboxTable, releaseEntry } from './outbox.ts';
import { uploadPhotos } from './photo-uploads.ts';
import { createRetryLoop } from './retry-loop.ts';
import { selectBatch, sendBatch } from './send-outbox.ts';

export interface GuardClientAdapters {
  clock: Clock;
  generateId(): string;
  locationProvider: LocationProvider;
  photoStorage: PhotoStorage;
}

interface OperationOptions {
  /** Defaults to a new id. */
  id?: string;
  isUrgent?: boolean;
  /** Committed atomically with the operation, such as the deletion of its draft. */
  otherChanges?: RowChange[];
}

export interface SyncStatus {
  /** Why the latest exchange with the server failed, or null if it succeeded. */
  errorCode: string | null;
  lastSyncedAt: Instant | null;
}

export type GuardClient = ReturnType<typeof createGuardClient>;

export const NO_LOCATION: RecordedLocation = { lat: null, lng: null, accuracyM: null, mocked: false };

const LOCATION_TIMEOUT_MS = 3000;

/** The one write path of a signed-in guard, and the loops that synchronise the phone with the server. */
export function createGuardClient(
  adapters: GuardClientAdapters,
  api: ApiClient,
  store: LocalStore,
  sessionSignal: AbortSignal,
) {
  const { clock } = adapters;
  const locationTracker = createLocationTracker(adapters.locationProvider, clock);
  const syncStatus = createObservable<SyncStatus>({ errorCode: null, lastSyncedAt: null });
  const pendingLocations = new Map<string, Promise<RecordedLocation | null>>();
  let locationWaits = new AbortController();

  const markSynced = () => syncStatus.setValue({ errorCode: null, lastSyncedAt: clock.getNow() });
  const onFailure = (errorCode: string) => syncStatus.setValue({ ...syncStatus.getValue(), errorCode });
  const createLoop = (runTask: () => Promise<void>) =>
    createRetryLoop({ clock, signal: sessionSignal, onFailure }, runTask);

  // Separate loops, so that a slow photo never delays a record, and a long outbox never delays an SOS.
  const urgentLoop = createLoop(() => sendEntries(true));
  const recordLoop = createLoop(() => sendEntries(false));
  const photoLoop = createLoop(() => uploadPhotos(api, store, adapters.photoStorage));
  const cacheLoop = createLoop(() => refreshCache(api, store, clock.getNow()).then(markSynced));

  /** After a restart no location is pending, and the entry is released without one. */
  async function releaseWithLocation(id: string): Promise<void> {
    await releaseEntry(store, id, (await pendingLocations.get(id)) ?? null);
    pendingLocations.delete(id);
  }

  async function sendEntries(isUrgent: boolean, sentBatchCount = 0): Promise<void> {
    const entries = store.getRows(outboxTable);
    const firstEntry = entries.find((entry) => isUnsent(entry) && entry.isUrgent === isUrgent);
    if (firstEntry === undefined) return;
    if (firstEntry.state === 'awaitingLocation') {
      await releaseWithLocation(firstEntry.id);
      return sendEntries(isUrgent, sentBatchCount);
    }
    const batch = selectBatch(entries, isUrgent, sentBatchCount);
    await sendBatch(api, store, clock, batch);
    markSynced();
    // The phone derives all that it shows about a pass. Other records get values from the server, and may have photos.
    if (batch.some(({ type }) => type !== 'createPass')) void Promise.all([cacheLoop.runNow(), photoLoop.runNow()]);
    return sendEntries(isUrgent, sentBatchCount + 1);
  }

  function appendOperation(operation: Operation, state: 'pending' | 'awaitingLocation', options: OperationOptions) {
    const { isUrgent = false, otherChanges = [] } = options;
    return appendEntry(store, { ...operation, capturedAt: clock.getNow(), state, isUrgent }, otherChanges);
  }

  function startSending({ isUrgent }: OperationOptions): void {
    void (isUrgent ? urgentLoop : recordLoop).runNow();
  }

  /** Resolves once the operation is on disk, and only then may a screen confirm it. Sending follows by itself. */
  async function enqueueOperation<Type extends OperationType>(
    type: Type,
    payload: Payload<Type>,
    options: OperationOptions = {},
  ) {
    await appendOperation({ id: options.id ?? adapters.generateId(), type, payload } as Operation, 'pending', options);
    startSending(options);
  }

  /** Like enqueueOperation, and adds the location. Waiting for a fix delays the sending, never the confirmation. */
  async function enqueueFieldAction<Type extends OperationType>(
    type: Type,
    values: Omit<Payload<Type>, keyof RecordedLocation>,
    options: OperationOptions = {},
  ): Promise<void> {
    const location = locationTracker.getFreshLocation();
    const payload = { ...values, ...(location ?? NO_LOCATION) } as Payload<Type>;
    if (location !== null) return enqueueOperation(type, payload, options);

    const id = options.id ?? adapters.generateId();
    pendingLocations.set(id, locationTracker.waitForLocation(LOCATION_TIMEOUT_MS, locationWaits.signal));
    await appendOperation({ id, type, payload } as Operation, 'awaitingLocation', options);
    // If this write fails, sendEntries repeats it when it reaches the entry.
    releaseWithLocation(id).catch(() => undefined);
    startSending(options);
  }

  return {
    store,
    syncStatus,
    locationTracker,
    enqueueOperation,
    enqueueFieldAction,
    refreshCache: cacheLoop.runNow,
    /** Timers stop in the background, where an entry would wait for its location until the app is opened again. */
    endLocationWaits(): void {
      locationWaits.abort();
      locationWaits = new AbortController();
    },
    /** Tries everything once, records before photos. It never rejects; `syncStatus` holds the outcome. */
    async syncNow(): Promise<void> {
      await urgentLoop.runNow();
      await recordLoop.runNow();
      await Promise.all([cacheLoop.runNow(), photoLoop.runNow()]);
    },
  };
}
