import type { ServerContext } from '../context.ts';
import { registerAccessChipRoutes } from '../features/access-chips/routes.ts';
import { registerAlertRoutes } from '../features/alerts/routes.ts';
import { registerAssetRoutes } from '../features/assets/routes.ts';
import { registerAuditRoutes } from '../features/audit/routes.ts';
import { registerAuthRoutes } from '../features/auth/routes.ts';
import { registerCheckpointRoutes } from '../features/checkpoints/routes.ts';
import { registerClientRoutes } from '../features/clients/routes.ts';
import { registerDashboardRoutes } from '../features/dashboard/routes.ts';
import { registerDeviceRoutes } from '../features/devices/routes.ts';
import { registerEventRoutes } from '../features/events/routes.ts';
import { registerExportRoutes } from '../features/exports/routes.ts';
import { registerGuardCacheRoutes } from '../features/guard-cache/routes.ts';
import { registerImportRoutes } from '../features/imports/routes.ts';
import { registerLabelRoutes } from '../features/labels/routes.ts';
import { registerMediaRoutes } from '../features/media/routes.ts';
import { registerMessageRoutes } from '../features/messages/routes.ts';
import { registerOrganisationRoutes } from '../features/organisation/routes.ts';
import { registerPassRoutes } from '../features/passes/routes.ts';
import { registerPatrolRouteRoutes } from '../features/patrol-routes/routes.ts';
import { registerPrivacyRoutes } from '../features/privacy/routes.ts';
import { registerReportShareRoutes } from '../features/report-shares/routes.ts';
import { registerReportRoutes } from '../features/reports/routes.ts';
import { registerRosterRoutes } from '../features/roster/routes.ts';
import { registerSafetyRoutes } from '../features/safety/routes.ts';
import { registerShiftRoutes } from '../features/shifts/routes.ts';
import { registerSiteRoutes } from '../features/sites/routes.ts';
import { registerSyncRoutes } from '../features/sync/routes.ts';
import { registerTaskRoutes } from '../features/tasks/routes.ts';
import { registerUserRoutes } from '../features/users/routes.ts';
import type { Api } from './api.ts';
import { registerHealthRoutes } from './health.ts';
import { registerStreamRoutes } from './stream.ts';

const ROUTE_GROUPS = [
  registerAccessChipRoutes,
  registerAlertRoutes,
  registerAssetRoutes,
  registerAuditRoutes,
  registerAuthRoutes,
  registerCheckpointRoutes,
  registerClientRoutes,
  registerDashboardRoutes,
  registerDeviceRoutes,
  registerEventRoutes,
  registerExportRoutes,
  registerGuardCacheRoutes,
  registerHealthRoutes,
  registerImportRoutes,
  registerLabelRoutes,
  registerMediaRoutes,
  registerMessageRoutes,
  registerOrganisationRoutes,
  registerPassRoutes,
  registerPatrolRouteRoutes,
  registerPrivacyRoutes,
  registerReportRoutes,
  registerReportShareRoutes,
  registerRosterRoutes,
  registerSafetyRoutes,
  registerShiftRoutes,
  registerSiteRoutes,
  registerStreamRoutes,
  registerSyncRoutes,
  registerTaskRoutes,
  registerUserRoutes,
];

/** Each group is a Fastify plugin, so a body parser or a hook that it adds applies to its own routes only. */
export function registerApiRoutes(api: Api, context: ServerContext): void {
  for (const registerRoutes of ROUTE_GROUPS) api.register(async (plugin: Api) => registerRoutes(plugin, context));
}
