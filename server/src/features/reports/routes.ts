import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';

export function registerReportRoutes(_api: Api, _context: ServerContext): void {}
