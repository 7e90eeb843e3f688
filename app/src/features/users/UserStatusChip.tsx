import type { User } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { type StatusAppearance, StatusChip } from '../../ui/StatusChip.tsx';

type UserStatus = User['invitationStatus'] | 'deactivated';

export const USER_STATUS_APPEARANCES: Record<UserStatus, StatusAppearance> = {
  accepted: { icon: 'check-circle-outline', tone: 'success' },
  deactivated: { icon: 'account-off-outline', tone: 'muted' },
  queued: { icon: 'email-fast-outline', tone: 'warning' },
  sent: { icon: 'email-check-outline', tone: 'info' },
  failed: { icon: 'email-alert-outline', tone: 'danger' },
};

export function getUserStatus(user: User): UserStatus {
  return user.active ? user.invitationStatus : 'deactivated';
}

export function UserStatusChip({ user }: { user: User }) {
  const t = useTranslate();
  const status = getUserStatus(user);
  return <StatusChip label={t(`users.status.${status}`)} {...USER_STATUS_APPEARANCES[status]} />;
}
