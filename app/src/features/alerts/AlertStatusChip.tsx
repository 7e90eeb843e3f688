import type { AlertStatus } from '@patrol/domain/schemas/alerts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { ALERT_STATUS_APPEARANCES } from './appearances.ts';

export function AlertStatusChip({ status }: { status: AlertStatus }) {
  const t = useTranslate();
  return <StatusChip {...ALERT_STATUS_APPEARANCES[status]} label={t(`safety.status.${status}`)} />;
}
