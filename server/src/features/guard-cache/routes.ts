import { GuardCacheQuerySchema, GuardCacheResponseSchema } from '@patrol/domain/schemas/guard-cache';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { getChangedSections } from './service.ts';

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
    ({ caller, query }) => getChangedSections(context.database, caller, query.hashes, context.getNow()),
  );
}
