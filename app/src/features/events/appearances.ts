import type { EventStatus, EventType, Severity } from '@patrol/domain/schemas/events';
import type { IconName } from '../../ui/Icon.tsx';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  incident: 'alert-outline',
  alarm: 'alarm-light-outline',
  intervention: 'wrench-outline',
  visit: 'badge-account-outline',
};

export const EVENT_STATUS_APPEARANCES: Record<EventStatus, StatusAppearance> = {
  open: { icon: 'circle-outline', tone: 'warning' },
  acknowledged: { icon: 'eye-check-outline', tone: 'info' },
  closed: { icon: 'check-circle-outline', tone: 'success' },
};

export const SEVERITY_APPEARANCES: Record<Severity, StatusAppearance> = {
  1: { icon: 'chevron-up', tone: 'muted' },
  2: { icon: 'chevron-double-up', tone: 'warning' },
  3: { icon: 'chevron-triple-up', tone: 'danger' },
};
