import type { Alert, AlertDetail, AlertListQuery } from '@patrol/domain/schemas/alerts';
import type { Page } from '@patrol/domain/schemas/lists';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export type StoredAlert = Awaited<ReturnType<typeof getAlert>>;

function selectAlerts(database: Database) {
  return database
    .selectFrom('alerts')
    .innerJoin('shiftDetails', (join) => join.on(joinById('shiftDetails', 'alerts.shiftId')))
    .leftJoin('users as acknowledgers', (join) => join.on(joinById('acknowledgers', 'alerts.acknowledgedBy')))
    .leftJoin('users as resolvers', (join) => join.on(joinById('resolvers', 'alerts.resolvedBy')))
    .selectAll('alerts')
    .select(['siteName', 'timezone', 'guardName', 'guardPhone', 'shiftDetails.lastContactAt'])
    .select(['acknowledgers.name as acknowledgedByName', 'resolvers.name as resolvedByName'])
    .select((eb) =>
      eb
        .selectFrom('sosSignals')
        .select(eb.fn.countAll<number>().as('count'))
        .where(joinById('alerts', 'sosSignals.alertId'))
        .$asScalar()
        .$notNull()
        .as('sosCount'),
    );
}

export function getAlert({ transaction, orgId }: Write, id: string) {
  return selectAlerts(transaction)
    .where('alerts.orgId', '=', orgId)
    .where('alerts.id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function listAlerts(database: Database, caller: Caller, query: AlertListQuery): Promise<Page<Alert>> {
  const { siteId, shiftId, type, status, search } = query;
  let alerts = selectAlerts(database)
    .where(matchScope(caller, 'alerts'))
    .where(matchFilters({ 'alerts.siteId': siteId, 'alerts.shiftId': shiftId, 'alerts.type': type }))
    .where(
      await matchReferredName(database, caller.orgId, search, { 'alerts.siteId': 'sites', 'alerts.guardId': 'users' }),
    );
  if (status === 'unresolved') alerts = alerts.where('alerts.status', '!=', 'resolved');
  else if (status !== undefined) alerts = alerts.where('alerts.status', '=', status);
  return fetchPage(alerts, query, { table: 'alerts', field: 'createdAt', direction: 'desc' });
}

export async function getAlertDetail(database: Database, caller: Caller, id: string): Promise<AlertDetail> {
  const alert = await selectAlerts(database)
    .select(['lastRecordAt', 'lastLat', 'lastLng', 'lastPositionAt'])
    .where(matchScope(caller, 'alerts'))
    .where('alerts.id', '=', id)
    .executeTakeFirst();
  if (alert === undefined) throw createNotFoundError('alert', id);
  const sosSignals = await database
    .selectFrom('sosSignals')
    .selectAll()
    .where('orgId', '=', caller.orgId)
    .where('alertId', '=', id)
    .orderBy('occurredAt')
    .execute();
  const history = await database
    .selectFrom('alertEntries')
    .leftJoin('users', (join) => join.on(joinById('users', 'alertEntries.userId')))
    .select(['alertEntries.id', 'action', 'note', 'at', 'users.name as userName'])
    .where('alertEntries.orgId', '=', caller.orgId)
    .where('alertId', '=', id)
    .orderBy('alertEntries.id')
    .execute();
  return { ...alert, sosSignals, history };
}

/** Selects what the alert rules need to know about a shift. */
export function selectMonitoredShifts(database: Database) {
  return database
    .selectFrom('shiftDetails as shift')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'shift.siteId')))
    .select(['shift.orgId', 'shift.id', 'siteId', 'guardId', 'status', 'flags', 'cancelledAt', 'shift.deletedAt'])
    .select(['plannedStart', 'plannedEnd', 'actualStart', 'actualEnd', 'lastRecordAt'])
    .select(['routePlan', 'passGrid', 'flaggedCount', 'sites.welfareCheckMinutes']);
}

export function getMonitoredShift({ transaction, orgId }: Write, shiftId: string) {
  return selectMonitoredShifts(transaction)
    .where('shift.orgId', '=', orgId)
    .where('shift.id', '=', shiftId)
    .executeTakeFirstOrThrow();
}
