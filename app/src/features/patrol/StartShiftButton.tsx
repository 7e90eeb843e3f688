import { EARLY_START_MINUTES, getStartTiming } from '@patrol/domain/rules/shift-status';
import { addMinutes } from '@patrol/domain/rules/time';
import { RequiredTextSchema } from '@patrol/domain/schemas/primitives';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { useState } from 'react';
import * as v from 'valibot';
import { useAdapters } from '../../adapters/adapters.ts';
import { AppError } from '../../app-error.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useNow } from '../../ui/use-now.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { canStartShift } from './local-shifts.ts';
import { startShift } from './patrol-actions.ts';

const LateStartSchema = v.object({ reason: RequiredTextSchema });

function LateStartDialog({ onStart, onClose }: { onStart(reason: string): Promise<void>; onClose(): void }) {
  const t = useTranslate();
  const form = useSchemaForm({
    schema: LateStartSchema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onStart(reason),
  });
  return (
    <FormDialog
      title={t('guard.start.lateTitle')}
      form={form}
      submitLabel={t('guard.start.confirmLate')}
      onClose={onClose}
    >
      <TextInput label={t('common.reason')} hint={t('guard.start.lateHint')} autoFocus {...form.bindField('reason')} />
    </FormDialog>
  );
}

export function StartShiftButton({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const { formatDay, formatTime } = useFormatter();
  const { clock, haptics } = useAdapters();
  const client = useGuardClient();
  const isStartable = canStartShift(shift, useNow());
  const [isReasonDialogOpen, setIsReasonDialogOpen] = useState(false);

  // The timing is evaluated at the tap, because the screen may have been rendered seconds before a limit.
  async function submitStart(reason: string | null = null): Promise<void> {
    const now = clock.getNow();
    if (!canStartShift(shift, now)) {
      throw new AppError('start_outside_window', `shift ${shift.id} cannot start at ${now}`);
    }
    if (reason === null && getStartTiming(shift, now) === 'needsReason') return setIsReasonDialogOpen(true);
    await startShift(client, shift, now, reason);
    haptics.playPattern('success');
  }

  const [pressStart, isBusy] = useAction(submitStart);
  const opensAt = addMinutes(shift.plannedStart, -EARLY_START_MINUTES);
  return (
    <>
      {!isStartable && (
        <Text variant="caption" isCentered>
          {t('guard.start.opensAt', {
            day: formatDay(opensAt, shift.timezone),
            time: formatTime(opensAt, shift.timezone),
          })}
        </Text>
      )}
      <Button
        variant="primary"
        isLarge
        icon="play"
        label={t('guard.start.action')}
        isDisabled={!isStartable}
        isBusy={isBusy}
        onPress={pressStart}
      />
      {isReasonDialogOpen && <LateStartDialog onStart={submitStart} onClose={() => setIsReasonDialogOpen(false)} />}
    </>
  );
}
