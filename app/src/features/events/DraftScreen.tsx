import type { EventType } from '@patrol/domain/schemas/events';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useScreenTitle } from '../../ui/Screen.tsx';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { NotOnDutyState } from '../patrol/NotOnDutyState.tsx';
import { useActiveShift } from '../patrol/use-local-shifts.ts';
import { buildEmptyValues, draftTable, type EventDraft } from './drafts.ts';

interface DraftScreenProps {
  title: string;
  newDraftType: EventType;
  children(draft: EventDraft): ReactNode;
}

/** Opens the draft that the URL's `draftId` names, or else a new one. The form stays open if its shift ends. */
export function DraftScreen({ title, newDraftType, children }: DraftScreenProps) {
  const { draftId = '' } = useLocalSearchParams<{ draftId?: string }>();
  const { clock, generateId } = useAdapters();
  const { store } = useGuardClient();
  const shift = useActiveShift();
  const [draft, setDraft] = useState(() => store.getRow(draftTable, draftId));
  useScreenTitle(title);

  if (draft === undefined && shift !== undefined) {
    setDraft({
      id: generateId(),
      shiftId: shift.id,
      updatedAt: clock.getNow(),
      values: buildEmptyValues(newDraftType),
    });
  }
  return draft === undefined ? <NotOnDutyState /> : children(draft);
}
