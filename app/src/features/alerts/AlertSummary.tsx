import { describeAge } from '@patrol/domain/locales/describe';
import { describeAlert } from '@patrol/domain/locales/describe-alert';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import type { Alert } from '@patrol/domain/schemas/alerts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useNow } from '../../ui/use-now.ts';
import { ALERT_TYPE_APPEARANCES, isUnresolvedSos } from './appearances.ts';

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
