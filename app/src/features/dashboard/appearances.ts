import type { AttentionReason, SiteState } from '@patrol/domain/schemas/dashboard';
import type { StatusAppearance } from '../../ui/StatusChip.tsx';
import { ALERT_TYPE_APPEARANCES } from '../alerts/appearances.ts';

export const ATTENTION_APPEARANCES: Record<AttentionReason, StatusAppearance> = {
  ...ALERT_TYPE_APPEARANCES,
  urgent_event: { icon: 'alert', tone: 'danger' },
  checkpoints_missed: { icon: 'map-marker-alert-outline', tone: 'warning' },
};

export const SITE_APPEARANCES: Record<SiteState, StatusAppearance> = {
  urgent: { icon: 'alert', tone: 'danger' },
  behind: { icon: 'clock-alert-outline', tone: 'warning' },
  staffed: { icon: 'shield-check', tone: 'info' },
  idle: { icon: 'office-building-outline', tone: 'muted' },
};
