import type { EventStatusChange, FieldEvent } from '@patrol/domain/schemas/events';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { getAccessibleEvent, lockAccessibleEvent, updateEvent } from './queries.ts';
import { appendTimelineEntry } from './timeline.ts';

function createAlreadyHandledError({ id, status, handledByName }: FieldEvent): ApiError {
  return new ApiError(
    status === 'closed' ? 'event_already_closed' : 'event_already_acknowledged',
    `event ${id} is already ${status}${handledByName === null ? '' : ` by ${handledByName}`}`,
    { handledByName },
  );
}

/** A status only moves forward. Closing an open event also acknowledges it. */
export async function changeEventStatus(
  write: Write,
  caller: Caller,
  id: string,
  { status, note }: EventStatusChange,
): Promise<void> {
  const event = await lockAccessibleEvent(write, caller, id);
  const isRepeatedRequest = event.status === status && event.handledBy === caller.userId && !note;
  if (isRepeatedRequest) return;
  if (event.status === status || event.status === 'closed') throw createAlreadyHandledError(event);

  await updateEvent(write, id, {
    status,
    handledBy: caller.userId,
    acknowledgedAt: event.acknowledgedAt ?? write.now,
    closedAt: status === 'closed' ? write.now : null,
  });
  const action = status === 'closed' ? 'close' : 'acknowledge';
  await appendTimelineEntry(write, event, { action, userId: caller.userId, note: note || null });
}

export async function addEventNote(write: Write, caller: Caller, id: string, note: string): Promise<void> {
  const event = await getAccessibleEvent(write.transaction, caller, id);
  await appendTimelineEntry(write, event, { action: 'annotate', userId: caller.userId, note });
}
