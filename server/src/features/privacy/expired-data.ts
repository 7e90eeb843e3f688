import { getRetentionCutoff } from '@patrol/domain/rules/retention';
import type { Instant } from '@patrol/domain/rules/time';
import type { RetentionPeriods, RetentionPreview } from '@patrol/domain/schemas/privacy';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';

export type ExpiredData = ReturnType<typeof selectExpiredData>;

/**
 * The queries that both the preview and the job use. Age is counted from a shift's planned end or an event's
 * arrival, never from a device time: a phone whose clock is years behind must not get a new record deleted.
 */
export function selectExpiredData(database: Database, orgId: string, periods: RetentionPeriods, now: Instant) {
  const getCutoff = (months: number | null) => (months === null ? '-infinity' : getRetentionCutoff(now, months));
  const cutoffs = {
    coordinates: getCutoff(periods.coordinateMonths),
    visitorNames: getCutoff(periods.visitorNameMonths),
    events: getCutoff(periods.eventMonths),
  };
  const selectEventsBefore = (cutoff: string) =>
    database.selectFrom('events').select(['id', 'photoKeys']).where('orgId', '=', orgId).where('syncedAt', '<', cutoff);
  const locatedTimelineEntries = database
    .selectFrom('eventTimelineEntries')
    .where(joinById('events', 'eventTimelineEntries.eventId'))
    .where('lat', 'is not', null);
  const locatedMessages = database
    .selectFrom('messages')
    .where(joinById('shifts', 'messages.shiftId'))
    .where('lat', 'is not', null);
  const selectRejectionsBefore = (cutoff: string) =>
    database
      .selectFrom('rejectedOperations')
      .select(['id', 'content'])
      .where('orgId', '=', orgId)
      .where('receivedAt', '<', cutoff);

  return {
    // A located record sets lastPositionAt even if it arrives late, so no pass has to be read.
    // The exception is a message in a shift that is not active.
    locatedShifts: database
      .selectFrom('shifts')
      .select('id')
      .where('orgId', '=', orgId)
      .where('plannedEnd', '<', cutoffs.coordinates)
      .where((eb) => eb('lastPositionAt', 'is not', null).or(eb.exists(locatedMessages))),
    locatedEvents: selectEventsBefore(cutoffs.coordinates).where((eb) =>
      eb('lat', 'is not', null).or(eb.exists(locatedTimelineEntries)),
    ),
    locatedTasks: database
      .selectFrom('tasks')
      .select('id')
      .where('orgId', '=', orgId)
      .where(sql`greatest(created_at, completed_at)`, '<', cutoffs.coordinates)
      .where('lat', 'is not', null),
    // The copies are JSON text. These patterns find a key whose value is not null.
    locatedRejections: selectRejectionsBefore(cutoffs.coordinates).where('content', '~', '[{,]"(lat|lng)":(?!null)'),
    namedRejections: selectRejectionsBefore(cutoffs.visitorNames).where('content', '~', '[{,]"visitorName":(?!null)'),
    rejections: selectRejectionsBefore(cutoffs.events).where((eb) =>
      eb('type', 'in', ['createEvent', 'createMessage']).or('type', 'is', null),
    ),
    namedVisits: selectEventsBefore(cutoffs.visitorNames).where('visitorName', 'is not', null),
    events: selectEventsBefore(cutoffs.events),
    messages: database
      .selectFrom('messages')
      .innerJoin('shifts', (join) => join.on(joinById('shifts', 'messages.shiftId')))
      .select('messages.id')
      .where('messages.orgId', '=', orgId)
      .where('plannedEnd', '<', cutoffs.events),
  };
}

function countRows(query: Expression<unknown>) {
  return sql<number>`(select count(*) from ${query} as counted_rows)`;
}

export function previewRetention(
  database: Database,
  orgId: string,
  periods: RetentionPeriods,
  now: Instant,
): Promise<RetentionPreview> {
  const { locatedShifts, namedVisits, events, messages } = selectExpiredData(database, orgId, periods, now);
  const photoOwners = events.union(namedVisits.where('type', '=', 'visit'));
  return database
    .selectNoFrom([
      countRows(locatedShifts).as('shiftCount'),
      countRows(namedVisits).as('visitCount'),
      countRows(events).as('eventCount'),
      countRows(sql`(select unnest(photo_keys) from ${photoOwners} as owners)`).as('photoCount'),
      countRows(messages).as('messageCount'),
    ])
    .executeTakeFirstOrThrow();
}
