import { type Dashboard, DashboardSchema, UrgentRecordsSchema } from '@patrol/domain/schemas/dashboard';
import { MapSettingsSchema } from '@patrol/domain/schemas/map';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { ShiftActivitySchema } from '@patrol/domain/schemas/shift-activity';
import { CONTROL_ROLES, STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { createLoadCoalescer } from './coalesce.ts';
import { loadDashboard, loadUnacknowledgedRecords } from './service.ts';
import { loadShiftActivity } from './shift-activity.ts';

export function registerDashboardRoutes(api: Api, context: ServerContext): void {
  const coalesceLoad = createLoadCoalescer<Dashboard>();

  api.get(
    '/dashboard',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'Get live shifts, upcoming shifts and sites, those that need attention first',
        response: { 200: DashboardSchema },
      },
    },
    ({ caller }) => {
      // Every open Dashboard refetches after the same change, and callers with the same scope get the same result.
      const scopeKey = JSON.stringify([caller.orgId, caller.role, caller.siteIds.toSorted()]);
      return coalesceLoad(scopeKey, () => loadDashboard(context.database, caller, context.getNow()));
    },
  );

  api.get(
    '/urgent-records',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List the SOS alerts, welfare alerts and urgent events that nobody has acknowledged',
        response: { 200: UrgentRecordsSchema },
      },
    },
    ({ caller }) => loadUnacknowledgedRecords(context.database, caller),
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

  api.get(
    '/map-settings',
    {
      config: { roles: STAFF_ROLES },
      schema: { summary: 'Get the URL of the map style', response: { 200: MapSettingsSchema } },
    },
    async () => ({ styleUrl: context.settings.MAP_STYLE_URL }),
  );
}
