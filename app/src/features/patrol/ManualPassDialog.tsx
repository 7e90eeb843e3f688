import type { Scan } from '@patrol/domain/rules/scan';
import { IdSchema, RequiredTextSchema } from '@patrol/domain/schemas/primitives';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { FormDialog } from '../../ui/forms/FormDialog.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import type { CurrentRound } from './local-shifts.ts';

interface ManualPassDialogProps {
  round: CurrentRound;
  onSubmit(scan: Scan): Promise<void>;
  onClose(): void;
}

const ManualPassSchema = v.object({ checkpointId: IdSchema, reason: RequiredTextSchema });
const COMMON_REASONS = ['tagDamaged', 'tagMissing', 'scannerFailed'] as const;

export function ManualPassDialog({ round, onSubmit, onClose }: ManualPassDialogProps) {
  const t = useTranslate();
  const form = useSchemaForm({
    schema: ManualPassSchema,
    defaultValues: { checkpointId: round.checkpoints.find(({ state }) => state === 'pending')?.id, reason: '' },
    onSubmit: (values) => onSubmit({ method: 'manual', ...values }).then(onClose),
  });
  const reasonOptions = COMMON_REASONS.map((reason) => t(`guard.manual.reason.${reason}`)).map((label) => ({
    value: label,
    label,
  }));

  return (
    <FormDialog title={t('guard.manual.title')} form={form} submitLabel={t('guard.manual.confirm')} onClose={onClose}>
      <SelectInput
        label={t('common.checkpoint')}
        options={round.checkpoints.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.bindField('checkpointId')}
      />
      <TextInput label={t('common.reason')} hint={t('guard.manual.hint')} {...form.bindField('reason')} />
      <ChipInput
        label={t('guard.manual.commonReasons')}
        options={reasonOptions}
        {...form.bindField('reason')}
        error={undefined}
      />
    </FormDialog>
  );
}
