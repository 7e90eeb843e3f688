import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { PermissionPrompt } from '../../ui/PermissionPrompt.tsx';
import { useProfile } from '../auth/use-session.ts';

export function NotificationPrompt() {
  const t = useTranslate();
  const { pushNotifications } = useAdapters();
  const { role } = useProfile().user;
  if (pushNotifications === null || role === 'client') return null;
  return (
    <PermissionPrompt
      permission={pushNotifications.permission}
      icon="bell-outline"
      reason={t(role === 'guard' ? 'devices.push.guardReason' : 'devices.push.controlReason')}
      requestLabel={t('devices.push.allow')}
    />
  );
}
