import { describeEventCategory } from '@patrol/domain/locales/describe';
import { getInitialEventStatus, isUrgentEvent } from '@patrol/domain/rules/events';
import type { EventContent, PhonedInEvent } from '@patrol/domain/schemas/events';
import { nanoid } from 'nanoid';
import type { Caller } from '../../access/caller.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { enqueuePush, getControlUserIds } from '../push/service.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { assertNotArchived } from '../records/validation.ts';
import { publishEventChange } from './queries.ts';
import type { EventRow } from './tables.ts';

type NewEvent = Omit<EventContent, 'visitorName'> &
  Pick<EventRow, 'id' | 'siteId' | 'reporterId' | 'photoKeys' | 'flags' | 'createdAt'> &
  Partial<Pick<EventRow, 'shiftId' | 'visitorName' | 'lat' | 'lng' | 'accuracyM'>>;

/** Unlike a sequence, the counter rolls back with its transaction, so the numbers have no gaps. */
async function allocateEventNumber({ transaction, orgId }: Write, siteId: string): Promise<number> {
  const { lastNumber } = await transaction
    .insertInto('eventCounters')
    .values({ orgId, siteId, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'siteId'])
        .doUpdateSet((eb) => ({ lastNumber: eb('eventCounters.lastNumber', '+', 1) })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

async function pushUrgentEvent(write: Write, event: NewEvent, siteName: string): Promise<void> {
  await enqueuePush(write, {
    userIds: (await getControlUserIds(write, event.siteId)).filter((userId) => userId !== event.reporterId),
    isUrgent: true,
    data: { eventId: event.id },
    buildText: (t) => ({
      title: t('events.pushTitle', { type: t(`common.eventType.${event.type}`), severity: event.severity }),
      body: `${siteName} – ${event.text || describeEventCategory(t, event.category)}`,
    }),
  });
}

/** Returns false if the id is taken. The caller must then reject the write, which releases the number. */
export async function insertEvent(write: Write, event: NewEvent, siteName: string): Promise<boolean> {
  const isUrgent = isUrgentEvent(event);
  const number = await allocateEventNumber(write, event.siteId);
  const inserted = await write.transaction
    .insertInto('events')
    .values({
      ...event,
      orgId: write.orgId,
      number,
      isUrgent,
      status: getInitialEventStatus(event),
      syncedAt: write.now,
    })
    .onConflict((conflict) => conflict.columns(['orgId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted === undefined) return false;
  await insertAuditEntry(write, { action: 'create', entity: 'event', entityId: event.id });
  publishEventChange(write, event);
  if (isUrgent) await pushUrgentEvent(write, event, siteName);
  return true;
}

/** Returns the event's id. */
export async function createPhonedInEvent(write: Write, caller: Caller, input: PhonedInEvent): Promise<string> {
  const site = await getAccessibleRecord(write.transaction, caller, 'sites', input.siteId);
  assertNotArchived(site, 'siteId');
  const content = { ...input, id: input.id ?? nanoid(), reporterId: caller.userId };
  const event = { ...content, photoKeys: [], flags: [], createdAt: write.now };
  if (await insertEvent(write, event, site.name)) return event.id;

  const identicalEvent = await write.transaction
    .selectFrom('events')
    .select('id')
    .where(matchFilters({ ...content, orgId: write.orgId }))
    .executeTakeFirst();
  throw new ApiError(identicalEvent ? 'already_synced' : 'id_conflict', `event ${event.id} is already stored`);
}
