import { type User, UserSchema } from '@patrol/domain/schemas/users';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApi } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useToast } from '../../ui/ToastProvider.tsx';
import { useAction } from '../../ui/use-action.ts';
import { getUserStatus, USER_STATUS_APPEARANCES } from './UserStatusChip.tsx';

/** Explains why a user cannot sign in yet, and offers to resend the invitation. */
export function UserStatusBanner({ user }: { user: User }) {
  const t = useTranslate();
  const api = useApi();
  const showToast = useToast();
  const [resendInvitation, isBusy] = useAction(async () => {
    await api.post(`/users/${user.id}/invitation`, UserSchema, {});
    showToast(t('users.invitationQueued', { email: user.email }));
  });
  const status = getUserStatus(user);
  if (status === 'accepted') return null;
  return (
    <Banner
      {...USER_STATUS_APPEARANCES[status]}
      message={t(`users.statusHint.${status}`)}
      action={user.active ? { label: t('users.resend'), isBusy, onPress: resendInvitation } : undefined}
    />
  );
}
