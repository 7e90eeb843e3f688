import { ClientInputSchema, ClientSchema } from '@patrol/domain/schemas/clients';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { insertRecord } from '../records/queries.ts';

export function registerClientRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/clients',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Create a client', body: ClientInputSchema, response: { 201: ClientSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => insertRecord(write, 'clients', body));
    },
  );
}
