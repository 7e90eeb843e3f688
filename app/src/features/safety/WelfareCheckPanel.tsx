import type { Shift } from '@patrol/domain/schemas/shifts';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/adapters.ts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useNow } from '../../ui/use-now.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';
import { useSyncStatus } from '../outbox/use-outbox.ts';
import { useWelfareStatus } from './use-welfare-status.ts';

export function WelfareCheckPanel({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const { formatTime } = useFormatter();
  const showToast = useToast();
  const { clock, haptics } = useAdapters();
  const { enqueueFieldAction } = useGuardClient();
  const isOffline = useSyncStatus().errorCode !== null;
  const status = useWelfareStatus(shift);
  const now = useNow();
  const [submitCheck, isSubmitting] = useAction(async () => {
    await enqueueFieldAction('createWelfareCheck', { shiftId: shift.id, occurredAt: clock.getNow() });
    haptics.playPattern('success');
    showToast(t('safety.welfare.saved'));
  });

  if (status === null) return null;
  const isOverdue = now >= status.dueAt;
  const time = formatTime(status.dueAt, shift.timezone);
  return (
    <Panel tone={isOverdue ? 'danger' : undefined} isFlush>
      <Column gap="xs" style={styles.content}>
        <Row wrap gap="md">
          <Column gap="none" style={styles.dueTime}>
            <Text variant="caption">{t('safety.welfare.title')}</Text>
            <Text variant="readout" color={isOverdue ? 'danger' : 'text'}>
              {t(isOverdue ? 'safety.welfare.overdue' : 'safety.welfare.due', { time })}
            </Text>
          </Column>
          <Column style={styles.button}>
            <Button
              variant={isOverdue ? 'primary' : 'secondary'}
              label={t('safety.welfare.confirm')}
              isBusy={isSubmitting}
              onPress={submitCheck}
            />
          </Column>
        </Row>
        {isOffline && status.hasUnsentRecord && (
          <Text variant="caption" color="warning">
            {t('safety.welfare.unsentHint')}
          </Text>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  dueTime: { flexShrink: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
