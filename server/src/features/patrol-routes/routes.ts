import { ArchivableListQuerySchema, createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { RouteInputSchema, RouteListItemSchema, RoutePatchSchema, RouteSchema } from '@patrol/domain/schemas/routes';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { createRoute, deleteRoute, listRoutes, updateRoute } from './service.ts';

export function registerPatrolRouteRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/routes',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List routes',
        querystring: ArchivableListQuerySchema,
        response: { 200: createPageSchema(RouteListItemSchema) },
      },
    },
    ({ caller, query }) => listRoutes(context.database, caller, query),
  );

  api.get(
    '/routes/:id',
    {
      config: { roles: CONTROL_ROLES },
      schema: { summary: 'Get a route', params: IdParamsSchema, response: { 200: RouteSchema } },
    },
    ({ caller, params }) => getAccessibleRecord(context.database, caller, 'routes', params.id),
  );

  api.post(
    '/routes',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Create a route', body: RouteInputSchema, response: { 201: RouteSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createRoute(write, caller, body));
    },
  );

  api.patch(
    '/routes/:id',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Edit, archive or restore a route',
        params: IdParamsSchema,
        body: RoutePatchSchema,
        response: { 200: RouteSchema },
      },
    },
    ({ caller, params, body }) => runWrite(context, caller, (write) => updateRoute(write, caller, params.id, body)),
  );

  api.delete(
    '/routes/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Delete a route that no other record refers to', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteRoute(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
