import { getShiftSummary } from '@patrol/domain/rules/progress';
import { TextSchema } from '@patrol/domain/schemas/primitives';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { NO_LOCATION } from '../../sync/guard-client.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useNow } from '../../ui/use-now.ts';
import { OpenDrafts, useOpenDraftCount } from '../events/OpenDrafts.tsx';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { ActiveShiftGate } from './ActiveShiftGate.tsx';
import { useShiftProgress } from './use-local-shifts.ts';

const EndFormSchema = v.object({ handoverNote: TextSchema });

function EndShiftForm({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const showToast = useToast();
  const { clock } = useAdapters();
  const client = useGuardClient();
  const draftCount = useOpenDraftCount();
  const now = useNow();
  const [openedAt] = useState(now);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const wasEndedRemotely = shift.flags.includes('auto_ended') || shift.isEndCorrected;
  const shiftProgress = useShiftProgress(shift);
  const { expectedCount, missedCount } = getShiftSummary({ ...shiftProgress, status: 'ended' }, now);
  useLocationWatch();

  const form = useSchemaForm({
    schema: EndFormSchema,
    defaultValues: { handoverNote: '' },
    async onSubmit({ handoverNote }) {
      const end = { shiftId: shift.id, handoverNote: handoverNote || null };
      // This End replaces an automatic one, and the form may have been open for hours since the guard left the site.
      if (wasEndedRemotely) await client.enqueueOperation('endShift', { ...end, occurredAt: openedAt, ...NO_LOCATION });
      else await client.enqueueFieldAction('endShift', { ...end, occurredAt: clock.getNow() });
      showToast(t('guard.end.done'));
      router.dismissTo('/guard');
    },
  });

  async function submitForm(): Promise<void> {
    setWasSubmitted(true);
    if (draftCount === 0) await form.submitForm();
  }

  const submitError = wasSubmitted && draftCount > 0 ? t('errors.open_drafts') : form.submitError;
  return (
    <FormBody form={{ ...form, submitForm, submitError }} submitLabel={t('guard.end.confirm')} isLarge>
      <Text variant="title">{shift.siteName}</Text>
      {wasEndedRemotely && (
        <Banner tone="info" message={t('guard.end.alreadyEnded', { time: formatTime(openedAt, shift.timezone) })} />
      )}
      {now < shift.plannedEnd && (
        <Text>{t('guard.end.early', { time: formatTime(shift.plannedEnd, shift.timezone) })}</Text>
      )}
      {missedCount > 0 && (
        <Banner tone="warning" message={t('guard.end.unscanned', { count: missedCount, total: expectedCount })} />
      )}
      {missedCount === 0 && expectedCount > 0 && <Banner tone="success" message={t('guard.end.allScanned')} />}
      <OpenDrafts />
      <TextInput
        label={t('guard.end.handoverNote')}
        hint={t('guard.end.handoverHint')}
        multiline
        {...form.bindField('handoverNote')}
      />
    </FormBody>
  );
}

export function EndShiftScreen() {
  const t = useTranslate();
  return (
    <ActiveShiftGate title={t('guard.end.title')} hasOpenForm>
      {(shift) => <EndShiftForm shift={shift} />}
    </ActiveShiftGate>
  );
}
