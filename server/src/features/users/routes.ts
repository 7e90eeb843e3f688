import { ProfilePatchSchema, ProfileSchema } from '@patrol/domain/schemas/auth';
import { createPageSchema } from '@patrol/domain/schemas/lists';
import { CONTROL_ROLES, ROLES, UserInputSchema, UserListQuerySchema, UserSchema } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import type { Api } from '../../http/api.ts';
import { getProfile, listUsers } from './queries.ts';
import { inviteUser, setOwnLanguage } from './service.ts';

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
}
