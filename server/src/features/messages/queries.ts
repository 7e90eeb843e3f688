import type { Page, ShiftRecordListQuery } from '@patrol/domain/schemas/lists';
import type { Message } from '@patrol/domain/schemas/messages';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { fetchPage } from '../../database/pagination.ts';
import { createNotFoundError } from '../../http/api-error.ts';

/** Includes the messages of deleted shifts, because a phone may have queued one before the deletion. */
export function selectAccessibleMessages(database: Database, caller: Caller) {
  return database.selectFrom('messages').where(matchScope(caller, 'messages'));
}

export function selectMessagesWithSender(database: Database, caller: Caller) {
  return selectAccessibleMessages(database, caller)
    .innerJoin('users', (join) => join.on(joinById('users', 'messages.senderId')))
    .selectAll('messages')
    .select('users.name as senderName');
}

export function listMessages(database: Database, caller: Caller, query: ShiftRecordListQuery): Promise<Page<Message>> {
  const { siteId, shiftId } = query;
  const messages = selectMessagesWithSender(database, caller).where(matchFilters({ siteId, shiftId }));
  return fetchPage(messages, query, { table: 'messages', field: 'sequenceNumber', direction: 'desc' });
}

export async function getAccessibleMessage(database: Database, caller: Caller, id: string): Promise<Message> {
  const message = await selectMessagesWithSender(database, caller).where('messages.id', '=', id).executeTakeFirst();
  if (message === undefined) throw createNotFoundError('message', id);
  return message;
}
