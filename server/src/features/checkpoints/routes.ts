import { CheckpointInputSchema, CheckpointSchema } from '@patrol/domain/schemas/checkpoints';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { createCheckpoint } from './service.ts';

export function registerCheckpointRoutes(api: Api, context: ServerContext): void {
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
}
