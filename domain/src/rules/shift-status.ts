import type { Shift, ShiftFlag, StartShiftPayload } from '../schemas/shifts.ts';
import { addMinutes, getLater, type Instant } from './time.ts';

export const EARLY_START_MINUTES = 30;
export const MISSED_AFTER_MINUTES = 60;
export const AUTO_END_AFTER_MINUTES = 120;

type StartTiming = 'tooEarly' | 'allowed' | 'needsReason' | 'tooLate';

type ShiftStatusChange = Pick<Shift, 'status' | 'flags'> &
  Partial<Pick<Shift, 'actualStart' | 'actualEnd' | 'cancelledAt'>>;

type Start = Pick<StartShiftPayload, 'occurredAt' | 'shiftVersion'>;

export function isStartOverdue({ plannedStart }: Pick<Shift, 'plannedStart'>, time: Instant): boolean {
  return time > addMinutes(plannedStart, MISSED_AFTER_MINUTES);
}

export function getStartTiming(shift: Pick<Shift, 'plannedStart' | 'plannedEnd'>, occurredAt: Instant): StartTiming {
  if (occurredAt < addMinutes(shift.plannedStart, -EARLY_START_MINUTES)) return 'tooEarly';
  if (occurredAt > shift.plannedEnd) return 'tooLate';
  return isStartOverdue(shift, occurredAt) ? 'needsReason' : 'allowed';
}

/** Whether the shift was cancelled or edited after the phone cached it. */
export function hasScheduleChanged(shift: Shift, { shiftVersion = shift.version }: Start): boolean {
  return shift.cancelledAt !== null || shiftVersion < shift.version;
}

/** An automatic end is an estimate, so a record that waited offline can show that the guard worked beyond it. */
export function isOnDuty(shift: Pick<Shift, 'status' | 'flags' | 'plannedEnd'>, occurredAt: Instant): boolean {
  if (shift.status === 'active') return true;
  return shift.flags.includes('auto_ended') && occurredAt <= addMinutes(shift.plannedEnd, AUTO_END_AFTER_MINUTES);
}

export function setShiftFlag(flags: ShiftFlag[], flag: ShiftFlag, isSet: boolean): ShiftFlag[] {
  const otherFlags = flags.filter((otherFlag) => otherFlag !== flag);
  return isSet ? [...otherFlags, flag] : otherFlags;
}

export function setLateStartFlag(
  flags: ShiftFlag[],
  shift: Pick<Shift, 'plannedStart'>,
  actualStart: Instant,
): ShiftFlag[] {
  return setShiftFlag(flags, 'late_start', isStartOverdue(shift, actualStart));
}

/** Returns null if the Start changes nothing: a correction and an earlier Start both take precedence. */
export function getStartChange(shift: Shift, start: Start): ShiftStatusChange | null {
  if (shift.isStartCorrected || (shift.actualStart !== null && shift.actualStart <= start.occurredAt)) return null;
  let flags = setShiftFlag(shift.flags, 'late_start', getStartTiming(shift, start.occurredAt) === 'needsReason');
  if (shift.actualStart === null && hasScheduleChanged(shift, start)) {
    flags = setShiftFlag(flags, 'schedule_changed', true);
  }
  const status = shift.actualEnd === null ? 'active' : 'ended';
  return { status, actualStart: start.occurredAt, cancelledAt: null, flags };
}

/** Returns null if the End changes nothing: a correction and a later End both take precedence. */
export function getEndChange(shift: Shift, occurredAt: Instant): ShiftStatusChange | null {
  const hasLaterEnd = shift.actualEnd !== null && shift.actualEnd >= occurredAt && !shift.flags.includes('auto_ended');
  if (shift.actualStart === null || shift.isEndCorrected || hasLaterEnd) return null;
  return {
    status: 'ended',
    // A clock that was set back must not produce negative hours.
    actualEnd: getLater(occurredAt, shift.actualStart),
    flags: setShiftFlag(shift.flags, 'auto_ended', false),
  };
}
