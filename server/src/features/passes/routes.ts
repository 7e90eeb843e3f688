import { createPageSchema, ShiftRecordListQuerySchema } from '@patrol/domain/schemas/lists';
import { PassPayloadSchema, PassSchema } from '@patrol/domain/schemas/passes';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { createOperationBodySchema, skipValidation } from '../sync/operation-endpoint.ts';
import { submitOperation } from '../sync/service.ts';
import { getAccessiblePass, listPasses } from './queries.ts';

export function registerPassRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/passes',
    {
      config: { roles: STAFF_ROLES },
      schema: {
        summary: 'List passes',
        querystring: ShiftRecordListQuerySchema,
        response: { 200: createPageSchema(PassSchema) },
      },
    },
    ({ caller, query }) => listPasses(context.database, caller, query),
  );

  api.get(
    '/passes/:id',
    {
      config: { roles: STAFF_ROLES },
      schema: { summary: 'Get a pass', params: IdParamsSchema, response: { 200: PassSchema } },
    },
    ({ caller, params }) => getAccessiblePass(context.database, caller, params.id),
  );

  api.post(
    '/passes',
    {
      config: { roles: ['guard'] },
      schema: {
        summary: 'Store one pass',
        body: createOperationBodySchema(PassPayloadSchema),
        response: { 201: PassSchema },
      },
      validatorCompiler: skipValidation,
    },
    async ({ caller, body }, reply) => {
      const id = await submitOperation(context, caller, 'createPass', body);
      reply.code(201);
      return getAccessiblePass(context.database, caller, id);
    },
  );
}
