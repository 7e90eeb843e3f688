import { useIsFocused } from 'expo-router';
import { useAdapters } from '../../adapters/adapters.ts';
import type { Permission } from '../../adapters/permission.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { usePermission } from '../../ui/use-permission.ts';
import { useProfile } from '../auth/use-session.ts';

function PermissionBanner({ permission, reason }: { permission: Permission; reason: string }) {
  const t = useTranslate();
  const { status, action } = usePermission(permission, t('devices.push.allow'), useIsFocused());
  if (status === null || status === 'granted') return null;
  return (
    <Banner tone={status === 'denied' ? 'warning' : 'info'} icon="bell-outline" message={reason} action={action} />
  );
}

export function NotificationPrompt() {
  const t = useTranslate();
  const { pushNotifications } = useAdapters();
  const { role } = useProfile().user;
  if (pushNotifications === null || role === 'client') return null;
  const reason = t(role === 'guard' ? 'devices.push.guardReason' : 'devices.push.controlReason');
  return <PermissionBanner permission={pushNotifications.permission} reason={reason} />;
}
