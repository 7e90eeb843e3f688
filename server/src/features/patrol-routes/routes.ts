import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { RouteInputSchema, RoutePatchSchema, RouteSchema } from '@patrol/domain/schemas/routes';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { createRoute, updateRoute } from './service.ts';

export function registerPatrolRouteRoutes(api: Api, context: ServerContext): void {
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
}
