import { randomUUID } from 'node:crypto';
import { getStartTiming } from '@patrol/domain/rules/shift-status';
import { buildEmptyValues, submitDraft } from '../../app/src/features/events/drafts.ts';
import { getLocalShifts } from '../../app/src/features/patrol/local-shifts.ts';
import { recordScan, startShift } from '../../app/src/features/patrol/patrol-actions.ts';
import { getCacheSection } from '../../app/src/sync/cache.ts';
import { type GuardClient, NO_LOCATION } from '../../app/src/sync/guard-client.ts';
import { outboxTable } from '../../app/src/sync/outbox.ts';
import type { Phone } from './phone.ts';

/** The signed-in guard's shift as the phone shows it. Undefined until the cache is loaded. */
export function getLocalShift({ store }: GuardClient) {
  return getLocalShifts(getCacheSection(store, 'shifts') ?? [], store.getRows(outboxTable)).at(-1);
}

/** Each makes the calls that its screen makes, and calls `confirmRecord` where the screen confirms. */
export const GUARD_STEPS = {
  async scanCheckpoint({ agency, client, shift, now, confirmRecord }, { checkpointIndex }) {
    const scan = { method: 'qr', tagValue: agency.checkpoints[checkpointIndex].qrValue };
    const result = await recordScan(client, shift, scan, now);
    if (result.type === 'accepted') confirmRecord({ type: 'pass' });
  },
  async reportEvent({ agency, phone, client, shift, now, confirmRecord }, { imageIndexes }) {
    const photoIds = imageIndexes.map(() => randomUUID());
    for (const [index, photoId] of photoIds.entries()) {
      await phone.photoStorage.storePhoto(photoId, agency.images[imageIndexes[index]].capturedBytes);
    }
    const values = { ...buildEmptyValues('incident'), category: 'intrusion', text: 'Fence cut', photoIds };
    const draft = { id: randomUUID(), shiftId: shift.id, updatedAt: now, values };
    await submitDraft(client, draft, { orgId: shift.orgId, activeShiftId: shift.id, now });
    confirmRecord({ type: 'event', id: draft.id, imageIndexes });
  },
  async sendMessage({ client, shift, now, confirmRecord }) {
    await client.enqueueFieldAction('createMessage', { shiftId: shift.id, body: 'All quiet', sentAt: now });
    confirmRecord({ type: 'message' });
  },
  async triggerSos({ client, shift, now, confirmRecord }) {
    const payload = { shiftId: shift.id, occurredAt: now, ...NO_LOCATION };
    await client.enqueueOperation('triggerSos', payload, { isUrgent: true });
    confirmRecord({ type: 'sos' });
  },
  async endShift({ client, shift, now, confirmRecord }) {
    await client.enqueueFieldAction('endShift', { shiftId: shift.id, occurredAt: now, handoverNote: null });
    confirmRecord({ type: 'end' });
  },
};

/** Starts the shift first if the phone shows it as not started. Does nothing without a shift that can start. */
export async function runGuardStep({ agency, confirmedRecords }, phone: Phone, step) {
  const client = phone.sessionManager.getSession()?.guardClient;
  const shift = client && getLocalShift(client);
  if (shift === undefined) return;
  const now = phone.getNow();
  const confirmRecord = (record) =>
    confirmedRecords.push({ id: phone.lastGeneratedId, imageIndexes: [], shift, phone, occurredAt: now, ...record });

  if (shift.actualStart === null) {
    if (['tooEarly', 'tooLate'].includes(getStartTiming(shift, now))) return;
    await startShift(client, shift, now, 'Train delayed');
    confirmRecord({ type: 'start' });
  }
  await GUARD_STEPS[step.type]({ agency, phone, client, shift, now, confirmRecord }, step);
}
