import {
  AccessChipInputSchema,
  AccessChipListItemSchema,
  AccessChipListQuerySchema,
  AccessChipPatchSchema,
  AccessChipSchema,
} from '@patrol/domain/schemas/access-chips';
import { createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { createAccessChip, deleteAccessChip, listAccessChips, updateAccessChip } from './service.ts';

export function registerAccessChipRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/access-chips',
    {
      config: { roles: ['admin'], module: 'accessChips' },
      schema: {
        summary: 'List access chips',
        querystring: AccessChipListQuerySchema,
        response: { 200: createPageSchema(AccessChipListItemSchema) },
      },
    },
    ({ caller, query }) => listAccessChips(context.database, caller, query),
  );

  api.get(
    '/access-chips/:id',
    {
      config: { roles: ['admin'], module: 'accessChips' },
      schema: { summary: 'Get an access chip', params: IdParamsSchema, response: { 200: AccessChipSchema } },
    },
    ({ caller, params }) => getAccessibleRecord(context.database, caller, 'accessChips', params.id),
  );

  api.post(
    '/access-chips',
    {
      config: { roles: ['admin'], module: 'accessChips' },
      schema: { summary: 'Create an access chip', body: AccessChipInputSchema, response: { 201: AccessChipSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createAccessChip(write, caller, body));
    },
  );

  api.patch(
    '/access-chips/:id',
    {
      config: { roles: ['admin'], module: 'accessChips' },
      schema: {
        summary: 'Edit an access chip',
        params: IdParamsSchema,
        body: AccessChipPatchSchema,
        response: { 200: AccessChipSchema },
      },
    },
    ({ caller, params, body }) =>
      runWrite(context, caller, (write) => updateAccessChip(write, caller, params.id, body)),
  );

  api.delete(
    '/access-chips/:id',
    {
      config: { roles: ['admin'], module: 'accessChips' },
      schema: { summary: 'Delete an access chip', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteAccessChip(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
