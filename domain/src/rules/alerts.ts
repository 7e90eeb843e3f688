import type { Alert, AlertType } from '../schemas/alerts.ts';
import { getCheckpointStates, getShiftRounds, isScanned, type PatrolShift, type ShiftProgress } from './progress.ts';
import { addMinutes, type Instant } from './time.ts';

interface MonitoredShift extends PatrolShift, ShiftProgress {
  cancelledAt: Instant | null;
  deletedAt: Instant | null;
  lastRecordAt: Instant | null;
  welfareCheckMinutes: number | null;
}

export type AlertCause = Pick<Alert, 'type' | 'since' | 'roundIndex'>;

export const ESCALATE_AFTER_MINUTES = 5;

const START_GRACE_MINUTES = 15;
const ROUND_GRACE_MINUTES = 5;
const WELFARE_GRACE_MINUTES = 5;

function isAwaitingStart(shift: MonitoredShift): boolean {
  return shift.actualStart === null && shift.cancelledAt === null && shift.deletedAt === null;
}

/** A completed later round shows that the guard is patrolling, so the earlier one needs no more attention. */
function isRoundOverdue(shift: MonitoredShift, roundIndex: number, now: Instant): boolean {
  const round = getShiftRounds(shift)[roundIndex];
  if (shift.status !== 'active' || round === undefined) return false;
  if (now < addMinutes(round.dueAt, ROUND_GRACE_MINUTES)) return false;
  const remainingRounds = getCheckpointStates(shift, now).slice(roundIndex);
  return !remainingRounds.some((states) => states.every(isScanned));
}

function getStartCause(shift: MonitoredShift, now: Instant): AlertCause | null {
  if (!isAwaitingStart(shift) || now < addMinutes(shift.plannedStart, START_GRACE_MINUTES)) return null;
  return { type: 'shift_start_overdue', since: shift.plannedStart, roundIndex: null };
}

function getRoundCause(shift: MonitoredShift, now: Instant): AlertCause | null {
  const cutoff = addMinutes(now, -ROUND_GRACE_MINUTES);
  const rounds = getShiftRounds(shift);
  const roundIndex = rounds.findLastIndex(({ dueAt }) => dueAt <= cutoff);
  const round = rounds[roundIndex];
  if (round === undefined || !isRoundOverdue(shift, roundIndex, now)) return null;
  return { type: 'round_overdue', since: round.dueAt, roundIndex };
}

function getWelfareCause(shift: MonitoredShift, now: Instant): AlertCause | null {
  const since = shift.lastRecordAt ?? shift.actualStart;
  if (shift.status !== 'active' || shift.welfareCheckMinutes === null || since === null) return null;
  if (now < addMinutes(since, shift.welfareCheckMinutes + WELFARE_GRACE_MINUTES)) return null;
  return { type: 'welfare_check_overdue', since, roundIndex: null };
}

/** A round is identified by its index, because a corrected start moves its `dueAt`. */
function isSameCause(first: AlertCause, second: AlertCause): boolean {
  return first.type === 'round_overdue' ? first.roundIndex === second.roundIndex : first.since === second.since;
}

/** The alerts to raise now. `alerts` are all that the shift has, the resolved ones included. */
export function getNewAlertCauses(
  shift: MonitoredShift,
  alerts: (AlertCause & Pick<Alert, 'status'>)[],
  now: Instant,
): AlertCause[] {
  if (now > shift.plannedEnd) return [];
  const hasAlert = (cause: AlertCause) =>
    alerts.some((alert) => alert.type === cause.type && (alert.status !== 'resolved' || isSameCause(alert, cause)));
  return [getStartCause(shift, now), getRoundCause(shift, now), getWelfareCause(shift, now)]
    .filter((cause) => cause !== null)
    .filter((cause) => !hasAlert(cause));
}

/** Whether an alert resolves itself. */
export function hasCauseEnded(shift: MonitoredShift, cause: AlertCause, now: Instant): boolean {
  switch (cause.type) {
    case 'shift_start_overdue':
      return !isAwaitingStart(shift) || shift.plannedStart !== cause.since;
    case 'round_overdue':
      return !isRoundOverdue(shift, cause.roundIndex ?? 0, now);
    case 'welfare_check_overdue':
      // An automatic end is no record: it says nothing about the guard's condition.
      return shift.lastRecordAt !== null && shift.lastRecordAt > cause.since;
    case 'sos':
      return false;
  }
}

/** When an alert that opens at `openedAt` escalates unless it is acknowledged, or null if its type never does. */
export function getEscalationTime(type: AlertType, openedAt: Instant): Instant | null {
  return type === 'sos' || type === 'welfare_check_overdue' ? addMinutes(openedAt, ESCALATE_AFTER_MINUTES) : null;
}
