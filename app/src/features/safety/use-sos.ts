import { useAdapters } from '../../adapters/adapters.ts';
import { NO_LOCATION } from '../../sync/guard-client.ts';
import { outboxTable } from '../../sync/outbox.ts';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';
import { useCacheSection, useGuardClient, useLocalRows } from '../outbox/use-guard-client.ts';
import { useLocalShifts } from '../patrol/use-local-shifts.ts';
import { getSosShift, getSosStatus, type SosFailure, type SosStatus } from './sos-status.ts';

export const SOS_APPEARANCES: Record<SosStatus['state'], StatusAppearance> = {
  idle: { icon: 'gesture-tap-hold', tone: 'muted' },
  noShift: { icon: 'close-octagon', tone: 'danger' },
  notSaved: { icon: 'close-octagon', tone: 'danger' },
  rejected: { icon: 'close-octagon', tone: 'danger' },
  notSent: { icon: 'cloud-off-outline', tone: 'danger' },
  received: { icon: 'cloud-check-outline', tone: 'warning' },
  acknowledged: { icon: 'account-check', tone: 'success' },
  resolved: { icon: 'check-circle-outline', tone: 'muted' },
};

/** Long enough for a cold GPS receiver. */
const LOCATION_TIMEOUT_MS = 90_000;

export function useSosStatus(): SosStatus {
  return getSosStatus(useCacheSection('sosSignals'), useLocalRows(outboxTable));
}

/** Returns a function that resolves to null once the SOS is in the outbox, or else to the reason why it is not. */
export function useSosTrigger(): () => Promise<SosFailure | null> {
  const { clock, generateId, haptics } = useAdapters();
  const { enqueueOperation, locationTracker } = useGuardClient();
  const shifts = useLocalShifts();

  async function sendLocation(shiftId: string, sosId: string): Promise<void> {
    const location = await locationTracker.waitForLocation(LOCATION_TIMEOUT_MS);
    if (location === null) return;
    const payload = { shiftId, sosId, occurredAt: clock.getNow(), ...location };
    await enqueueOperation('addSosLocation', payload, { isUrgent: true });
  }

  return async function triggerSos() {
    haptics.playPattern('warning');
    const occurredAt = clock.getNow();
    const shift = getSosShift(shifts, occurredAt);
    if (shift === undefined) return 'noShift';
    const id = generateId();
    const location = locationTracker.getFreshLocation();
    const payload = { shiftId: shift.id, occurredAt, ...(location ?? NO_LOCATION) };
    try {
      await enqueueOperation('triggerSos', payload, { id, isUrgent: true });
    } catch {
      return 'notSaved';
    }
    // The SOS stands without its location: control then sees the last known position.
    if (location === null) sendLocation(shift.id, id).catch(() => undefined);
    return null;
  };
}
