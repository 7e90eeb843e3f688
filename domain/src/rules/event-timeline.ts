import type { EventDetail, EventTimelineEntry } from '../schemas/events.ts';
import { getMinutesBetween, type Instant } from './time.ts';

interface TimelineStep {
  action: 'report' | 'checkIn' | 'receive' | 'escalate' | EventTimelineEntry['action'];
  at: Instant;
  userName?: string;
  note?: string | null;
}

/** The stored entries of an event with the steps that its own fields imply, in time order. */
export function getTimelineSteps(event: EventDetail): TimelineStep[] {
  const { type, reporterName, createdAt, syncedAt, escalatedAt, timeline } = event;
  const laterSteps: TimelineStep[] = [];
  if (Math.abs(getMinutesBetween(createdAt, syncedAt)) >= 1) laterSteps.push({ action: 'receive', at: syncedAt });
  if (escalatedAt !== null) laterSteps.push({ action: 'escalate', at: escalatedAt });
  laterSteps.push(...timeline);
  laterSteps.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  // The report stays first even if the phone's clock was ahead.
  return [{ action: type === 'visit' ? 'checkIn' : 'report', at: createdAt, userName: reporterName }, ...laterSteps];
}
