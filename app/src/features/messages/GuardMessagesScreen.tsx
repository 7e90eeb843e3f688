import type { Instant } from '@patrol/domain/rules/time';
import type { ChatMessage, ThreadShift } from '@patrol/domain/schemas/messages';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { OptionDialog } from '../../ui/inputs/OptionDialog.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { useScreenTitle } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { useCacheSection, useGuardClient } from '../outbox/use-guard-client.ts';
import { useLocalShifts } from '../patrol/use-local-shifts.ts';
import { Chat } from './Chat.tsx';
import { isUnreadByGuard, useLocalMessages } from './use-local-messages.ts';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';

/** The running shift, or else the next one, or else the last one. */
function getDefaultShift(shifts: Shift[], now: Instant): Shift | undefined {
  return (
    shifts.find(({ status }) => status === 'active') ??
    shifts.find(({ status, plannedEnd }) => status !== 'ended' && plannedEnd > now) ??
    shifts.at(-1)
  );
}

interface ThreadHeaderProps {
  shift: ThreadShift;
  threadShifts: ThreadShift[];
  /** The unread messages of the other threads. */
  otherMessages: ChatMessage[];
}

function ThreadHeader({ shift, threadShifts, otherMessages }: ThreadHeaderProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [otherMessage] = otherMessages;

  function openThread(shiftId: string) {
    setIsPickerOpen(false);
    router.setParams({ shiftId });
  }

  return (
    <>
      <Row>
        <Column fill gap="none">
          <Text variant="strong">{shift.siteName}</Text>
          <Text variant="caption">{formatShiftDayAndTimes(formatter, shift)}</Text>
        </Column>
        {threadShifts.length > 1 && (
          <IconButton
            icon="swap-horizontal"
            color="info"
            label={t('messages.chooseShift')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Row>
      {otherMessage && (
        <Button
          icon="message-badge-outline"
          label={t('messages.unreadInShift', { count: otherMessages.length })}
          onPress={() => openThread(otherMessage.shiftId)}
        />
      )}
      {isPickerOpen && (
        <OptionDialog
          role="radio"
          title={t('messages.chooseShift')}
          options={threadShifts.map((option) => ({
            value: option.id,
            label: option.siteName,
            description: formatShiftDayAndTimes(formatter, option),
          }))}
          selectedValues={[shift.id]}
          onSelect={openThread}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function GuardThread({ shift, threadShifts }: Omit<ThreadHeaderProps, 'otherMessages'>) {
  const { clock } = useAdapters();
  const client = useGuardClient();
  const messages = useLocalMessages();
  const otherMessages = messages.filter((message) => message.shiftId !== shift.id && isUnreadByGuard(message));
  useLocationWatch();
  return (
    <Chat
      shift={shift}
      messages={messages.filter(({ shiftId }) => shiftId === shift.id).reverse()}
      header={<ThreadHeader shift={shift} threadShifts={threadShifts} otherMessages={otherMessages} />}
      onSend={({ id, ...content }) =>
        client.enqueueFieldAction('createMessage', { ...content, shiftId: shift.id }, { id })
      }
      onRead={(messageIds) => client.enqueueOperation('readMessages', { messageIds, readAt: clock.getNow() })}
    />
  );
}

export function GuardMessagesScreen() {
  const t = useTranslate();
  const { clock } = useAdapters();
  const { shiftId } = useLocalSearchParams<{ shiftId?: string }>();
  const shifts = useLocalShifts();
  const threadShifts = [...shifts, ...useCacheSection('otherThreadShifts')];
  const shift =
    threadShifts.find(({ id }) => id === shiftId) ?? getDefaultShift(shifts, clock.getNow()) ?? threadShifts[0];
  useScreenTitle(t('navigation.messages'));

  if (shift === undefined) {
    return <EmptyState icon="message-outline" title={t('messages.noShift')} hint={t('messages.noShiftHint')} />;
  }
  return <GuardThread shift={shift} threadShifts={threadShifts} />;
}
