import type { FieldEvent } from '@patrol/domain/schemas/events';
import { type Expression, sql, type SqlBool } from 'kysely';
import { assertModuleEnabled, type Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import type { Write } from '../../database/write.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { EventRow } from './tables.ts';

export function selectAccessibleEvents(database: Database, caller: Caller) {
  return database
    .selectFrom('events')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'events.siteId')))
    .innerJoin('users as reporters', (join) => join.on(joinById('reporters', 'events.reporterId')))
    .leftJoin('users as handlers', (join) => join.on(joinById('handlers', 'events.handledBy')))
    .selectAll('events')
    .select(['sites.name as siteName', 'sites.timezone'])
    .select(['reporters.name as reporterName', 'handlers.name as handledByName'])
    .where(matchScope(caller, 'events'));
}

/** Leaves out visits while their module is disabled. An urgent one stays, because control has to acknowledge it. */
export function matchEnabledEventTypes({ modules }: Caller): Expression<SqlBool> {
  return modules.includes('visitors') ? sql.lit(true) : sql`(events.type <> 'visit' or events.is_urgent)`;
}

export async function getAccessibleEvent(database: Database, caller: Caller, id: string): Promise<FieldEvent> {
  const event = await selectAccessibleEvents(database, caller).where('events.id', '=', id).executeTakeFirst();
  if (event === undefined) throw createNotFoundError('event', id);
  if (event.type === 'visit' && !event.isUrgent) assertModuleEnabled(caller, 'visitors');
  return event;
}

/** Reads an event and keeps others from changing it until the transaction ends. */
export async function lockAccessibleEvent(write: Write, caller: Caller, id: string): Promise<FieldEvent> {
  await write.transaction
    .selectFrom('events')
    .select('id')
    .where(matchScope(caller, 'events'))
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  return getAccessibleEvent(write.transaction, caller, id);
}

export async function updateEvent({ transaction, orgId }: Write, id: string, values: Partial<EventRow>): Promise<void> {
  await transaction.updateTable('events').set(values).where('orgId', '=', orgId).where('id', '=', id).execute();
}

export function publishEventChange(write: Write, event: Pick<EventRow, 'id' | 'siteId' | 'reporterId'>): void {
  write.publishChange({ topic: 'events', id: event.id, siteId: event.siteId, guardId: event.reporterId });
}
