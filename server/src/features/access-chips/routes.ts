import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';

export function registerAccessChipRoutes(_api: Api, _context: ServerContext): void {}
