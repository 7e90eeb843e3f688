import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import type { Permission, PermissionStatus } from '../adapters/permission.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import type { ButtonProps } from './Button.tsx';
import { useIsForeground } from './use-is-foreground.ts';

/**
 * `status` is null until it is known. `action` asks for the permission, or opens the system settings once it
 * is denied. The status is read again when the user returns from there, and whenever `isActive` turns true.
 */
export function usePermission(permission: Permission, requestLabel: string, isActive = true) {
  const t = useTranslate();
  const { system } = useAdapters();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground && isActive) permission.getStatus().then(setStatus, () => setStatus('undetermined'));
  }, [permission, isForeground, isActive]);

  const requestAction = { label: requestLabel, onPress: () => permission.requestPermission().then(setStatus) };
  const settingsAction = system.openAppSettings
    ? { label: t('common.openSettings'), onPress: system.openAppSettings }
    : undefined;
  const action: ButtonProps | undefined = status === 'denied' ? settingsAction : requestAction;
  return { status, action };
}
