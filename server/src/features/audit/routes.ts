import { AuditEntrySchema, AuditListQuerySchema } from '@patrol/domain/schemas/audit';
import { createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { getAuditEntry, listAuditEntries } from './queries.ts';

export function registerAuditRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/audit-entries',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'List audit entries, newest first',
        querystring: AuditListQuerySchema,
        response: { 200: createPageSchema(AuditEntrySchema) },
      },
    },
    ({ caller, query }) => listAuditEntries(context.database, caller, query),
  );

  api.get(
    '/audit-entries/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Get an audit entry', params: IdParamsSchema, response: { 200: AuditEntrySchema } },
    },
    ({ caller, params }) => getAuditEntry(context.database, caller, params.id),
  );
}
