import { useIsFocused } from 'expo-router';
import type { Permission } from '../adapters/permission.ts';
import { Banner } from './Banner.tsx';
import type { IconName } from './Icon.tsx';
import { usePermission } from './use-permission.ts';

interface PermissionPromptProps {
  permission: Permission;
  icon: IconName;
  reason: string;
  requestLabel: string;
}

/** Asks for a permission after one sentence of reason. It renders nothing once the permission is granted. */
export function PermissionPrompt({ permission, icon, reason, requestLabel }: PermissionPromptProps) {
  const { status, action } = usePermission(permission, requestLabel, useIsFocused());
  if (status === null || status === 'granted') return null;
  return <Banner tone={status === 'denied' ? 'warning' : 'info'} icon={icon} message={reason} action={action} />;
}
