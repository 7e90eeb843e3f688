import {
  CheckpointInputSchema,
  CheckpointListItemSchema,
  CheckpointPatchSchema,
  CheckpointSchema,
} from '@patrol/domain/schemas/checkpoints';
import { ArchivableListQuerySchema, createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { createCheckpoint, deleteCheckpoint, listCheckpoints, updateCheckpoint } from './service.ts';

export function registerCheckpointRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/checkpoints',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List checkpoints',
        querystring: ArchivableListQuerySchema,
        response: { 200: createPageSchema(CheckpointListItemSchema) },
      },
    },
    ({ caller, query }) => listCheckpoints(context.database, caller, query),
  );

  api.get(
    '/checkpoints/:id',
    {
      config: { roles: CONTROL_ROLES },
      schema: { summary: 'Get a checkpoint', params: IdParamsSchema, response: { 200: CheckpointSchema } },
    },
    ({ caller, params }) => getAccessibleRecord(context.database, caller, 'checkpoints', params.id),
  );

  api.post(
    '/checkpoints',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Create a checkpoint', body: CheckpointInputSchema, response: { 201: CheckpointSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createCheckpoint(write, caller, body));
    },
  );

  api.patch(
    '/checkpoints/:id',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Edit, archive or restore a checkpoint',
        params: IdParamsSchema,
        body: CheckpointPatchSchema,
        response: { 200: CheckpointSchema },
      },
    },
    ({ caller, params, body }) =>
      runWrite(context, caller, (write) => updateCheckpoint(write, caller, params.id, body)),
  );

  api.delete(
    '/checkpoints/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Delete a checkpoint that no other record refers to', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteCheckpoint(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
