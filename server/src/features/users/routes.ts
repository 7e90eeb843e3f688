import { ProfilePatchSchema, ProfileSchema } from '@patrol/domain/schemas/auth';
import { createPageSchema } from '@patrol/domain/schemas/lists';
import { IdParamsSchema } from '@patrol/domain/schemas/primitives';
import {
  CONTROL_ROLES,
  ROLES,
  UserInputSchema,
  UserListQuerySchema,
  UserPatchSchema,
  UserSchema,
} from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { inviteUser, resendInvitation } from './invitations.ts';
import { getAccessibleUser, getProfile, listUsers } from './queries.ts';
import { deleteUser, setOwnLanguage, updateUser } from './service.ts';

export function registerUserRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/profile',
    {
      config: { roles: ROLES },
      schema: { summary: "Get the caller's user and organisation", response: { 200: ProfileSchema } },
    },
    ({ caller }) => getProfile(context.database, caller),
  );

  api.patch(
    '/profile',
    {
      config: { roles: ROLES },
      schema: { summary: "Set the caller's language", body: ProfilePatchSchema, response: { 200: ProfileSchema } },
    },
    ({ caller, body }) => runWrite(context, caller, (write) => setOwnLanguage(write, caller, body.language)),
  );

  api.get(
    '/users',
    {
      config: { roles: CONTROL_ROLES },
      schema: {
        summary: 'List users',
        querystring: UserListQuerySchema,
        response: { 200: createPageSchema(UserSchema) },
      },
    },
    ({ caller, query }) => listUsers(context.database, caller, query),
  );

  api.post(
    '/users',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Invite a user', body: UserInputSchema, response: { 201: UserSchema } },
    },
    ({ caller, body }, reply) => {
      reply.code(201);
      return runWrite(context, caller, (write) => inviteUser(write, caller, body));
    },
  );

  api.get(
    '/users/:id',
    {
      config: { roles: CONTROL_ROLES },
      schema: { summary: 'Get a user', params: IdParamsSchema, response: { 200: UserSchema } },
    },
    ({ caller, params }) => getAccessibleUser(context.database, caller, params.id),
  );

  api.patch(
    '/users/:id',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Edit, deactivate or reactivate a user',
        params: IdParamsSchema,
        body: UserPatchSchema,
        response: { 200: UserSchema },
      },
    },
    ({ caller, params, body }) => runWrite(context, caller, (write) => updateUser(write, caller, params.id, body)),
  );

  api.delete(
    '/users/:id',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Delete a user that no record refers to', params: IdParamsSchema },
    },
    async ({ caller, params }, reply) => {
      await runWrite(context, caller, (write) => deleteUser(write, caller, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/users/:id/invitation',
    {
      config: { roles: ['admin'] },
      schema: { summary: 'Send the invitation again', params: IdParamsSchema, response: { 200: UserSchema } },
    },
    ({ caller, params }) => runWrite(context, caller, (write) => resendInvitation(write, caller, params.id)),
  );
}
