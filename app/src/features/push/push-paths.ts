import { PushDataSchema } from '@patrol/domain/schemas/push';
import type { Role } from '@patrol/domain/schemas/users';
import * as v from 'valibot';

/** The URL that a tap on a push opens, or null if the push names no record. */
export function getPushPath(data: unknown, role: Role): string | null {
  if (role === 'client' || !v.is(PushDataSchema, data)) return null;
  const { alertId, eventId, taskId, threadId, shiftId } = data;
  if (role === 'guard') {
    if (taskId) return `/guard/tasks/${taskId}`;
    return threadId ? `/guard/messages?shiftId=${threadId}` : '/guard';
  }
  if (alertId) return `/alerts/${alertId}`;
  if (eventId) return `/events/${eventId}`;
  if (taskId) return `/tasks/${taskId}`;
  if (threadId) return `/messages/${threadId}`;
  return shiftId ? `/shifts/${shiftId}` : null;
}
