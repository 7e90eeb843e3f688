import type { Alert, AlertType } from '@patrol/domain/schemas/alerts';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';

export const ALERT_TYPE_APPEARANCES: Record<AlertType, StatusAppearance> = {
  sos: { icon: 'alarm-light', tone: 'danger' },
  welfare_check_overdue: { icon: 'account-alert-outline', tone: 'danger' },
  shift_start_overdue: { icon: 'account-clock-outline', tone: 'warning' },
  round_overdue: { icon: 'clock-alert-outline', tone: 'warning' },
};

/** Such an alert is shown on the `alarm` fill. */
export function isUnresolvedSos({ type, status }: Alert): boolean {
  return type === 'sos' && status !== 'resolved';
}
