import type { DataSubject, DataSubjectDetail } from '@patrol/domain/schemas/privacy';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { selectVisits } from './data-subjects.ts';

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
