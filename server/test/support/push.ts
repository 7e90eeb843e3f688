import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

export function buildDeviceRegistration(values = {}) {
  return { label: 'Pixel 9', platform: 'android', pushId: `ExponentPushToken[${randomUUID()}]`, ...values };
}

/** Registers a phone for the user, and returns a function that lists the pushes sent to it so far. */
export async function registerPushDevice(server: TestServer, client: ApiClient) {
  const { pushId } = await client.post('/devices', buildDeviceRegistration());
  return () => server.pushMessages.filter((message) => message.pushId === pushId);
}
