import { describeAge } from '@patrol/domain/locales/describe';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import { type InboxEntry, InboxEntrySchema } from '@patrol/domain/schemas/messages';
import { useState } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { CountBadge } from '../../ui/CountBadge.tsx';
import { CheckboxFilter } from '../../ui/inputs/Filters.tsx';
import { Row } from '../../ui/Layout.tsx';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { useRecordNavigation } from '../../ui/record-navigation.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Text } from '../../ui/Text.tsx';
import { useNow } from '../../ui/use-now.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { ControlThread } from './ControlThread.tsx';
import { RecipientDialog } from './RecipientDialog.tsx';

function MessagePreview({ entry }: { entry: InboxEntry }) {
  const t = useTranslate();
  const isUnread = entry.unreadCount > 0;
  return (
    <Row>
      <CountBadge count={entry.unreadCount} />
      <Text variant={isUnread ? 'strong' : 'body'} color={isUnread ? 'text' : 'muted'} numberOfLines={1}>
        {entry.isLastFromGuard ? entry.preview : t('messages.controlPreview', { text: entry.preview })}
      </Text>
    </Row>
  );
}

function ThreadList() {
  const t = useTranslate();
  const now = useNow();
  const { formatDay } = useFormatter();
  const { selectedId, openRecord } = useRecordNavigation('/messages');
  const { filters, isFiltered } = useUrlFilters('search', 'unread');
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  const describeShift = (entry: InboxEntry) => `${entry.siteName} · ${formatDay(entry.plannedStart, entry.timezone)}`;
  const describeEntryAge = (entry: InboxEntry) => describeAge(t, getMinutesBetween(entry.lastSentAt, now));

  function startThread(shiftId: string) {
    setIsChoosingRecipient(false);
    openRecord(shiftId);
  }

  const toolbar = (
    <ListToolbar
      filterNames={['unread']}
      addAction={{ label: t('messages.newMessage'), onPress: () => setIsChoosingRecipient(true) }}
    >
      <CheckboxFilter name="unread" label={t('messages.unreadOnly')} />
    </ListToolbar>
  );
  return (
    <>
      <RecordList
        query={usePagedQuery('/message-threads', InboxEntrySchema, filters)}
        columns={[
          { label: t('common.guard'), flex: 2, render: (entry) => entry.guardName },
          { label: t('common.shift'), flex: 2.5, render: describeShift },
          { label: t('messages.lastMessage'), flex: 5, render: (entry) => <MessagePreview entry={entry} /> },
          { label: t('messages.time'), flex: 1.5, render: describeEntryAge },
        ]}
        renderCard={(entry) => (
          <>
            <Row justify="space-between">
              <Text variant="strong">{entry.guardName}</Text>
              <Text variant="caption">{describeEntryAge(entry)}</Text>
            </Row>
            <Text variant="caption">{describeShift(entry)}</Text>
            <MessagePreview entry={entry} />
          </>
        )}
        toolbar={toolbar}
        empty={{ icon: 'message-outline', title: t('messages.emptyInbox'), hint: t('messages.emptyInboxHint') }}
        isFiltered={isFiltered}
        selectedId={selectedId}
        onPressItem={({ id }) => openRecord(id)}
      />
      {isChoosingRecipient && <RecipientDialog onSelect={startThread} onClose={() => setIsChoosingRecipient(false)} />}
    </>
  );
}

export function InboxScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath="/messages"
      listTitle={t('navigation.messages')}
      detailTitle={t('messages.thread')}
      list={<ThreadList />}
      renderDetail={(id) => <ControlThread shiftId={id} />}
    />
  );
}
