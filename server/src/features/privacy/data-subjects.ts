import type { DataSubject, DataSubjectType } from '@patrol/domain/schemas/privacy';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchSearch } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { getNameSortKey } from '../../database/pagination.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { matchNameOrEmail } from '../users/queries.ts';

const MAX_MATCHES_PER_TYPE = 10;

/** Includes deleted profiles, which still hold a name and an email. */
export function selectUnerasedUsers(database: Database, caller: Caller) {
  return database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.authId')
    .selectAll('users')
    .select('email')
    .where(matchScope(caller, 'users'))
    .where('erasedAt', 'is', null);
}

/** The search is implied by the equality, but only it can use the trigram index. */
export function matchVisitorName(visitorName: string): Expression<SqlBool> {
  return sql`${matchSearch(visitorName, ['visitorName'])} and lower(visitor_name) = lower(${visitorName})`;
}

export function selectVisits(database: Database, caller: Caller, visitorName: string) {
  return database.selectFrom('events').where(matchScope(caller, 'events')).where(matchVisitorName(visitorName));
}

export function toUserSubject(user: {
  id: string;
  name: string;
  email: string;
  active: boolean;
  deletedAt: string | null;
}): DataSubject {
  const { id, name, email } = user;
  return { type: 'user', id, name, email, isErasable: !user.active || user.deletedAt !== null };
}

function toVisitorSubject({ id, name }: { id: string; name: string }): DataSubject {
  return { type: 'visitor', id, name, email: null, isErasable: true };
}

export async function searchDataSubjects(database: Database, caller: Caller, search: string): Promise<DataSubject[]> {
  const users = await selectUnerasedUsers(database, caller)
    .where(matchNameOrEmail(search))
    .orderBy(getNameSortKey(sql.ref('name')))
    .limit(MAX_MATCHES_PER_TYPE)
    .execute();
  const visitors = await database
    .selectFrom('events')
    .select([sql<string>`min(id)`.as('id'), sql<string>`min(visitor_name)`.as('name')])
    .where(matchScope(caller, 'events'))
    .where(matchSearch(search, ['visitorName']))
    .groupBy(sql`lower(visitor_name)`)
    .orderBy(getNameSortKey(sql`lower(visitor_name)`))
    .limit(MAX_MATCHES_PER_TYPE)
    .execute();
  return [...users.map(toUserSubject), ...visitors.map(toVisitorSubject)];
}

export async function getDataSubject(
  database: Database,
  caller: Caller,
  type: DataSubjectType,
  id: string,
): Promise<DataSubject> {
  const createError = () => createNotFoundError(type, id);
  if (type === 'user') {
    return toUserSubject(
      await selectUnerasedUsers(database, caller).where('users.id', '=', id).executeTakeFirstOrThrow(createError),
    );
  }
  const visit = await database
    .selectFrom('events')
    .select('visitorName')
    .where(matchScope(caller, 'events'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!visit?.visitorName) throw createError();
  return toVisitorSubject({ id, name: visit.visitorName });
}
