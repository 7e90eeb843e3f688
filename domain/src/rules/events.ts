import type { EventContent, EventFlag, EventPayload, EventStatus } from '../schemas/events.ts';
import { hasCoordinates } from './distance.ts';
import { hasClockSkew, type SyncTimes } from './pass-flags.ts';

type Classification = Pick<EventContent, 'type' | 'category' | 'severity'>;

export function isUrgentEvent({ type, category, severity }: Classification): boolean {
  return type === 'alarm' || category === 'alarm' || (type === 'incident' && severity === 3);
}

/** An ordinary visit needs nothing from control, so it never appears among the open events. */
export function getInitialEventStatus(event: Classification): EventStatus {
  return event.type === 'visit' && !isUrgentEvent(event) ? 'closed' : 'open';
}

export function getEventFlags(event: EventPayload, syncTimes: SyncTimes): EventFlag[] {
  const flags: EventFlag[] = [];
  if (event.photoKeys.length > 0) flags.push('photo_pending');
  if (!hasCoordinates(event)) flags.push('no_location');
  if (event.mocked) flags.push('mock_location');
  if (hasClockSkew(event.createdAt, syncTimes)) flags.push('clock_skew');
  return flags;
}
