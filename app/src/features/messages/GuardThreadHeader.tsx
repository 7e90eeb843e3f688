import type { ThreadShift } from '@patrol/domain/schemas/messages';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { OptionDialog } from '../../ui/inputs/OptionDialog.tsx';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';
import { ThreadHeader } from './ThreadHeader.tsx';
import { isUnreadByGuard, useLocalMessages } from './use-local-messages.ts';

/** Names the open thread, and leads to the threads of the guard's other shifts. */
export function GuardThreadHeader({ shift, threadShifts }: { shift: ThreadShift; threadShifts: ThreadShift[] }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const otherUnreadMessages = useLocalMessages().filter(
    (message) => message.shiftId !== shift.id && isUnreadByGuard(message),
  );
  const [firstUnreadMessage] = otherUnreadMessages;

  function openThread(shiftId: string) {
    setIsPickerOpen(false);
    router.setParams({ shiftId });
  }

  return (
    <>
      <ThreadHeader title={shift.siteName} shift={shift}>
        {threadShifts.length > 1 && (
          <IconButton
            icon="swap-horizontal"
            color="info"
            label={t('messages.chooseShift')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ThreadHeader>
      {firstUnreadMessage && (
        <Button
          icon="message-badge-outline"
          label={t('messages.unreadInShift', { count: otherUnreadMessages.length })}
          onPress={() => openThread(firstUnreadMessage.shiftId)}
        />
      )}
      {isPickerOpen && (
        <OptionDialog
          role="radio"
          title={t('messages.chooseShift')}
          options={threadShifts.map((option) => ({
            value: option.id,
            label: formatShiftDayAndTimes(formatter, option),
            description: option.siteName,
          }))}
          selectedValues={[shift.id]}
          onSelect={openThread}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
