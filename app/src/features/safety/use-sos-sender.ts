import { type Operation, SyncResponseSchema } from '@patrol/domain/schemas/sync';
import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { NO_LOCATION } from '../../sync/guard-client.ts';
import { applyResult, type OutboxEntry } from '../../sync/outbox.ts';
import { useUserSession } from '../auth/use-session.ts';
import { useLocalShifts } from '../patrol/use-local-shifts.ts';
import { getSosShift } from './sos-status.ts';

/** Long enough for a cold GPS receiver. */
const LOCATION_TIMEOUT_MS = 90_000;

/** Its sequenceNumber sorts it after every stored entry. */
const UNSTORED_DELIVERY = { sequenceNumber: Infinity, state: 'pending', isUrgent: true, errorCode: null } as const;

/** Sends an SOS through the outbox. One that the phone cannot store is kept in `unstoredEntry` and sent directly. */
export function useSosSender() {
  const { clock, generateId, haptics } = useAdapters();
  const { api, guardClient } = useUserSession();
  const { enqueueOperation, locationTracker } = guardClient;
  const shifts = useLocalShifts();
  const [unstoredEntry, setUnstoredEntry] = useState<OutboxEntry | null>(null);
  const [wasTriggeredWithoutShift, setWasTriggeredWithoutShift] = useState(false);

  /** Resolves to undefined without a final result. */
  async function postOperation({ id, type, payload }: Operation) {
    const body = { deviceSentAt: clock.getNow(), operations: [{ id, type, payload }] };
    const response = await api.post('/sync', SyncResponseSchema, body).catch(() => undefined);
    return response?.results.find((result) => result.id === id && result.status < 500);
  }

  async function sendUnstoredEntry(entry: OutboxEntry): Promise<void> {
    const result = await postOperation(entry);
    if (result) setUnstoredEntry((current) => (current?.id === entry.id ? applyResult(entry, result) : current));
  }

  async function sendLocation(shiftId: string, sosId: string): Promise<void> {
    const location = await locationTracker.waitForLocation(LOCATION_TIMEOUT_MS);
    if (location === null) return;
    const id = generateId();
    const payload = { shiftId, sosId, occurredAt: clock.getNow(), ...location };
    await enqueueOperation('addSosLocation', payload, { id, isUrgent: true }).catch(() =>
      postOperation({ id, type: 'addSosLocation', payload }),
    );
  }

  async function triggerSos(): Promise<void> {
    haptics.playPattern('warning');
    const occurredAt = clock.getNow();
    const shift = getSosShift(shifts, occurredAt);
    setWasTriggeredWithoutShift(shift === undefined);
    if (shift === undefined) return;
    const id = generateId();
    const location = locationTracker.getFreshLocation();
    const payload = { shiftId: shift.id, occurredAt, ...(location ?? NO_LOCATION) };
    try {
      await enqueueOperation('triggerSos', payload, { id, isUrgent: true });
      setUnstoredEntry(null);
    } catch {
      const entry: OutboxEntry = { id, type: 'triggerSos', payload, capturedAt: occurredAt, ...UNSTORED_DELIVERY };
      setUnstoredEntry(entry);
      void sendUnstoredEntry(entry);
    }
    // The SOS is valid without its location: control then sees the last known position.
    if (location === null) void sendLocation(shift.id, id);
  }

  function syncSos(): void {
    if (unstoredEntry?.state === 'pending') void sendUnstoredEntry(unstoredEntry);
    void guardClient.syncNow();
  }

  return { unstoredEntry, wasTriggeredWithoutShift, triggerSos, syncSos };
}
