import { describeAge } from '@patrol/domain/locales/describe';
import { describeAlert } from '@patrol/domain/locales/describe-alert';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import type { Alert, AlertStatus, AlertType } from '@patrol/domain/schemas/alerts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { useNow } from '../../ui/use-now.ts';

export const ALERT_TYPE_APPEARANCES: Record<AlertType, StatusAppearance> = {
  sos: { icon: 'alarm-light', tone: 'danger' },
  welfare_check_overdue: { icon: 'account-alert-outline', tone: 'danger' },
  shift_start_overdue: { icon: 'account-clock-outline', tone: 'warning' },
  round_overdue: { icon: 'clock-alert-outline', tone: 'warning' },
};

const STATUS_APPEARANCES: Record<AlertStatus, StatusAppearance> = {
  open: { icon: 'bell-ring-outline', tone: 'danger' },
  acknowledged: { icon: 'eye-check-outline', tone: 'warning' },
  resolved: { icon: 'check-circle', tone: 'success' },
};

export function AlertStatusChip({ status }: { status: AlertStatus }) {
  const t = useTranslate();
  return <StatusChip {...STATUS_APPEARANCES[status]} label={t(`safety.status.${status}`)} />;
}

/** Such an alert is shown on the `alarm` fill. */
export function isUnresolvedSos({ type, status }: Alert): boolean {
  return type === 'sos' && status !== 'resolved';
}

export function AlertSummary({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow();
  const { icon, tone } = ALERT_TYPE_APPEARANCES[alert.type];
  const color = isUnresolvedSos(alert) ? 'onAlarm' : undefined;
  const contactText =
    alert.lastContactAt === null
      ? t('safety.alerts.neverInContact')
      : t('safety.alerts.lastContact', { age: describeAge(t, getMinutesBetween(alert.lastContactAt, now)) });
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color={color ?? tone} size={24} />
      <Column fill gap="none">
        <Text variant={alert.type === 'sos' ? 'heading' : 'strong'} color={color}>
          {`${t(`safety.type.${alert.type}`)} · ${alert.siteName}`}
        </Text>
        <Text color={color}>{describeAlert(t, formatter, alert)}</Text>
        {alert.status !== 'resolved' && alert.guardName !== null && (
          <Text variant="caption" color={color}>
            {contactText}
          </Text>
        )}
        {alert.status === 'acknowledged' && (
          <Text variant="captionStrong" color={color ?? 'muted'}>
            {t('safety.history.acknowledged', { name: alert.acknowledgedByName ?? '' })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
