import { getEventFlags } from '@patrol/domain/rules/events';
import { parseMediaKey } from '@patrol/domain/rules/media-keys';
import { getEarlier, getLater } from '@patrol/domain/rules/time';
import type { Operation } from '@patrol/domain/schemas/sync';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { assertShiftStarted, lockAccessibleShift, recordShiftActivity } from '../shifts/state.ts';
import type { OperationSource } from '../sync/operation.ts';
import { insertEvent } from './creation.ts';
import { updateEvent } from './queries.ts';
import { appendTimelineEntry } from './timeline.ts';

function assertOwnPhotoKeys(orgId: string, eventId: string, photoKeys: string[]): void {
  for (const [index, key] of photoKeys.entries()) {
    const owner = parseMediaKey(key);
    const isOwnKey = owner?.type === 'event' && owner.orgId === orgId && owner.id === eventId;
    if (!isOwnKey || photoKeys.indexOf(key) < index) throw createFieldError(`photoKeys.${index}`, 'invalid_media_key');
  }
}

/** Every guard on duty at the site caches its active visits. */
async function publishVisitChange(write: Write, siteId: string, eventId: string): Promise<void> {
  const shifts = await write.transaction
    .selectFrom('shifts')
    .select('guardId')
    .where('orgId', '=', write.orgId)
    .where('siteId', '=', siteId)
    .where('status', '=', 'active')
    .execute();
  for (const { guardId } of shifts) write.publishChange({ topic: 'events', id: eventId, siteId, guardId });
}

/** The shift need not have started: a report must reach control even if its Start was rejected. */
async function createEvent(write: Write, source: OperationSource, operation: Operation<'createEvent'>): Promise<void> {
  const { id, payload } = operation;
  const { mocked, ...values } = payload;
  const shift = await lockAccessibleShift(write, source.caller, payload.shiftId);
  assertOwnPhotoKeys(write.orgId, id, payload.photoKeys);
  const flags = getEventFlags(payload, source);
  const event = { ...values, id, flags, siteId: shift.siteId, reporterId: source.caller.userId };
  const isInserted = await insertEvent(write, event, shift.siteName);
  if (!isInserted) throw new ApiError('id_conflict', `id ${id} belongs to an event that was phoned in`);
  await recordShiftActivity(write, shift, { ...payload, occurredAt: payload.createdAt });
  if (payload.type === 'visit') await publishVisitChange(write, shift.siteId, id);
}

async function checkOutVisit(
  write: Write,
  source: OperationSource,
  operation: Operation<'checkOutVisit'>,
): Promise<void> {
  const { shiftId, eventId, occurredAt, lat, lng } = operation.payload;
  const shift = await lockAccessibleShift(write, source.caller, shiftId);
  assertShiftStarted(shift);
  // The shift's site is the scope, because another guard may have checked the visitor in.
  const visit = await write.transaction
    .selectFrom('events')
    .selectAll()
    .where('orgId', '=', write.orgId)
    .where('id', '=', eventId)
    .where('siteId', '=', shift.siteId)
    .where('type', '=', 'visit')
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (visit === undefined) throw createNotFoundError('visit', eventId);

  // The clocks of two phones can disagree, and a visit must not end before it began.
  const at = getLater(occurredAt, visit.createdAt);
  await updateEvent(write, eventId, { checkedOutAt: getEarlier(at, visit.checkedOutAt) });
  await appendTimelineEntry(write, visit, { action: 'checkOut', userId: source.caller.userId, at, lat, lng });
  await recordShiftActivity(write, shift, operation.payload);
  await publishVisitChange(write, shift.siteId, eventId);
}

export const EVENT_OPERATION_HANDLERS = { createEvent, checkOutVisit };
