import type { Alert, AlertStatus, AlertType } from '@patrol/domain/schemas/alerts';
import { URGENT_REASONS } from '@patrol/domain/schemas/dashboard';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';

export const ALERT_TYPE_APPEARANCES: Record<AlertType, StatusAppearance> = {
  sos: { icon: 'alarm-light', tone: 'danger' },
  welfare_check_overdue: { icon: 'account-alert-outline', tone: 'danger' },
  shift_start_overdue: { icon: 'account-clock-outline', tone: 'warning' },
  round_overdue: { icon: 'clock-alert-outline', tone: 'warning' },
};

export const ALERT_STATUS_APPEARANCES: Record<AlertStatus, StatusAppearance> = {
  open: { icon: 'bell-ring-outline', tone: 'danger' },
  acknowledged: { icon: 'eye-check-outline', tone: 'info' },
  resolved: { icon: 'check-circle-outline', tone: 'success' },
};

export function isUrgentAlert({ type }: Alert): boolean {
  return URGENT_REASONS.some((reason) => reason === type);
}

/** Such an alert is shown on the `alarm` fill. */
export function isUnresolvedSos({ type, status }: Alert): boolean {
  return type === 'sos' && status !== 'resolved';
}
