import { getMinutesBetween, type Instant } from '@patrol/domain/rules/time';
import type { CachedSos } from '@patrol/domain/schemas/safety';
import type { Shift } from '@patrol/domain/schemas/shifts';
import type { OutboxEntry } from '../../sync/outbox.ts';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';

export interface SosStatus {
  state: 'idle' | 'noShift' | 'notSent' | 'rejected' | 'received' | 'acknowledged' | 'resolved';
  occurredAt?: Instant;
  supervisorName?: string;
}

export const SOS_APPEARANCES: Record<SosStatus['state'], StatusAppearance> = {
  idle: { icon: 'gesture-tap-hold', tone: 'muted' },
  noShift: { icon: 'close-octagon', tone: 'danger' },
  rejected: { icon: 'close-octagon', tone: 'danger' },
  notSent: { icon: 'cloud-off-outline', tone: 'danger' },
  received: { icon: 'cloud-check-outline', tone: 'warning' },
  acknowledged: { icon: 'account-check', tone: 'success' },
  resolved: { icon: 'check-circle-outline', tone: 'muted' },
};

const STATE_BY_ENTRY_STATE = {
  awaitingLocation: 'notSent',
  pending: 'notSent',
  rejected: 'rejected',
  acknowledged: 'received',
} as const;

export function isSosOpen({ state }: SosStatus): boolean {
  return state !== 'idle' && state !== 'noShift' && state !== 'resolved';
}

/** The shift whose control room an SOS goes to: the active one, or else the one nearest in time. */
export function getSosShift(shifts: Shift[], now: Instant): Shift | undefined {
  const getDistanceMinutes = ({ plannedStart, plannedEnd, actualEnd }: Shift) =>
    Math.max(0, getMinutesBetween(now, plannedStart), getMinutesBetween(actualEnd ?? plannedEnd, now));
  const [nearestShift] = [...shifts].sort((first, second) => getDistanceMinutes(first) - getDistanceMinutes(second));
  return shifts.find(({ status }) => status === 'active') ?? nearestShift;
}

/** The SOS that has progressed least counts, so that a clock set back cannot hide it behind an acknowledged one. */
function getCachedStatus(signals: CachedSos[]): SosStatus {
  const signal =
    signals.findLast(({ acknowledgedByName }) => acknowledgedByName === null) ??
    signals.findLast(({ resolvedByName }) => resolvedByName === null) ??
    signals.at(-1);
  if (signal === undefined) return { state: 'idle' };
  const { occurredAt, acknowledgedByName, resolvedByName } = signal;
  if (resolvedByName !== null) return { state: 'resolved', occurredAt, supervisorName: resolvedByName };
  if (acknowledgedByName !== null) return { state: 'acknowledged', occurredAt, supervisorName: acknowledgedByName };
  return { state: 'received', occurredAt };
}

/** The status of the guard's latest SOS. */
export function getSosStatus(signals: CachedSos[], entries: OutboxEntry[]): SosStatus {
  const entry = entries.findLast(({ type }) => type === 'triggerSos');
  if (entry === undefined || signals.some(({ id }) => id === entry.id)) return getCachedStatus(signals);
  // A rejected entry stays in the outbox after a later SOS has been accepted and has left it.
  const isSuperseded = entry.state === 'rejected' && signals.some(({ occurredAt }) => occurredAt > entry.capturedAt);
  if (isSuperseded) return getCachedStatus(signals);
  return { state: STATE_BY_ENTRY_STATE[entry.state], occurredAt: entry.capturedAt };
}
