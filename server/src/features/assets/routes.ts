import { AssetInputSchema, AssetListItemSchema, AssetPatchSchema, AssetSchema } from '@patrol/domain/schemas/assets';
import { ArchivableListQuerySchema, createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { createAsset, deleteAsset, listAssets, updateAsset } from './service.ts';

export function registerAssetRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/assets',
    {
      config: { roles: CONTROL_ROLES, module: 'assets' },
      schema: {
        summary: 'List assets',
        querystring: ArchivableListQuerySchema,
        response: { 200: createPageSchema(AssetListItemSchema) },
      },
    },
    ({ caller, query }) => listAssets(context.database, caller, query),
  );

  api.get(
    '/assets/:id',
    {
      config: { roles: CONTROL_ROLES, module: 'assets' },
      schema: { summary: 'Get an asset', params: IdParamsSchema, response: { 200: AssetSchema } },
    },
    ({ caller, params }) => getAccessibleRecord(context.database, caller, 'assets', params.id),
  );

  api.post(
    '/assets',
    {
      config: { roles: ['admin'], module: 'assets' },
      schema: { summary: 'Create an asset', body: AssetInputSchema, response: { 201: AssetSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createAsset(write, caller, body));
    },
  );

  api.patch(
    '/assets/:id',
    {
      config: { roles: ['admin'], module: 'assets' },
      schema: {
        summary: 'Edit, archive or restore an asset',
        params: IdParamsSchema,
        body: AssetPatchSchema,
        response: { 200: AssetSchema },
      },
    },
    ({ caller, params, body }) => runWrite(context, caller, (write) => updateAsset(write, caller, params.id, body)),
  );

  api.delete(
    '/assets/:id',
    {
      config: { roles: ['admin'], module: 'assets' },
      schema: { summary: 'Delete an asset', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteAsset(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
