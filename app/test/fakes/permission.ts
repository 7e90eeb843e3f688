import type { PermissionStatus } from '../../src/adapters/permission.ts';

/** Granted by default. `answer` is what the user chooses when `status` is undetermined and the app asks. */
export function createFakePermission() {
  const permission = {
    status: 'granted' as PermissionStatus,
    answer: 'granted' as PermissionStatus,
    getStatus: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    },
  };
  return permission;
}
