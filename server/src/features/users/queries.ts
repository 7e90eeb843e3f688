import type { Profile } from '@patrol/domain/schemas/auth';
import type { Page } from '@patrol/domain/schemas/lists';
import { type User, type UserListQuery, UserSchema } from '@patrol/domain/schemas/users';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchFilters, matchSearch } from '../../database/lists.ts';

export function selectUsers(database: Database) {
  return database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.authId')
    .selectAll('users')
    .select('accounts.email')
    .where('users.deletedAt', 'is', null);
}

export async function getProfile(
  database: Database,
  { orgId, userId }: { orgId: string; userId: string },
): Promise<Profile> {
  const user = await selectUsers(database)
    .where('users.orgId', '=', orgId)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const organisation = await database
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  // Parsing drops lastContactAt, which would change the profile's hash in the guard cache with every request.
  return { user: v.parse(UserSchema, user), organisation };
}

export function listUsers(database: Database, caller: Caller, query: UserListQuery): Promise<Page<User>> {
  const users = selectUsers(database)
    .where(matchScope(caller, 'users'))
    .where(matchFilters({ role: query.role, active: query.active }))
    .where(matchSearch(query.search, ['name', 'email']));
  return fetchPage(users, query, { table: 'users', field: 'name' });
}
