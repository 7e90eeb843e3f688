import type { ChatMessage } from '@patrol/domain/schemas/messages';
import { type OutboxEntry, outboxTable } from '../../sync/outbox.ts';
import { useProfile } from '../auth/use-session.ts';
import { useCacheSection, useLocalRows, useOperations } from '../outbox/use-guard-client.ts';
import type { DisplayedMessage } from './MessageBubble.tsx';

const OUTBOX_STATES: Record<OutboxEntry['state'], DisplayedMessage['outboxState']> = {
  awaitingLocation: 'unsent',
  pending: 'unsent',
  rejected: 'rejected',
  acknowledged: undefined,
};

export function isUnreadByGuard({ isFromGuard, readAt }: ChatMessage): boolean {
  return !isFromGuard && readAt === null;
}

/** The messages of all the guard's threads, oldest first: the cached ones, then those in the outbox. */
export function useLocalMessages(): DisplayedMessage[] {
  const senderName = useProfile().user.name;
  const receipts = useOperations('readMessages').map(({ payload }) => payload);
  const cachedMessages = useCacheSection('messages').map((message) => ({
    ...message,
    readAt: message.readAt ?? receipts.find(({ messageIds }) => messageIds.includes(message.id))?.readAt ?? null,
  }));
  // useOperations would leave out a rejected message, which has to stay in its thread.
  const entries = useLocalRows(outboxTable).filter((entry) => entry.type === 'createMessage');
  const outboxMessages = entries
    .filter((entry) => !cachedMessages.some(({ id }) => id === entry.id))
    .map(({ id, payload, state }) => ({
      ...payload,
      id,
      senderName,
      isFromGuard: true,
      readAt: null,
      outboxState: OUTBOX_STATES[state],
    }));
  return [...cachedMessages, ...outboxMessages];
}
