import { createPageSchema } from '@patrol/domain/schemas/lists';
import { MapSettingsSchema } from '@patrol/domain/schemas/map';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import {
  SiteInputSchema,
  SiteListItemSchema,
  SiteListQuerySchema,
  SitePatchSchema,
  SiteSchema,
  TimeZoneListSchema,
} from '@patrol/domain/schemas/sites';
import { CONTROL_ROLES, STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { listSites } from './queries.ts';
import { createSite, deleteSite, updateSite } from './service.ts';

export function registerSiteRoutes(api: Api, context: ServerContext): void {
  // Hermes has no Intl.supportedValuesOf, so the app gets the list from here.
  api.get(
    '/time-zones',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'List the time zones that a site can have', response: { 200: TimeZoneListSchema } },
    },
    async () => [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])],
  );

  api.get(
    '/map-settings',
    {
      config: { roles: STAFF_ROLES },
      schema: { summary: 'Get the URL of the map style', response: { 200: MapSettingsSchema } },
    },
    async () => ({ styleUrl: context.settings.MAP_STYLE_URL }),
  );

  api.get(
    '/sites',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List sites',
        querystring: SiteListQuerySchema,
        response: { 200: createPageSchema(SiteListItemSchema) },
      },
    },
    ({ caller, query }) => listSites(context.database, caller, query),
  );

  api.get(
    '/sites/:id',
    {
      config: { roles: CONTROL_ROLES },
      schema: { summary: 'Get a site', params: IdParamsSchema, response: { 200: SiteSchema } },
    },
    ({ caller, params }) => getAccessibleRecord(context.database, caller, 'sites', params.id),
  );

  api.post(
    '/sites',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Create a site', body: SiteInputSchema, response: { 201: SiteSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createSite(write, caller, body));
    },
  );

  api.patch(
    '/sites/:id',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Edit, archive or restore a site',
        params: IdParamsSchema,
        body: SitePatchSchema,
        response: { 200: SiteSchema },
      },
    },
    ({ caller, params, body }) => runWrite(context, caller, (write) => updateSite(write, caller, params.id, body)),
  );

  api.delete(
    '/sites/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Delete a site that no other record refers to', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteSite(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
