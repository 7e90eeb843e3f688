import { MessageSchema, type MessageThread, MessageThreadSchema } from '@patrol/domain/schemas/messages';
import { readNoContent } from '../../api/http-client.ts';
import { hasStatus } from '../../app-error.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi, useApiQuery, usePagedQuery } from '../../queries/use-queries.ts';
import { IconButton } from '../../ui/Button.tsx';
import { useOpenPage } from '../../ui/forms/use-open-page.ts';
import { QueryView } from '../../ui/States.tsx';
import { usePhoneCall } from '../../ui/use-phone-call.ts';
import { Chat } from './Chat.tsx';
import type { OutgoingMessage } from './Composer.tsx';
import { ThreadHeader } from './ThreadHeader.tsx';

function ControlThreadHeader({ thread }: { thread: MessageThread }) {
  const t = useTranslate();
  const callPhone = usePhoneCall();
  const openPage = useOpenPage();
  const { guardPhone } = thread;
  const openShift = () => openPage(`/shifts/${thread.id}`);
  return (
    <ThreadHeader title={[thread.guardName, thread.siteName].filter(Boolean).join(' · ')} shift={thread}>
      {guardPhone !== null && (
        <IconButton
          icon="phone-outline"
          color="info"
          label={t('messages.call')}
          onPress={() => callPhone(guardPhone)}
        />
      )}
      <IconButton icon="shield-outline" color="info" label={t('handling.openShift')} onPress={openShift} />
    </ThreadHeader>
  );
}

export function ControlThread({ shiftId }: { shiftId: string }) {
  const api = useApi();
  const threadQuery = useApiQuery(`/message-threads/${shiftId}`, MessageThreadSchema);
  const messagesQuery = usePagedQuery('/messages', MessageSchema, { shiftId });

  async function sendMessage(message: OutgoingMessage): Promise<void> {
    try {
      await api.post('/messages', MessageSchema, { ...message, shiftId });
    } catch (error) {
      // 409 means that an earlier attempt was stored and only its response was lost.
      if (!hasStatus(error, 409)) throw error;
      await messagesQuery.refetch();
    }
  }

  function markRead(messageIds: string[]): Promise<unknown> {
    return api.sendRequest({ method: 'POST', path: '/messages/read', body: { messageIds } }, readNoContent);
  }

  return (
    <QueryView query={threadQuery}>
      {(thread) => (
        <QueryView query={messagesQuery}>
          {(messages) => (
            <Chat
              shift={thread}
              messages={messages}
              header={<ControlThreadHeader thread={thread} />}
              onSend={sendMessage}
              onRead={markRead}
              onLoadOlder={messagesQuery.hasMore ? messagesQuery.loadMore : undefined}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
