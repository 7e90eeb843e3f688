import {
  ClientInputSchema,
  ClientListItemSchema,
  ClientPatchSchema,
  ClientSchema,
} from '@patrol/domain/schemas/clients';
import { ArchivableListQuerySchema, createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { createClient, deleteClient, listClients, updateClient } from './service.ts';

export function registerClientRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/clients',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List clients',
        querystring: ArchivableListQuerySchema,
        response: { 200: createPageSchema(ClientListItemSchema) },
      },
    },
    ({ caller, query }) => listClients(context.database, caller, query),
  );

  api.get(
    '/clients/:id',
    {
      config: { roles: CONTROL_ROLES },
      schema: { summary: 'Get a client', params: IdParamsSchema, response: { 200: ClientSchema } },
    },
    ({ caller, params }) => getAccessibleRecord(context.database, caller, 'clients', params.id),
  );

  api.post(
    '/clients',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Create a client', body: ClientInputSchema, response: { 201: ClientSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createClient(write, body));
    },
  );

  api.patch(
    '/clients/:id',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Edit, archive or restore a client',
        params: IdParamsSchema,
        body: ClientPatchSchema,
        response: { 200: ClientSchema },
      },
    },
    ({ caller, params, body }) => runWrite(context, caller, (write) => updateClient(write, caller, params.id, body)),
  );

  api.delete(
    '/clients/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Delete a client that no other record refers to', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteClient(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
