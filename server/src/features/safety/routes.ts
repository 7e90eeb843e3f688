import { createPageSchema, PageQuerySchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { InstructionConfirmationSchema } from '@patrol/domain/schemas/safety';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { listInstructionConfirmations } from './instructions.ts';

export function registerSafetyRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/sites/:id/instruction-confirmations',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: "List a site's guards with the version of its instructions that each has confirmed",
        params: IdParamsSchema,
        querystring: PageQuerySchema,
        response: { 200: createPageSchema(InstructionConfirmationSchema) },
      },
    },
    async ({ caller, params, query }) => {
      const site = await getAccessibleRecord(context.database, caller, 'sites', params.id);
      return listInstructionConfirmations(context.database, site, query, context.getNow());
    },
  );
}
