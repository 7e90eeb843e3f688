import { DeviceCreationSchema, DevicePatchSchema, DeviceSchema } from '@patrol/domain/schemas/devices';
import { createPageSchema, ListQuerySchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import { STAFF_ROLES } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { registerDevice } from './registration.ts';
import { createDevice, deleteDevice, getAccessibleDevice, listDevices, updateDevice } from './service.ts';

export function registerDeviceRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/devices',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'List devices',
        querystring: ListQuerySchema,
        response: { 200: createPageSchema(DeviceSchema) },
      },
    },
    ({ caller, query }) => listDevices(context.database, caller, query),
  );

  api.get(
    '/devices/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Get a device', params: IdParamsSchema, response: { 200: DeviceSchema } },
    },
    ({ caller, params }) => getAccessibleDevice(context.database, caller, params.id),
  );

  api.post(
    '/devices',
    {
      config: { roles: STAFF_ROLES },
      schema: {
        summary: "Register the caller's phone for push, or as an admin add a device without pushId",
        body: DeviceCreationSchema,
        response: { 201: DeviceSchema },
      },
    },
    ({ caller, body: { pushId, ...input } }, reply) => {
      reply.code(201);
      return runWrite(context, caller, async (write) => {
        const id = await (pushId === null
          ? createDevice(write, caller, input)
          : registerDevice(write, caller, { ...input, pushId }));
        return getAccessibleDevice(write.transaction, caller, id);
      });
    },
  );

  api.patch(
    '/devices/:id',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Edit a device',
        params: IdParamsSchema,
        body: DevicePatchSchema,
        response: { 200: DeviceSchema },
      },
    },
    ({ caller, params, body }) => runWrite(context, caller, (write) => updateDevice(write, caller, params.id, body)),
  );

  api.delete(
    '/devices/:id',
    { config: { roles: ['admin'] }, schema: { summary: 'Delete a device and its push token', params: IdParamsSchema } },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteDevice(write, caller, params.id));
      return reply.code(204).send();
    },
  );
}
