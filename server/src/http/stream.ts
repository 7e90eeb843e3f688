import { STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../access/caller.ts';
import { canSeeChange } from '../access/scope.ts';
import type { ServerContext } from '../context.ts';
import type { Change } from '../database/change-bus.ts';
import { ACCESS_TOKEN_MINUTES } from '../features/auth/sessions.ts';
import type { Api } from './api.ts';

function sendChanges({ sse, raw: response }: FastifyReply, caller: Caller, changes: Change[]): void {
  // Events for a client that has left or stopped reading would accumulate. It refetches when it reconnects.
  if (response.destroyed || response.writableNeedDrain) {
    sse.close();
    // close() alone keeps the socket open until the client has read the buffered events.
    response.destroy();
    return;
  }
  if (changes.some(({ topic, id }) => topic === 'access' && id === caller.userId)) return sse.close();
  const visibleChanges = changes.filter((change) => change.topic !== 'access' && canSeeChange(caller, change));
  for (const [topic, topicChanges] of Map.groupBy(visibleChanges, (change) => change.topic)) {
    sse.send({ event: topic, data: { ids: topicChanges.map(({ id }) => id) } }).catch(() => sse.close());
  }
}

function getRemainingTokenMs({ getNow }: ServerContext, { tokenExpiresAt }: Caller): number {
  const remainingMs = Date.parse(tokenExpiresAt) - Date.parse(getNow());
  return Math.min(Math.max(remainingMs, 0), ACCESS_TOKEN_MINUTES * 60_000);
}

export function registerStreamRoutes(api: Api, context: ServerContext): void {
  // An open stream would keep close() waiting.
  api.addHook('preClose', async () => context.changeBus.interruptSubscribers());

  api.get(
    '/stream',
    {
      sse: 'only',
      config: { roles: STAFF_ROLES },
      schema: { summary: 'Follow the ids of changed records as server-sent events' },
    },
    async ({ caller }, reply) => {
      const { sse } = reply;
      const unsubscribe = context.changeBus.subscribe({
        onChanges: (changes) => sendChanges(reply, caller, changes),
        onInterrupt: () => sse.close(),
      });
      // A stream must not outlive the access token that opened it.
      const expiryTimer = setTimeout(() => sse.close(), getRemainingTokenMs(context, caller));
      sse.onClose(() => {
        clearTimeout(expiryTimer);
        unsubscribe();
      });
      sse.keepAlive();
      await sse.send({ event: 'ready', data: { ids: [] } });
    },
  );
}
