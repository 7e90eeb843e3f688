import type { Instant } from '@patrol/domain/rules/time';
import type { ThreadShift } from '@patrol/domain/schemas/messages';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { useLocalSearchParams } from 'expo-router';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ScreenBody, useScreenTitle } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { useLastDefined } from '../../use-last-defined.ts';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { useCacheSection, useGuardClient } from '../outbox/use-guard-client.ts';
import { useLocalShifts } from '../patrol/use-local-shifts.ts';
import { Chat } from './Chat.tsx';
import { GuardThreadHeader } from './GuardThreadHeader.tsx';
import { useLocalMessages } from './use-local-messages.ts';

/** The running shift, or else the next one, or else the last one. */
function getDefaultShift(shifts: Shift[], now: Instant): Shift | undefined {
  return (
    shifts.find(({ status }) => status === 'active') ??
    shifts.find(({ status, plannedEnd }) => status !== 'ended' && plannedEnd > now) ??
    shifts.at(-1)
  );
}

function GuardThread({ shift, threadShifts }: { shift: ThreadShift; threadShifts: ThreadShift[] }) {
  const { clock } = useAdapters();
  const client = useGuardClient();
  const messages = useLocalMessages();
  useLocationWatch();
  return (
    <Chat
      shift={shift}
      messages={messages.filter(({ shiftId }) => shiftId === shift.id).reverse()}
      header={<GuardThreadHeader shift={shift} threadShifts={threadShifts} />}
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
  // If the guard's only shift is cancelled, its thread stays open with the text in the composer.
  const shift = useLastDefined(
    threadShifts.find(({ id }) => id === shiftId) ?? getDefaultShift(shifts, clock.getNow()) ?? threadShifts[0],
  );
  useScreenTitle(t('navigation.messages'));

  if (shift === undefined) {
    return (
      <ScreenBody>
        <EmptyState icon="message-outline" title={t('messages.noShift')} hint={t('messages.noShiftHint')} />
      </ScreenBody>
    );
  }
  return <GuardThread shift={shift} threadShifts={threadShifts} />;
}
