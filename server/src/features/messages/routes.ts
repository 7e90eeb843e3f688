import { createPageSchema, ShiftRecordListQuerySchema } from '@patrol/domain/schemas/lists';
import {
  InboxEntrySchema,
  InboxQuerySchema,
  MESSAGE_PAYLOAD_SCHEMAS,
  MessageSchema,
  MessageThreadSchema,
  ReadReceiptSchema,
  UnreadCountSchema,
} from '@patrol/domain/schemas/messages';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { CONTROL_ROLES, STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { createOperationBodySchema, skipValidation } from '../sync/operation-endpoint.ts';
import { submitOperation } from '../sync/service.ts';
import { markMessagesRead } from './operations.ts';
import { getAccessibleMessage, listMessages } from './queries.ts';
import { countUnreadMessages, getAccessibleThread, listInboxEntries } from './threads.ts';

export function registerMessageRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/messages',
    {
      config: { roles: STAFF_ROLES, module: 'messages' },
      schema: {
        summary: 'List messages, latest arrival first',
        querystring: ShiftRecordListQuerySchema,
        response: { 200: createPageSchema(MessageSchema) },
      },
    },
    ({ caller, query }) => listMessages(context.database, caller, query),
  );

  api.get(
    '/messages/:id',
    {
      config: { roles: STAFF_ROLES, module: 'messages' },
      schema: { summary: 'Get a message', params: IdParamsSchema, response: { 200: MessageSchema } },
    },
    ({ caller, params }) => getAccessibleMessage(context.database, caller, params.id),
  );

  api.post(
    '/messages',
    {
      config: { roles: STAFF_ROLES, module: 'messages' },
      schema: {
        summary: "Send a message in a shift's thread",
        body: createOperationBodySchema(MESSAGE_PAYLOAD_SCHEMAS.createMessage),
        response: { 201: MessageSchema },
      },
      validatorCompiler: skipValidation,
    },
    async ({ caller, body }, reply) => {
      const id = await submitOperation(context, caller, 'createMessage', body);
      reply.code(201);
      return getAccessibleMessage(context.database, caller, id);
    },
  );

  api.post(
    '/messages/read',
    {
      config: { roles: CONTROL_ROLES, module: 'messages' },
      schema: { summary: "Mark guards' messages as read", body: ReadReceiptSchema },
    },
    async ({ caller, body }, reply) => {
      await runWrite(context, caller, (write) => markMessagesRead(write, caller, { ...body, readAt: write.now }));
      return reply.code(204).send();
    },
  );

  api.get(
    '/message-threads',
    {
      config: { roles: CONTROL_ROLES, module: 'messages' },
      schema: {
        summary: 'List the threads that have messages',
        querystring: InboxQuerySchema,
        response: { 200: createPageSchema(InboxEntrySchema) },
      },
    },
    ({ caller, query }) => listInboxEntries(context.database, caller, query),
  );

  api.get(
    '/message-threads/unread-count',
    {
      config: { roles: CONTROL_ROLES, module: 'messages' },
      schema: { summary: "Count the guards' unread messages", response: { 200: UnreadCountSchema } },
    },
    ({ caller }) => countUnreadMessages(context.database, caller),
  );

  api.get(
    '/message-threads/:id',
    {
      config: { roles: CONTROL_ROLES, module: 'messages' },
      schema: { summary: 'Get the thread of a shift', params: IdParamsSchema, response: { 200: MessageThreadSchema } },
    },
    ({ caller, params }) => getAccessibleThread(context.database, caller, params.id),
  );
}
