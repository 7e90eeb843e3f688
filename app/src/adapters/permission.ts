/** `denied` means that only the system settings can grant it now. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

interface ExpoPermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

export function toPermissionStatus({ granted, canAskAgain }: ExpoPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
