import type { AlertStatus } from '@patrol/domain/schemas/alerts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';

const STATUS_APPEARANCES: Record<AlertStatus, StatusAppearance> = {
  open: { icon: 'bell-ring-outline', tone: 'danger' },
  acknowledged: { icon: 'eye-check-outline', tone: 'warning' },
  resolved: { icon: 'check-circle', tone: 'success' },
};

export function AlertStatusChip({ status }: { status: AlertStatus }) {
  const t = useTranslate();
  return <StatusChip {...STATUS_APPEARANCES[status]} label={t(`safety.status.${status}`)} />;
}
