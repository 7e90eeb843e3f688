import type { Page } from '@patrol/domain/schemas/lists';
import type { InboxEntry, InboxQuery, MessageThread } from '@patrol/domain/schemas/messages';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchFilters } from '../../database/lists.ts';
import { matchReferredName } from '../../database/name-search.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { selectAccessibleMessages } from './queries.ts';

export const THREAD_SHIFT_COLUMNS = ['shiftDetails.id', 'siteName', 'timezone', 'plannedStart', 'plannedEnd'] as const;

const THREAD_COLUMNS = [...THREAD_SHIFT_COLUMNS, 'guardName', 'guardPhone'] as const;
const PREVIEW_LENGTH = 200;

const SAME_THREAD = sql`messages as other where (other.org_id, other.shift_id) = (messages.org_id, messages.shift_id)`;
const IS_LATEST = sql<boolean>`not exists (select from ${SAME_THREAD} and other.sequence_number > messages.sequence_number)`;
const UNREAD_IN_THREAD = sql`${SAME_THREAD} and other.is_from_guard and other.read_at is null`;

/** The threads that have messages, with the most recent arrival first. */
export async function listInboxEntries(
  database: Database,
  caller: Caller,
  query: InboxQuery,
): Promise<Page<InboxEntry>> {
  let entries = selectAccessibleMessages(database, caller)
    .select([...THREAD_COLUMNS, 'sequenceNumber', 'sentAt as lastSentAt', 'isFromGuard as isLastFromGuard'])
    .select(sql<string>`left(body, ${PREVIEW_LENGTH})`.as('preview'))
    .select(sql<number>`(select count(*) from ${UNREAD_IN_THREAD})`.as('unreadCount'))
    .where(IS_LATEST)
    .where(matchFilters({ siteId: query.siteId }))
    .where(await matchReferredName(database, caller.orgId, query.search, { siteId: 'sites', guardId: 'users' }));
  if (query.unread) entries = entries.where(sql<boolean>`exists (select from ${UNREAD_IN_THREAD})`);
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
