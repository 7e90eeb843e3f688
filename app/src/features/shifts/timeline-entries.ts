import type { Formatter } from '@patrol/domain/locales/format';
import type { Translate } from '@patrol/domain/locales/translate';
import { getCheckpointStates, isScanned } from '@patrol/domain/rules/progress';
import type { Instant } from '@patrol/domain/rules/time';
import type { Pass } from '@patrol/domain/schemas/passes';
import type { ShiftActivity } from '@patrol/domain/schemas/shift-activity';
import type { CheckpointState, ShiftDetail } from '@patrol/domain/schemas/shifts';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';
import { ALERT_TYPE_APPEARANCES } from '../alerts/appearances.ts';
import { EVENT_TYPE_ICONS } from '../events/appearances.ts';
import { describeEvent } from '../events/describe-event.ts';

export interface TimelineEntry extends StatusAppearance {
  id: string;
  occurredAt: Instant;
  title: string;
  detail?: string | null;
  /** The portal page of the record. */
  path?: string;
}

export interface TimelineRecords {
  shift: ShiftDetail;
  activity: ShiftActivity;
  passes: Pass[];
}

function summariseRound(
  t: Translate,
  roundIndex: number | null,
  statesByRound: CheckpointState[][],
): Pick<TimelineEntry, 'title' | 'tone'> {
  if (roundIndex === null) return { title: t('patrol.passFlag.outside_shift'), tone: 'warning' };
  const states = statesByRound[roundIndex] ?? [];
  const counts = { scannedCount: states.filter(isScanned).length, checkpointCount: states.length };
  return {
    title: t('shifts.timeline.round', { number: roundIndex + 1, ...counts }),
    tone: states.includes('late') || states.includes('missed') ? 'warning' : 'success',
  };
}

/** The passes of one round form one entry, which keeps a night with 60 passes readable. */
function buildRoundEntries(
  t: Translate,
  { formatTime }: Formatter,
  { shift, passes }: TimelineRecords,
  now: Instant,
): TimelineEntry[] {
  const statesByRound = getCheckpointStates(shift, now);
  const roundIndexes = new Set(passes.map(({ roundIndex }) => roundIndex));

  function describePass({ checkpointName, scannedAt, state }: Pass): string {
    const text = `${checkpointName} ${formatTime(scannedAt, shift.timezone)}`;
    return state === 'late' ? `${text} (${t('patrol.checkpointState.late')})` : text;
  }

  return [...roundIndexes].flatMap<TimelineEntry>((roundIndex) => {
    const roundPasses = passes.filter((pass) => pass.roundIndex === roundIndex);
    const [firstPass] = roundPasses;
    if (firstPass === undefined) return [];
    return {
      id: firstPass.id,
      occurredAt: firstPass.scannedAt,
      icon: 'map-marker-check-outline',
      ...summariseRound(t, roundIndex, statesByRound),
      detail: roundPasses.map(describePass).join(', '),
    };
  });
}

function buildActivityEntries(t: Translate, { shift, activity }: TimelineRecords): TimelineEntry[] {
  return [
    ...activity.events.map<TimelineEntry>((event) => ({
      id: event.id,
      occurredAt: event.occurredAt,
      icon: EVENT_TYPE_ICONS[event.type],
      tone: event.isUrgent ? 'danger' : 'muted',
      title: describeEvent(t, event),
      detail: event.text,
      path: `/events/${event.id}`,
    })),
    ...activity.taskResults.map<TimelineEntry>(({ id, occurredAt, title, status, note }) => ({
      id,
      occurredAt,
      icon: status === 'done' ? 'clipboard-check-outline' : 'clipboard-remove-outline',
      tone: status === 'done' ? 'success' : 'warning',
      title: t(status === 'done' ? 'shifts.timeline.taskDone' : 'shifts.timeline.taskDeclined', { title }),
      detail: note,
      path: `/tasks/${id}`,
    })),
    ...activity.messages.map<TimelineEntry>(({ id, occurredAt, senderName, body }) => ({
      id,
      occurredAt,
      icon: 'message-outline',
      tone: 'muted',
      title: t('shifts.timeline.message', { name: senderName }),
      detail: body,
      path: `/messages/${shift.id}`,
    })),
    ...activity.alerts.map<TimelineEntry>(({ id, occurredAt, type, status }) => ({
      id,
      occurredAt,
      ...ALERT_TYPE_APPEARANCES[type],
      title: t(`safety.type.${type}`),
      detail: t(`safety.status.${status}`),
      path: `/alerts/${id}`,
    })),
    ...activity.welfareChecks.map<TimelineEntry>((welfareCheck) => ({
      ...welfareCheck,
      icon: 'thumb-up-outline',
      tone: 'success',
      title: t('shifts.timeline.welfareCheck'),
    })),
  ];
}

/** Everything that happened in a shift, in time order. */
export function buildTimelineEntries(
  t: Translate,
  formatter: Formatter,
  records: TimelineRecords,
  now: Instant,
): TimelineEntry[] {
  const { shift } = records;
  const entries = [...buildRoundEntries(t, formatter, records, now), ...buildActivityEntries(t, records)];
  if (shift.actualStart !== null) {
    const title = t('shifts.timeline.started');
    entries.unshift({ id: 'start', occurredAt: shift.actualStart, icon: 'play-circle-outline', tone: 'info', title });
  }
  if (shift.actualEnd !== null) {
    entries.push({
      id: 'end',
      occurredAt: shift.actualEnd,
      icon: 'stop-circle-outline',
      tone: 'info',
      title: t('shifts.timeline.ended'),
      detail: shift.handoverNote && t('shifts.timeline.handoverNote', { note: shift.handoverNote }),
    });
  }
  return entries.sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt));
}
