import { randomUUID } from 'node:crypto';
import type { ApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

/** Registers a phone for the user, and returns a function that lists the pushes sent to it so far. */
export async function registerPushDevice(server: TestServer, client: ApiClient) {
  const pushId = `ExponentPushToken[${randomUUID()}]`;
  await client.post('/devices', { label: 'Pixel 9', platform: 'android', pushId });
  return () => server.pushMessages.filter((message) => message.pushId === pushId);
}
