import { GuardCacheQuerySchema, GuardCacheResponseSchema } from '@patrol/domain/schemas/guard-cache';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { getChangedSections, loadGuardCache, recordPhoneContact } from './service.ts';

export function registerGuardCacheRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/guard-cache',
    {
      config: { roles: ['guard'] },
      schema: {
        summary: 'Get the changed sections of the data that a guard needs offline',
        querystring: GuardCacheQuerySchema,
        response: { 200: GuardCacheResponseSchema },
      },
    },
    async ({ caller, query }) => {
      const now = context.getNow();
      await recordPhoneContact(context.database, caller, now);
      return getChangedSections(await loadGuardCache(context.database, caller, now), query.hashes);
    },
  );
}
