import { createPageSchema, ShiftRecordListQuerySchema } from '@patrol/domain/schemas/lists';
import { RejectedOperationSchema, SyncRequestSchema, SyncResponseSchema } from '@patrol/domain/schemas/sync';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { listRejectedOperations } from './rejections.ts';
import { syncOperations } from './service.ts';

export function registerSyncRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/sync',
    {
      config: { roles: ['guard'] },
      // The response is mostly random ids, which do not compress.
      compress: false,
      schema: {
        summary: 'Store a batch of operations, each at most once',
        body: SyncRequestSchema,
        response: { 200: SyncResponseSchema },
      },
    },
    async ({ caller, body }) => {
      const serverTime = context.getNow();
      const source = { caller, serverTime, deviceSentAt: body.deviceSentAt };
      return { serverTime, results: await syncOperations(context, source, body.operations) };
    },
  );

  api.get(
    '/rejected-operations',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List the operations that the server rejected',
        querystring: ShiftRecordListQuerySchema,
        response: { 200: createPageSchema(RejectedOperationSchema) },
      },
    },
    ({ caller, query }) => listRejectedOperations(context.database, caller, query),
  );
}
