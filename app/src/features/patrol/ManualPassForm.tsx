import type { Scan } from '@patrol/domain/rules/scan';
import { IdSchema, RequiredTextSchema } from '@patrol/domain/schemas/primitives';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { SubmitErrorBanner } from '../../ui/forms/SubmitErrorBanner.tsx';
import { useSchemaForm } from '../../ui/forms/use-schema-form.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { TextInput } from '../../ui/inputs/TextInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useCloseOnBack } from '../scanning/use-close-on-back.ts';
import { type CurrentRound, getNextCheckpoint } from './local-shifts.ts';
import type { ScanOutcome } from './use-scan-recorder.ts';

interface ManualPassFormProps {
  round: CurrentRound;
  /** The result of a failed submit, or of an NFC tag that was read while the form is open. */
  outcomeCard: ReactNode;
  onSubmit(scan: Scan): Promise<ScanOutcome['type']>;
  onClose(): void;
}

const ManualPassSchema = v.object({ checkpointId: IdSchema, reason: RequiredTextSchema });
const COMMON_REASONS = ['tagDamaged', 'tagMissing', 'scannerFailed'] as const;

/** In place of its screen's body, like QrScanView. Going back closes only the form. */
export function ManualPassForm({ round, outcomeCard, onSubmit, onClose }: ManualPassFormProps) {
  const t = useTranslate();
  const form = useSchemaForm({
    schema: ManualPassSchema,
    defaultValues: { checkpointId: getNextCheckpoint(round)?.id, reason: '' },
    async onSubmit(values) {
      const outcomeType = await onSubmit({ method: 'manual', ...values });
      if (outcomeType === 'accepted') onClose();
    },
  });
  const reasonLabels = COMMON_REASONS.map((reason) => t(`guard.manual.reason.${reason}`));
  const hasTypedReason = form.values.reason !== '' && !reasonLabels.includes(form.values.reason);

  const confirmation = {
    title: t('guard.manual.discardTitle'),
    message: t('guard.manual.discardMessage'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  };
  const closeForm = useCloseOnBack(onClose, hasTypedReason ? confirmation : undefined);

  const footer = (
    <>
      {outcomeCard}
      <SubmitErrorBanner form={form} isPinned />
      <Button
        variant="primary"
        isLarge
        label={t('guard.manual.confirm')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <ScreenBody footer={footer}>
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
    </ScreenBody>
  );
}
