import type { Profile } from '@patrol/domain/schemas/auth';
import type { Page } from '@patrol/domain/schemas/lists';
import { type User, type UserListQuery, UserSchema } from '@patrol/domain/schemas/users';
import { type Expression, sql, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchFilters, matchSearch } from '../../database/lists.ts';
import type { Write } from '../../database/write.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { getOrganisation } from '../organisation/queries.ts';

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
  const organisation = await getOrganisation(database, orgId);
  // Parsing drops lastContactAt, which would change the profile's hash in the guard cache with every request.
  return { user: v.parse(UserSchema, user), organisation };
}

export function getAccessibleUser(database: Database, caller: Caller, id: string): Promise<User> {
  return selectUsers(database)
    .where(matchScope(caller, 'users'))
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('user', id));
}

/** Matches the users of a site, and the guards without sites, who can be planned anywhere. */
function matchSite(siteId: string | undefined): Expression<SqlBool> {
  if (siteId === undefined) return sql.lit(true);
  return sql`(${siteId} = any(users.site_ids) or (users.role = 'guard' and users.site_ids = '{}'))`;
}

export function listUsers(database: Database, caller: Caller, query: UserListQuery): Promise<Page<User>> {
  const users = selectUsers(database)
    .where(matchScope(caller, 'users'))
    .where(matchFilters({ role: query.role, active: query.active }))
    .where(matchSite(query.siteId))
    .where(matchSearch(query.search, ['name', 'email']));
  return fetchPage(users, query, { table: 'users', field: 'name' });
}

/** Closes the open streams of the user, so that they reconnect with the current rights. */
export function publishAccessChange(write: Write, userId: string): void {
  write.publishChange({ topic: 'access', id: userId, siteId: null, guardId: null });
}
