import type { PermissionStatus } from '../../src/adapters/permission.ts';

/** Granted by default. A request grants it if `status` is undetermined. */
export function createFakePermission() {
  const permission = {
    status: 'granted' as PermissionStatus,
    getStatus: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') permission.status = 'granted';
      return permission.status;
    },
  };
  return permission;
}
