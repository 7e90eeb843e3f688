import { createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { ShiftActivitySchema } from '@patrol/domain/schemas/shift-activity';
import { ShiftDetailSchema, ShiftListQuerySchema } from '@patrol/domain/schemas/shifts';
import { CONTROL_ROLES, STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { loadShiftActivity } from './activity.ts';
import { addSummary, getShiftDetail, listShifts } from './queries.ts';

export function registerShiftRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/shifts',
    {
      config: { roles: STAFF_ROLES },
      schema: {
        summary: 'List shifts, latest first',
        querystring: ShiftListQuerySchema,
        response: { 200: createPageSchema(ShiftDetailSchema) },
      },
    },
    async ({ caller, query }) => {
      const page = await listShifts(context.database, caller, query);
      return { ...page, items: page.items.map((shift) => addSummary(shift, context.getNow())) };
    },
  );

  api.get(
    '/shifts/:id',
    {
      config: { roles: STAFF_ROLES },
      schema: { summary: 'Get a shift with its summary', params: IdParamsSchema, response: { 200: ShiftDetailSchema } },
    },
    ({ caller, params }) => getShiftDetail(context.database, caller, params.id, context.getNow()),
  );

  api.get(
    '/shift-activity/:id',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'Get the events, task results, messages, alerts and welfare checks of a shift',
        params: IdParamsSchema,
        response: { 200: ShiftActivitySchema },
      },
    },
    ({ caller, params }) => loadShiftActivity(context.database, caller, params.id),
  );
}
