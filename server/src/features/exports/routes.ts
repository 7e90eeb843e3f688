import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';

export function registerExportRoutes(_api: Api, _context: ServerContext): void {}
