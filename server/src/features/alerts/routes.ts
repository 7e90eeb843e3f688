import {
  AlertDetailSchema,
  AlertListQuerySchema,
  AlertResolutionSchema,
  AlertSchema,
} from '@patrol/domain/schemas/alerts';
import { createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAlertDetail, listAlerts } from './queries.ts';
import { acknowledgeAlert, resolveAlert } from './service.ts';

export function registerAlertRoutes(api: Api, context: ServerContext): void {
  const config = { roles: CONTROL_ROLES };
  const detailSchema = { params: IdParamsSchema, response: { 200: AlertDetailSchema } };

  api.get(
    '/alerts',
    {
      config,
      schema: {
        summary: 'List alerts, latest first',
        querystring: AlertListQuerySchema,
        response: { 200: createPageSchema(AlertSchema) },
      },
    },
    ({ caller, query }) => listAlerts(context.database, caller, query),
  );

  api.get(
    '/alerts/:id',
    { config, schema: { summary: 'Get an alert with its history and locations', ...detailSchema } },
    ({ caller, params }) => getAlertDetail(context.database, caller, params.id),
  );

  api.post(
    '/alerts/:id/acknowledge',
    { config, schema: { summary: 'Acknowledge an alert, which stops its escalation', ...detailSchema } },
    async ({ caller, params }) => {
      await runWrite(context, caller, (write) => acknowledgeAlert(write, caller, params.id));
      return getAlertDetail(context.database, caller, params.id);
    },
  );

  api.post(
    '/alerts/:id/resolve',
    {
      config,
      schema: { summary: 'Resolve an alert; an SOS needs a note', body: AlertResolutionSchema, ...detailSchema },
    },
    async ({ caller, params, body }) => {
      await runWrite(context, caller, (write) => resolveAlert(write, caller, params.id, body));
      return getAlertDetail(context.database, caller, params.id);
    },
  );
}
