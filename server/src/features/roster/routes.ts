import { ShiftInputSchema } from '@patrol/domain/schemas/roster';
import { ShiftDetailSchema } from '@patrol/domain/schemas/shifts';
import { CONTROL_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { createShift } from './service.ts';

export function registerRosterRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/shifts',
    {
      config: { roles: CONTROL_ROLES },
      schema: { summary: 'Plan a shift', body: ShiftInputSchema, response: { 201: ShiftDetailSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => createShift(write, caller, body));
    },
  );
}
