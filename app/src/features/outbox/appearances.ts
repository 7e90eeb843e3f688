import type { StatusAppearance } from '../../ui/StatusChip.tsx';

export const DELIVERY_APPEARANCES = {
  unsent: { icon: 'tray-arrow-up', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  sent: { icon: 'check', tone: 'muted' },
  read: { icon: 'check-all', tone: 'info' },
} satisfies Record<string, StatusAppearance>;
