import { type Dashboard, DashboardSchema, UrgentRecordsSchema } from '@patrol/domain/schemas/dashboard';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { createLoadCoalescer } from './load-coalescer.ts';
import { loadDashboard, loadUnacknowledgedRecords } from './service.ts';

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
}
