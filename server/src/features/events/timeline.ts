import type { EventDetail, EventTimelineEntry } from '@patrol/domain/schemas/events';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import type { Write } from '../../database/write.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { getAccessibleEvent, publishEventChange } from './queries.ts';
import type { EventRow } from './tables.ts';

type NewEntry = Pick<EventTimelineEntry, 'action' | 'userId'> &
  Partial<Pick<EventTimelineEntry, 'note' | 'lat' | 'lng' | 'at'>>;

/** Also audits the action and publishes the change. */
export async function appendTimelineEntry(write: Write, event: EventRow, entry: NewEntry): Promise<void> {
  await write.transaction
    .insertInto('eventTimelineEntries')
    .values({ orgId: write.orgId, eventId: event.id, at: write.now, ...entry })
    .execute();
  await insertAuditEntry(write, { action: entry.action, entity: 'event', entityId: event.id });
  publishEventChange(write, event);
}

/** Control's notes can be about the guard. */
function removeNotes(timeline: EventTimelineEntry[]): EventTimelineEntry[] {
  return timeline.filter(({ action }) => action !== 'annotate').map((entry) => ({ ...entry, note: null }));
}

export async function getEventDetail(database: Database, caller: Caller, id: string): Promise<EventDetail> {
  const event = await getAccessibleEvent(database, caller, id);
  const timeline = await database
    .selectFrom('eventTimelineEntries as entries')
    .innerJoin('users', (join) => join.on(joinById('users', 'entries.userId')))
    .selectAll('entries')
    .select('users.name as userName')
    .where('entries.orgId', '=', event.orgId)
    .where('entries.eventId', '=', event.id)
    .orderBy('entries.id')
    .execute();
  const { phone: reporterPhone } = await database
    .selectFrom('users')
    .select('phone')
    .where('orgId', '=', event.orgId)
    .where('id', '=', event.reporterId)
    .executeTakeFirstOrThrow();
  return { ...event, reporterPhone, timeline: caller.role === 'guard' ? removeNotes(timeline) : timeline };
}
