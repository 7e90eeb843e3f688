import { describeDuration } from '@patrol/domain/locales/describe';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import { ShiftCorrectionSchema } from '@patrol/domain/schemas/roster';
import { ShiftSchema } from '@patrol/domain/schemas/shifts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { InstantInput } from '../../ui/inputs/InstantInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Text } from '../../ui/Text.tsx';
import type { ShiftDialogProps } from './ShiftDialogs.tsx';

export function CorrectTimesDialog({ shift, onSaved, onClose }: ShiftDialogProps) {
  const t = useTranslate();
  const api = useApi();
  const isEndEstimated = shift.flags.includes('auto_ended');
  const form = useSchemaForm({
    schema: ShiftCorrectionSchema,
    defaultValues: {
      actualStart: shift.actualStart ?? shift.plannedStart,
      actualEnd: shift.actualEnd ?? undefined,
      reason: '',
    },
    async onSubmit(values) {
      // A time that is sent counts as corrected, and the guard's own record can no longer replace it.
      await api.post(`/shifts/${shift.id}/correct`, ShiftSchema, {
        reason: values.reason,
        actualStart: values.actualStart === shift.actualStart ? undefined : values.actualStart,
        actualEnd: values.actualEnd === shift.actualEnd && !isEndEstimated ? undefined : values.actualEnd,
      });
      onSaved(t('roster.corrected'));
    },
  });
  const { actualStart, actualEnd } = form.values;
  const workedMinutes = actualStart && actualEnd ? getMinutesBetween(actualStart, actualEnd) : 0;
  return (
    <FormDialog title={t('roster.correct')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <InstantInput label={t('roster.actualStart')} timezone={shift.timezone} {...form.bindField('actualStart')} />
      {shift.actualEnd === null && (
        <CheckboxInput
          label={t('roster.hasEnded')}
          value={actualEnd !== undefined}
          onChange={(hasEnded) => form.setFieldValue('actualEnd', hasEnded ? shift.plannedEnd : undefined)}
        />
      )}
      {actualEnd !== undefined && (
        <InstantInput
          label={t('roster.actualEnd')}
          hint={isEndEstimated ? t('roster.confirmsAutomaticEnd') : undefined}
          timezone={shift.timezone}
          {...form.bindField('actualEnd')}
        />
      )}
      {workedMinutes > 0 && (
        <Text variant="readout">{t('roster.worked', { duration: describeDuration(t, workedMinutes) })}</Text>
      )}
      <TextInput label={t('common.reason')} hint={t('roster.correctHint')} {...form.bindField('reason')} />
    </FormDialog>
  );
}
