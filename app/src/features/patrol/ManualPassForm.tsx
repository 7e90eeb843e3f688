import type { Scan } from '@patrol/domain/rules/scan';
import { IdSchema, RequiredTextSchema } from '@patrol/domain/schemas/primitives';
import { usePreventRemove } from 'expo-router';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/Button.tsx';
import { FormBody } from '../../ui/forms/FormBody.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { type CurrentRound, getNextCheckpoint } from './local-shifts.ts';
import type { ScanOutcome } from './use-scan-recorder.ts';

interface ManualPassFormProps {
  round: CurrentRound;
  /** What was entered before the form was last closed. */
  initialReason: string;
  onSubmit(scan: Scan): Promise<ScanOutcome['type']>;
  onClose(unsentReason: string): void;
}

const ManualPassSchema = v.object({ checkpointId: IdSchema, reason: RequiredTextSchema });
const COMMON_REASONS = ['tagDamaged', 'tagMissing', 'scannerFailed'] as const;

/** In place of its screen's body, like QrScanView. Going back closes only the form. */
export function ManualPassForm({ round, initialReason, onSubmit, onClose }: ManualPassFormProps) {
  const t = useTranslate();
  const form = useSchemaForm({
    schema: ManualPassSchema,
    defaultValues: { checkpointId: getNextCheckpoint(round)?.id, reason: initialReason },
    async onSubmit(values) {
      const outcomeType = await onSubmit({ method: 'manual', ...values });
      onClose(outcomeType === 'accepted' ? '' : values.reason);
    },
  });
  const reasonLabels = COMMON_REASONS.map((reason) => t(`guard.manual.reason.${reason}`));
  const closeForm = () => onClose(form.values.reason);
  usePreventRemove(true, closeForm);

  return (
    <FormBody form={{ ...form, hasUnsavedChanges: false }} submitLabel={t('guard.manual.confirm')} isLarge>
      <Row justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('guard.manual.title')}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={closeForm} />
      </Row>
      <SelectInput
        label={t('common.checkpoint')}
        options={round.checkpoints.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.bindField('checkpointId')}
      />
      <ChipInput
        label={t('guard.manual.commonReasons')}
        options={reasonLabels.map((label) => ({ value: label, label }))}
        {...form.bindField('reason')}
        error={undefined}
      />
      <TextInput label={t('common.reason')} hint={t('guard.manual.hint')} {...form.bindField('reason')} />
    </FormBody>
  );
}
