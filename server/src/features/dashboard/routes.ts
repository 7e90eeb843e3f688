import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';

export function registerDashboardRoutes(_api: Api, _context: ServerContext): void {}
