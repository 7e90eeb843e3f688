import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import {
  RosterPageSchema,
  RosterQuerySchema,
  ShiftCancellationSchema,
  ShiftCorrectionSchema,
  ShiftInputSchema,
  ShiftPatchSchema,
  ShiftSeriesInputSchema,
  ShiftSeriesSchema,
} from '@patrol/domain/schemas/roster';
import { ShiftDetailSchema } from '@patrol/domain/schemas/shifts';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getShiftDetail } from '../shifts/queries.ts';
import { correctShift } from './corrections.ts';
import { cancelShift, changeShift, createSeries, createShift, deleteShift } from './service.ts';
import { getRosterPage } from './week.ts';

export function registerRosterRoutes(api: Api, context: ServerContext): void {
  const config = { roles: CONTROL_ROLES };

  api.get(
    '/roster',
    {
      config,
      schema: {
        summary: 'List sites or guards, each with its shifts of one week, Monday to Sunday in site time',
        querystring: RosterQuerySchema,
        response: { 200: RosterPageSchema },
      },
    },
    ({ caller, query }) => getRosterPage(context.database, caller, query),
  );

  api.post(
    '/shifts',
    { config, schema: { summary: 'Plan a shift', body: ShiftInputSchema, response: { 201: ShiftDetailSchema } } },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, async (write) => {
        const id = await createShift(write, caller, body);
        return getShiftDetail(write.transaction, caller, id, write.now);
      });
    },
  );

  api.post(
    '/shift-series',
    {
      config,
      schema: {
        summary: 'Plan a weekly pattern of shifts',
        body: ShiftSeriesInputSchema,
        response: { 201: ShiftSeriesSchema },
      },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createSeries(write, caller, body));
    },
  );

  api.patch(
    '/shifts/:id',
    {
      config,
      schema: {
        summary: 'Change a shift or the rest of its series. Replacing its guard answers with a new shift.',
        params: IdParamsSchema,
        body: ShiftPatchSchema,
        response: { 200: ShiftDetailSchema },
      },
    },
    ({ caller, params, body }) =>
      runWrite(context, caller, async (write) => {
        const id = await changeShift(write, caller, params.id, body);
        return getShiftDetail(write.transaction, caller, id, write.now);
      }),
  );

  api.post(
    '/shifts/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancel a shift or the rest of its series',
        params: IdParamsSchema,
        body: ShiftCancellationSchema,
        response: { 200: ShiftDetailSchema },
      },
    },
    ({ caller, params, body }) =>
      runWrite(context, caller, async (write) => {
        await cancelShift(write, caller, params.id, body);
        return getShiftDetail(write.transaction, caller, params.id, write.now);
      }),
  );

  api.post(
    '/shifts/:id/correct',
    {
      config,
      schema: {
        summary: 'Correct the actual start or end of a shift',
        params: IdParamsSchema,
        body: ShiftCorrectionSchema,
        response: { 200: ShiftDetailSchema },
      },
    },
    ({ caller, params, body }) =>
      runWrite(context, caller, async (write) => {
        await correctShift(write, caller, params.id, body);
        return getShiftDetail(write.transaction, caller, params.id, write.now);
      }),
  );

  api.delete(
    '/shifts/:id',
    { config, schema: { summary: 'Delete a shift that has no records', params: IdParamsSchema } },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteShift(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
