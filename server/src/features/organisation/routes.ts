import { OrganisationPatchSchema, OrganisationSchema, SetupStatusSchema } from '@patrol/domain/schemas/organisation';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getOrganisation, getSetupStatus } from './queries.ts';
import { updateOrganisation } from './service.ts';

export function registerOrganisationRoutes(api: Api, context: ServerContext): void {
  const config = { roles: ['admin'] } as const;

  api.get(
    '/organisation',
    { config, schema: { summary: 'Get the organisation', response: { 200: OrganisationSchema } } },
    ({ caller }) => getOrganisation(context.database, caller.orgId),
  );

  api.patch(
    '/organisation',
    {
      config,
      schema: {
        summary: 'Edit the name, languages, modules or event categories',
        body: OrganisationPatchSchema,
        response: { 200: OrganisationSchema },
      },
    },
    ({ caller, body }) => runWrite(context, caller, (write) => updateOrganisation(write, body)),
  );

  api.get(
    '/organisation/setup',
    { config, schema: { summary: 'Get which set-up steps are done', response: { 200: SetupStatusSchema } } },
    ({ caller }) => getSetupStatus(context.database, caller.orgId),
  );
}
