import { addDays } from '@patrol/domain/rules/time';
import type { CachedSos, Handover } from '@patrol/domain/schemas/safety';
import type { NotNull } from 'kysely';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import type { CacheScope } from '../guard-cache/cache-scope.ts';

const MAX_HANDOVER_AGE_DAYS = 14;

function loadSosSignals(database: Database, { caller, shiftIds }: CacheScope): Promise<CachedSos[]> {
  // An unresolved SOS is included even if its shift is not, as after a cancellation.
  return database
    .selectFrom('sosSignals')
    .innerJoin('alerts', (join) => join.on(joinById('alerts', 'sosSignals.alertId')))
    .leftJoin('users as acknowledgers', (join) => join.on(joinById('acknowledgers', 'sosSignals.acknowledgedBy')))
    .leftJoin('users as resolvers', (join) => join.on(joinById('resolvers', 'alerts.resolvedBy')))
    .select(['sosSignals.id', 'occurredAt'])
    .select(['acknowledgers.name as acknowledgedByName', 'resolvers.name as resolvedByName'])
    .where('alerts.orgId', '=', caller.orgId)
    .where('alerts.guardId', '=', caller.userId)
    .where('alerts.type', '=', 'sos')
    .where((eb) => eb('alerts.status', '!=', 'resolved').or(matchAny('alerts.shiftId', shiftIds)))
    .orderBy('occurredAt')
    .orderBy('sosSignals.id')
    .execute();
}

/** A note is current until a shift that follows its own at the site has been worked to its end. */
function loadHandovers(database: Database, { caller, siteIds, now }: CacheScope): Promise<Handover[]> {
  const cutoff = addDays(now, -MAX_HANDOVER_AGE_DAYS);
  return database
    .selectFrom('shifts')
    .innerJoin('users', (join) => join.on(joinById('users', 'shifts.guardId')))
    .select(['shifts.id as shiftId', 'siteId', 'name as guardName', 'actualEnd as endedAt', 'handoverNote as note'])
    .where('shifts.orgId', '=', caller.orgId)
    .where(matchAny('siteId', siteIds))
    .where('plannedStart', '>', cutoff)
    .where('actualEnd', 'is not', null)
    .where('handoverNote', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('shifts as successors')
            .select('successors.id')
            .whereRef('successors.orgId', '=', 'shifts.orgId')
            .whereRef('successors.siteId', '=', 'shifts.siteId')
            .whereRef('successors.plannedStart', '>=', 'shifts.plannedEnd')
            .where(matchAny('successors.siteId', siteIds))
            .where('successors.plannedStart', '>', cutoff)
            .where('successors.status', '=', 'ended'),
        ),
      ),
    )
    .orderBy('actualEnd', 'desc')
    .orderBy('shifts.id')
    .$narrowType<{ endedAt: NotNull; note: NotNull }>()
    .execute();
}

export async function loadSafetySections(database: Database, scope: CacheScope) {
  const { caller, shiftIds, siteIds } = scope;
  const lastRecords = await database
    .selectFrom('shifts')
    .select(['id as shiftId', 'lastRecordAt'])
    .where('orgId', '=', caller.orgId)
    .where(matchAny('id', shiftIds))
    .where('status', '=', 'active')
    .orderBy('id')
    .execute();
  const instructionConfirmations = await database
    .selectFrom('instructionConfirmations')
    .select(({ fn }) => ['siteId', fn.max('instructionsVersion').as('instructionsVersion')])
    .where('orgId', '=', caller.orgId)
    .where(matchAny('siteId', siteIds))
    .where('guardId', '=', caller.userId)
    .groupBy('siteId')
    .orderBy('siteId')
    .execute();
  return {
    lastRecords,
    instructionConfirmations,
    sosSignals: await loadSosSignals(database, scope),
    handovers: await loadHandovers(database, scope),
  };
}
