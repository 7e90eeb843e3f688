import type { Page } from '@patrol/domain/schemas/lists';
import type { InboxEntry, InboxQuery, MessageThread } from '@patrol/domain/schemas/messages';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectAccessibleMessages } from './queries.ts';

export const THREAD_SHIFT_COLUMNS = ['shiftDetails.id', 'siteName', 'timezone', 'plannedStart', 'plannedEnd'] as const;

const THREAD_COLUMNS = [...THREAD_SHIFT_COLUMNS, 'guardName', 'guardPhone'] as const;
const SEARCHED_REFERENCES = { 'messages.siteId': 'sites', 'messages.guardId': 'users' } as const;
const PREVIEW_LENGTH = 200;

export function selectMessagesWithShift(database: Database, caller: Caller) {
  return selectAccessibleMessages(database, caller).innerJoin('shiftDetails', (join) =>
    join.on(joinById('shiftDetails', 'messages.shiftId')),
  );
}

/** The threads that have messages, with the most recent arrival first. */
export async function listInboxEntries(
  database: Database,
  caller: Caller,
  query: InboxQuery,
): Promise<Page<InboxEntry>> {
  const threadMessages = database
    .selectFrom('messages as other')
    .where(sql<boolean>`(other.org_id, other.shift_id) = (messages.org_id, messages.shift_id)`);
  const laterMessages = threadMessages.where('other.sequenceNumber', '>', sql.ref<number>('messages.sequenceNumber'));
  const unreadMessages = threadMessages.where('other.isFromGuard', '=', true).where('other.readAt', 'is', null);
  const unreadCount = unreadMessages.select(({ fn }) => fn.countAll<number>().as('count'));

  let entries = selectMessagesWithShift(database, caller)
    .select([...THREAD_COLUMNS, 'sequenceNumber', 'sentAt as lastSentAt', 'isFromGuard as isLastFromGuard'])
    .select(sql<string>`left(body, ${PREVIEW_LENGTH})`.as('preview'))
    .select(unreadCount.$asScalar().$notNull().as('unreadCount'))
    .where(({ not, exists }) => not(exists(laterMessages)))
    .where(matchFilters({ 'messages.siteId': query.siteId }))
    .where(await matchReferredName(database, caller.orgId, query.search, SEARCHED_REFERENCES));
  if (query.unread) entries = entries.where(({ exists }) => exists(unreadMessages));
  const page = database.selectFrom(entries.as('entries')).selectAll();
  return fetchPage(page, query, { table: 'entries', field: 'sequenceNumber', direction: 'desc' });
}

export async function getAccessibleThread(database: Database, caller: Caller, id: string): Promise<MessageThread> {
  const thread = await database
    .selectFrom('shiftDetails')
    .select(THREAD_COLUMNS)
    .where(matchScope(caller, 'shiftDetails'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (thread === undefined) throw createNotFoundError('shift', id);
  return thread;
}

export function countUnreadMessages(database: Database, caller: Caller): Promise<{ unreadCount: number }> {
  return selectAccessibleMessages(database, caller)
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('isFromGuard', '=', true)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}
