import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { addSeconds } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAdmin } from './support/agency.ts';
import { setUpServer } from './support/set-up-server.ts';
import { openStream } from './support/stream.ts';

const server = await setUpServer();

/** About 200 kB of events. */
function publishChanges(orgId) {
  for (let index = 0; index < 1000; index += 1) {
    const id = randomBytes(100).toString('hex');
    server.context.changeBus.publishChange({ orgId, topic: 'users', id, siteId: null, guardId: null });
  }
}

test('a stream ends when its access token expires', async () => {
  const signedInAt = server.clock.getNow();
  server.clock.setTime(signedInAt);
  const admin = await createAdmin(server);
  server.clock.setTime(addSeconds(signedInAt, 15 * 60 - 0.01));

  const stream = await openStream(server.url, admin);

  await expect.poll(() => stream).toEqual({ events: [{ topic: 'ready', ids: [] }], isClosed: true });
});

test('the connection of a client that has stopped reading is closed', async () => {
  const { user, tokens } = await createAdmin(server);
  const request = http.get(`${server.url}/api/stream`, { headers: { authorization: `Bearer ${tokens.accessToken}` } });
  const [{ socket }] = await once(request, 'response');
  let connectionError;
  request.on('error', (error) => (connectionError = error));

  await expect
    .poll(() => {
      publishChanges(user.orgId);
      // A client that does not read detects a closed connection only by writing. HTTP ignores an empty line.
      socket.write('\r\n');
      return connectionError?.code;
    })
    .toBeOneOf(['ECONNRESET', 'EPIPE']);
});
