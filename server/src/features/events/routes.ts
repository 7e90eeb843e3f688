import {
  EVENT_PAYLOAD_SCHEMAS,
  EventDetailSchema,
  EventListQuerySchema,
  EventNoteSchema,
  EventStatusChangeSchema,
  FieldEventSchema,
  OpenEventsSchema,
  PhonedInEventSchema,
} from '@patrol/domain/schemas/events';
import { createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { CONTROL_ROLES, STAFF_ROLES } from '@patrol/domain/schemas/users';
import * as v from 'valibot';
import { assertModuleEnabled, type Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import { parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { createOperationBodySchema, skipValidation } from '../sync/operation-endpoint.ts';
import { submitOperation } from '../sync/service.ts';
import { createPhonedInEvent } from './creation.ts';
import { addEventNote, changeEventStatus } from './handling.ts';
import { listEvents, listOpenEvents } from './lists.ts';
import { getEventDetail } from './timeline.ts';

const VisitBodySchema = v.object({ type: v.literal('visit') });

/** Returns the event's id. */
function submitEvent(context: ServerContext, caller: Caller, body: unknown): Promise<string> {
  if (v.is(VisitBodySchema, body)) assertModuleEnabled(caller, 'visitors');
  if (caller.role === 'guard') return submitOperation(context, caller, 'createEvent', body);
  const input = parseInput(PhonedInEventSchema, body);
  return runWrite(context, caller, (write) => createPhonedInEvent(write, caller, input));
}

export function registerEventRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/events',
    {
      config: { roles: STAFF_ROLES },
      schema: {
        summary: 'List events, newest first',
        querystring: EventListQuerySchema,
        response: { 200: createPageSchema(FieldEventSchema) },
      },
    },
    ({ caller, query }) => listEvents(context.database, caller, query),
  );

  api.get(
    '/events/open',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List the first unclosed incidents and alarms by priority',
        response: { 200: OpenEventsSchema },
      },
    },
    ({ caller }) => listOpenEvents(context.database, caller),
  );

  api.get(
    '/events/:id',
    {
      config: { roles: STAFF_ROLES },
      schema: {
        summary: 'Get an event with its timeline',
        params: IdParamsSchema,
        response: { 200: EventDetailSchema },
      },
    },
    ({ caller, params }) => getEventDetail(context.database, caller, params.id),
  );

  api.post(
    '/events',
    {
      config: { roles: STAFF_ROLES },
      schema: {
        summary: 'Store one event: a guard sends shiftId, and control sends siteId',
        body: v.union([createOperationBodySchema(EVENT_PAYLOAD_SCHEMAS.createEvent), PhonedInEventSchema]),
        response: { 201: EventDetailSchema },
      },
      validatorCompiler: skipValidation,
    },
    async ({ caller, body }, reply) => {
      const id = await submitEvent(context, caller, body);
      reply.code(201);
      return getEventDetail(context.database, caller, id);
    },
  );

  api.patch(
    '/events/:id',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'Acknowledge or close an event',
        params: IdParamsSchema,
        body: EventStatusChangeSchema,
        response: { 200: EventDetailSchema },
      },
    },
    async ({ caller, params, body }) => {
      await runWrite(context, caller, (write) => changeEventStatus(write, caller, params.id, body));
      return getEventDetail(context.database, caller, params.id);
    },
  );

  api.post(
    '/events/:id/notes',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'Add a note to the timeline of an event',
        params: IdParamsSchema,
        body: EventNoteSchema,
        response: { 201: EventDetailSchema },
      },
    },
    async ({ caller, params, body }, reply) => {
      await runWrite(context, caller, (write) => addEventNote(write, caller, params.id, body.note));
      reply.code(201);
      return getEventDetail(context.database, caller, params.id);
    },
  );
}
