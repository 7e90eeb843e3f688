import { getCheckpointStates, getShiftRounds, isScanned, type PatrolShift, type ShiftProgress } from './progress.ts';
import { addMinutes, type Instant } from './time.ts';

interface PlannedReminder {
  type: 'roundStart' | 'roundDue' | 'welfareDue' | 'welfareOverdue';
  at: Instant;
  dueAt: Instant;
  roundNumber?: number;
}

/** iOS keeps 64 pending notifications. The window moves on whenever the app is open. */
const MAX_ROUND_REMINDER_COUNT = 48;
const ROUND_WARNING_MINUTES = 5;
/** Leaves the guard two minutes before the server raises an alert. */
const WELFARE_REPEAT_MINUTES = 3;

function planRoundReminders(shift: PatrolShift & ShiftProgress, now: Instant): PlannedReminder[] {
  const statesByRound = getCheckpointStates(shift, now);
  const reminders: PlannedReminder[] = [];
  for (const [roundIndex, { plannedAt, dueAt }] of getShiftRounds(shift).entries()) {
    const states = statesByRound[roundIndex] ?? [];
    const round = { dueAt, roundNumber: roundIndex + 1 };
    const warningAt = addMinutes(dueAt, -ROUND_WARNING_MINUTES);
    if (!states.some(isScanned)) reminders.push({ type: 'roundStart', at: plannedAt, ...round });
    if (!states.every(isScanned) && warningAt > plannedAt) {
      reminders.push({ type: 'roundDue', at: warningAt, ...round });
    }
  }
  return reminders;
}

function planWelfareReminders(dueAt: Instant | null): PlannedReminder[] {
  if (dueAt === null) return [];
  return [
    { type: 'welfareDue', at: dueAt, dueAt },
    { type: 'welfareOverdue', at: addMinutes(dueAt, WELFARE_REPEAT_MINUTES), dueAt },
  ];
}

/** The future reminders of an active shift. */
export function planReminders(
  shift: PatrolShift & ShiftProgress,
  welfareDueAt: Instant | null,
  now: Instant,
): PlannedReminder[] {
  const isUpcoming = ({ at }: PlannedReminder) => at > now;
  return [
    ...planWelfareReminders(welfareDueAt).filter(isUpcoming),
    ...planRoundReminders(shift, now).filter(isUpcoming).slice(0, MAX_ROUND_REMINDER_COUNT),
  ];
}
