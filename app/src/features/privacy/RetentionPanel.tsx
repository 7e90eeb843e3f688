import { describeRetentionPeriod } from '@patrol/domain/locales/describe-audit-value';
import type { Translate } from '@patrol/domain/locales/translate';
import { shortensRetention, SUGGESTED_RETENTION_PERIODS } from '@patrol/domain/rules/retention';
import {
  RETENTION_COUNTS,
  RETENTION_FIELDS,
  type RetentionPeriods,
  type RetentionPolicy,
  RetentionPolicySchema,
  type RetentionPreview,
  RetentionPreviewSchema,
} from '@patrol/domain/schemas/privacy';
import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { useConfirm } from '../../ui/ConfirmProvider.tsx';
import { useUnsavedChangesGuard } from '../../ui/forms/UnsavedChangesProvider.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';

const PERIOD_OPTIONS_MONTHS = [1, 3, 6, 12, 24, 36, 60, 120];

function describePreview(t: Translate, preview: RetentionPreview): string {
  const lines = RETENTION_COUNTS.filter((name) => preview[name] > 0).map(
    (name) => `• ${t(`privacy.retention.${name}`, { count: preview[name] })}`,
  );
  return lines.length === 0
    ? t('privacy.retention.removesNothing')
    : [t('privacy.retention.removes'), ...lines].join('\n');
}

/** Mount it with the policy's version as its key. */
export function RetentionPanel({ policy }: { policy: RetentionPolicy }) {
  const { version, isChosen, ...storedPeriods } = policy;
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const initialPeriods = isChosen ? storedPeriods : SUGGESTED_RETENTION_PERIODS;
  const [periods, setPeriods] = useState<RetentionPeriods>(initialPeriods);
  useUnsavedChangesGuard(RETENTION_FIELDS.some((field) => periods[field] !== initialPeriods[field]));

  async function confirmRemoval(): Promise<boolean> {
    const preview = await api.get('/retention/preview', RetentionPreviewSchema, periods);
    return requestConfirmation({
      title: t('privacy.retention.confirmTitle'),
      message: describePreview(t, preview),
      confirmLabel: t('privacy.retention.confirm'),
      isDestructive: RETENTION_COUNTS.some((name) => preview[name] > 0),
    });
  }

  const [savePeriods, isSaving] = useAction(async () => {
    if (shortensRetention(storedPeriods, periods) && !(await confirmRemoval())) return;
    await api.patch('/retention', RetentionPolicySchema, { ...periods, version });
    showToast(t('common.saved'));
  });

  // The API accepts any number of months, so a stored period may be none of the usual ones.
  const monthCounts = new Set([
    ...PERIOD_OPTIONS_MONTHS,
    ...Object.values(storedPeriods).filter((months) => months !== null),
  ]);
  const options = [...monthCounts]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: describeRetentionPeriod(t, value) }));
  return (
    <Panel title={t('privacy.retention.title')}>
      {!isChosen && <Banner tone="warning" message={t('privacy.retention.notChosen')} />}
      {RETENTION_FIELDS.map((field) => (
        <SelectInput
          key={field}
          label={t(`privacy.retention.${field}`)}
          hint={t(`privacy.retention.hint.${field}`)}
          nullLabel={describeRetentionPeriod(t, null)}
          options={options}
          value={periods[field]}
          onChange={(months) => setPeriods({ ...periods, [field]: months })}
        />
      ))}
      <Text color="muted">{t('privacy.retention.schedule')}</Text>
      <ButtonRow justify="flex-end">
        <Button variant="primary" label={t('privacy.retention.save')} isBusy={isSaving} onPress={savePeriods} />
      </ButtonRow>
    </Panel>
  );
}
