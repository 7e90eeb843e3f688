import { STAFF_ROLES } from '@patrol/domain/schemas/users';
import { canSeeChange } from '../access/scope.ts';
import type { ServerContext } from '../context.ts';
import type { Api } from './api.ts';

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
    async ({ caller }, { sse, raw: response }) => {
      const unsubscribe = context.changeBus.subscribe({
        onInterrupt: () => sse.close(),
        onChanges(changes) {
          // Events for a client that has left or stopped reading would pile up. It refetches when it reconnects.
          if (response.destroyed || response.writableNeedDrain) return sse.close();
          if (changes.some(({ topic, id }) => topic === 'access' && id === caller.userId)) return sse.close();
          const visibleChanges = changes.filter((change) => change.topic !== 'access' && canSeeChange(caller, change));
          for (const [topic, topicChanges] of Map.groupBy(visibleChanges, (change) => change.topic)) {
            sse.send({ event: topic, data: { ids: topicChanges.map(({ id }) => id) } }).catch(() => sse.close());
          }
        },
      });
      // A stream must not outlive the access token that opened it.
      const expiryTimer = setTimeout(
        () => sse.close(),
        Date.parse(caller.tokenExpiresAt) - Date.parse(context.getNow()),
      );
      sse.onClose(() => {
        clearTimeout(expiryTimer);
        unsubscribe();
      });
      sse.keepAlive();
      await sse.send({ event: 'ready', data: { ids: [] } });
    },
  );
}
