import type { Permission, PermissionStatus } from '../permission.ts';

/** A browser asks for a permission only when the feature is used, which `triggerPrompt` does once. */
export function createBrowserPermission(name: PermissionName, triggerPrompt: () => Promise<unknown>): Permission {
  async function getStatus(): Promise<PermissionStatus> {
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? 'undetermined' : state;
  }
  return { getStatus, requestPermission: () => triggerPrompt().then(() => 'granted', getStatus) };
}
