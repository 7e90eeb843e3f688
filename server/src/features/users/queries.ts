import type { Profile } from '@patrol/domain/schemas/auth';
import type { Page } from '@patrol/domain/schemas/lists';
import { type User, type UserListQuery, UserSchema } from '@patrol/domain/schemas/users';
import { type Expression, sql, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters, matchSearch } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage } from '../../database/pagination.ts';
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

export async function getAccessibleUser(database: Database, caller: Caller, id: string): Promise<User> {
  const user = await selectUsers(database)
    .where(matchScope(caller, 'users'))
    .where('users.id', '=', id)
    .executeTakeFirst();
  if (user === undefined) throw createNotFoundError('user', id);
  return user;
}

/** Matches the users of a site, and the guards without sites, who can be planned anywhere. */
function matchSite(siteId: string | undefined): Expression<SqlBool> {
  if (siteId === undefined) return sql.lit(true);
  return sql`(${siteId} = any(users.site_ids) or (users.role = 'guard' and users.site_ids = '{}'))`;
}

/** The emails are searched in a subquery, because a condition that spans both joined tables can use no index. */
export function matchNameOrEmail(search: string | undefined): Expression<SqlBool> {
  const accountIds = sql`array(select id from accounts where ${matchSearch(search, ['email'])})`;
  return sql`(${matchSearch(search, ['users.name'])} or users.auth_id = any(${accountIds}))`;
}

export function listUsers(database: Database, caller: Caller, query: UserListQuery): Promise<Page<User>> {
  const users = selectUsers(database)
    .where(matchScope(caller, 'users'))
    .where(matchFilters({ role: query.role, active: query.active }))
    .where(matchSite(query.siteId))
    .where(matchNameOrEmail(query.search));
  return fetchPage(users, query, { table: 'users', field: 'name' });
}

/** Closes the open streams of the user, so that they reconnect with the current rights. */
export function publishAccessChange(write: Write, userId: string): void {
  write.publishChange({ topic: 'access', id: userId, siteId: null, guardId: null });
}
