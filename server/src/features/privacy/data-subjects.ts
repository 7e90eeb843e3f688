import type { DataSubject, DataSubjectDetail, DataSubjectType } from '@patrol/domain/schemas/privacy';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchSearch } from '../../database/lists.ts';
import { createNotFoundError } from '../../http/api-error.ts';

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

export function selectVisits(database: Database, caller: Caller, visitorName: string) {
  return (
    database
      .selectFrom('events')
      .where(matchScope(caller, 'events'))
      // The search condition is implied by the next one, but only it can use the trigram index.
      .where(matchSearch(visitorName, ['visitorName']))
      .where(sql<boolean>`lower(visitor_name) = lower(${visitorName})`)
  );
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
    .where(matchSearch(search, ['name', 'email']))
    .orderBy('name')
    .limit(MAX_MATCHES_PER_TYPE)
    .execute();
  const visitors = await database
    .selectFrom('events')
    .select([sql<string>`min(id)`.as('id'), sql<string>`min(visitor_name)`.as('name')])
    .where(matchScope(caller, 'events'))
    .where(matchSearch(search, ['visitorName']))
    .groupBy(sql`lower(visitor_name)`)
    .orderBy('name')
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

/** For a subquery that joins `sites`: matches the records that the outer query's share covers. */
function matchShareCoverage(timeColumn: string): Expression<SqlBool> {
  const siteDate = sql`(${sql.ref(timeColumn)} at time zone sites.timezone)::date`;
  return sql`sites.id = any(report_shares.site_ids) and ${siteDate} between report_shares."from" and report_shares."to"`;
}

export function listSharesNamingSubject(
  database: Database,
  caller: Caller,
  subject: DataSubject,
): Promise<DataSubjectDetail['reportShares']> {
  const shares = database
    .selectFrom('reportShares')
    .select(['id', 'clientName', 'from', 'to'])
    .where(matchScope(caller, 'reportShares'))
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc');
  const events =
    subject.type === 'visitor'
      ? selectVisits(database, caller, subject.name)
      : database.selectFrom('events').where(matchScope(caller, 'events')).where('reporterId', '=', subject.id);
  const coveredEvents = events
    .innerJoin('sites', (join) => join.on(joinById('sites', 'events.siteId')))
    .select('events.id')
    .where(matchShareCoverage('events.createdAt'));
  if (subject.type === 'visitor') {
    return shares
      .where('type', '=', 'visitors')
      .where(({ exists }) => exists(coveredEvents))
      .execute();
  }
  const coveredShifts = database
    .selectFrom('shifts')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'shifts.siteId')))
    .select('shifts.id')
    .where(matchScope(caller, 'shifts'))
    .where('guardId', '=', subject.id)
    .where(matchShareCoverage('shifts.plannedStart'));
  return shares
    .where('includeGuardNames', '=', true)
    .where(({ exists, or }) => or([exists(coveredShifts), exists(coveredEvents)]))
    .execute();
}
