import type { Shift } from '@patrol/domain/schemas/shifts';
import { useAdapters } from '../../adapters/adapters.ts';
import type { Permission } from '../../adapters/permission.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useNow } from '../../ui/use-now.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { useSyncStatus } from '../outbox/use-outbox.ts';
import { useWelfareStatus, type WelfareStatus } from './use-welfare-status.ts';

function ExactAlarmPrompt({ permission }: { permission: Permission }) {
  const t = useTranslate();
  const { status, action } = usePermission(permission, t('safety.reminders.allow'));
  if (status === null || status === 'granted') return null;
  return <Banner tone="info" icon="alarm" message={t('safety.reminders.permissionReason')} action={action} />;
}

function NextWelfareCheck({ shift, status }: { shift: Shift; status: WelfareStatus }) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const showToast = useToast();
  const { clock, haptics } = useAdapters();
  const { enqueueFieldAction } = useGuardClient();
  const isOffline = useSyncStatus().errorCode !== null;
  const isOverdue = useNow() >= status.dueAt;
  const [submitCheck, isSubmitting] = useAction(async () => {
    await enqueueFieldAction('createWelfareCheck', { shiftId: shift.id, occurredAt: clock.getNow() });
    haptics.playPattern('success');
    showToast(t('safety.welfare.saved'));
  });
  const time = formatTime(status.dueAt, shift.timezone);

  return (
    <Panel tone={isOverdue ? 'danger' : undefined}>
      <Row wrap justify="space-between">
        <Text variant="label">{t('safety.welfare.title')}</Text>
        <Text variant="readout" color={isOverdue ? 'danger' : 'text'}>
          {t(isOverdue ? 'safety.welfare.overdue' : 'safety.welfare.due', { time })}
        </Text>
      </Row>
      <Button
        variant={isOverdue ? 'primary' : 'secondary'}
        icon="thumb-up-outline"
        label={t('safety.welfare.confirm')}
        isBusy={isSubmitting}
        onPress={submitCheck}
      />
      {isOffline && status.hasUnsentRecord ? (
        <Text variant="caption" color="warning">
          {t('safety.welfare.unsentHint')}
        </Text>
      ) : (
        <Text variant="caption">{t('safety.welfare.hint')}</Text>
      )}
    </Panel>
  );
}

/** The next welfare check, and the permission that the shift's reminders need. */
export function WelfareCheckPanel({ shift }: { shift: Shift }) {
  const { reminders } = useAdapters();
  const status = useWelfareStatus(shift);
  const needsReminders = status !== null || shift.routePlan !== null;
  return (
    <>
      {status && <NextWelfareCheck shift={shift} status={status} />}
      {reminders && needsReminders && <ExactAlarmPrompt permission={reminders.exactAlarmPermission} />}
    </>
  );
}
