import { toPlannedTimes, toWallClockTimes } from '@patrol/domain/rules/roster';
import { ShiftCancellationSchema, ShiftInputSchema, WallClockTimesSchema } from '@patrol/domain/schemas/roster';
import { type ShiftDetail, ShiftSchema } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { NullableTextInput } from '../../ui/inputs/TextInput.tsx';
import { Text } from '../../ui/Text.tsx';
import { GuardInput } from './GuardInput.tsx';
import { ShiftTimeFields } from './ShiftTimeFields.tsx';
import { usePlanForm } from './use-plan-form.ts';

export interface ShiftDialogProps {
  /** The shift as it was when the dialog opened, so that an edit carries the version that the user saw. */
  shift: ShiftDetail;
  onSaved(message: string): void;
  onClose(): void;
}

interface ScopeInputProps {
  shift: ShiftDetail;
  value: 'shift' | 'series' | undefined;
  onChange(scope: string): void;
}

const { scope: ScopeSchema } = ShiftCancellationSchema.entries;
const { routeId: RouteIdSchema, guardId: GuardIdSchema } = ShiftInputSchema.entries;
const ChangeFormSchema = v.object({ ...WallClockTimesSchema.entries, routeId: RouteIdSchema, scope: ScopeSchema });
const ReassignFormSchema = v.object({ ...ShiftCancellationSchema.entries, guardId: GuardIdSchema });

function ScopeInput({ shift, ...inputProps }: ScopeInputProps) {
  const t = useTranslate();
  if (shift.seriesId === null) return null;
  const options = ScopeSchema.wrapped.options.map((value) => ({ value, label: t(`roster.scope.${value}`) }));
  return <ChipInput label={t('roster.appliesTo')} options={options} {...inputProps} />;
}

export function ChangeShiftDialog({ shift, onSaved, onClose }: ShiftDialogProps) {
  const t = useTranslate();
  const api = useApi();
  const { id, version, siteId, timezone } = shift;
  const storedTimes = toWallClockTimes(shift, timezone);
  const form = usePlanForm({
    schema: ChangeFormSchema,
    defaultValues: { ...storedTimes, routeId: shift.routeId, scope: 'shift' },
    async onSubmit({ routeId, scope, ...times }) {
      const isMoved = (['date', 'startTime', 'endTime'] as const).some((field) => times[field] !== storedTimes[field]);
      const patch = { version, routeId, scope, ...(isMoved && toPlannedTimes(times, timezone)) };
      await api.patch(`/shifts/${id}`, ShiftSchema, patch);
      onSaved(t(`roster.changed.${scope}`));
    },
  });
  return (
    <FormDialog title={t('roster.change')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <ShiftTimeFields timezone={timezone} bindField={form.bindField} />
      {shift.actualStart === null && (
        <RecordInput
          path="/routes"
          query={{ siteId }}
          label={t('common.route')}
          nullLabel={t('roster.noRoute')}
          {...form.bindField('routeId')}
        />
      )}
      <ScopeInput shift={shift} {...form.bindField('scope')} />
    </FormDialog>
  );
}

export function ReassignShiftDialog({ shift, onSaved, onClose }: ShiftDialogProps) {
  const t = useTranslate();
  const api = useApi();
  const { guardName } = shift;
  const form = usePlanForm({
    schema: ReassignFormSchema,
    defaultValues: { guardId: shift.guardId, scope: 'shift', reason: null },
    async onSubmit(values) {
      const { id } = await api.patch(`/shifts/${shift.id}`, ShiftSchema, { ...values, version: shift.version });
      onSaved(t('common.saved'));
      // Reassigning cancels the shift on screen, so its replacement is shown instead.
      router.setParams({ id });
    },
  });
  const title = t(guardName === null ? 'roster.assign' : 'roster.reassign');
  return (
    <FormDialog title={title} form={form} submitLabel={t('common.save')} onClose={onClose}>
      {guardName !== null && <Text color="muted">{t('roster.reassignHint', { name: guardName })}</Text>}
      <GuardInput {...form.bindField('guardId')} />
      {guardName !== null && shift.status === 'missed' && (
        <NullableTextInput label={t('common.reason')} {...form.bindField('reason')} />
      )}
      <ScopeInput shift={shift} {...form.bindField('scope')} />
    </FormDialog>
  );
}

export function CancelShiftDialog({ shift, onSaved, onClose }: ShiftDialogProps) {
  const t = useTranslate();
  const api = useApi();
  const form = useSchemaForm({
    schema: ShiftCancellationSchema,
    defaultValues: { scope: 'shift', reason: null },
    async onSubmit(values) {
      await api.post(`/shifts/${shift.id}/cancel`, ShiftSchema, values);
      onSaved(t(`roster.cancelled.${values.scope}`));
    },
  });
  return (
    <FormDialog
      title={t('roster.cancel')}
      form={form}
      submitLabel={t('roster.confirmCancel')}
      submitVariant="alarm"
      cancelLabel={t('roster.keepShift')}
      onClose={onClose}
    >
      <Text color="muted">{t('roster.cancelHint')}</Text>
      <NullableTextInput
        label={t(shift.status === 'missed' ? 'common.reason' : 'roster.optionalReason')}
        {...form.bindField('reason')}
      />
      <ScopeInput shift={shift} {...form.bindField('scope')} />
    </FormDialog>
  );
}
