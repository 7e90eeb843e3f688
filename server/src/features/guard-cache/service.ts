import { addDays, type Instant } from '@patrol/domain/rules/time';
import type { GuardCache, GuardCacheResponse } from '@patrol/domain/schemas/guard-cache';
import { ShiftSchema } from '@patrol/domain/schemas/shifts';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { matchAny } from '../../database/lists.ts';
import { hashText } from '../../hash.ts';
import { loadEventSections } from '../events/guard-cache.ts';
import { loadMessageSections } from '../messages/guard-cache.ts';
import { loadSafetySections } from '../safety/guard-cache.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';
import { loadTaskSections } from '../tasks/guard-cache.ts';
import { getProfile } from '../users/queries.ts';
import type { CacheScope } from './cache-scope.ts';

const CACHED_DAYS_AHEAD = 7;
const SECTION_HASH_LENGTH = 12;

async function getCacheScope(database: Database, caller: Caller, now: Instant): Promise<CacheScope> {
  const rows = await selectAccessibleShifts(database, caller)
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('cancelledAt', 'is', null)
    .where('plannedStart', '<=', addDays(now, CACHED_DAYS_AHEAD))
    .where((eb) => eb('status', '=', 'active').or('plannedEnd', '>', addDays(now, -1)))
    .orderBy('plannedStart')
    .orderBy('id')
    .execute();
  // Parsing drops the columns that change with every pass, which would change the section's hash.
  const shifts = v.parse(v.array(ShiftSchema), rows);
  return {
    caller,
    now,
    shifts,
    shiftIds: shifts.map(({ id }) => id),
    siteIds: [...new Set(shifts.map(({ siteId }) => siteId))],
  };
}

async function loadPatrolSections(database: Database, { caller, shifts, shiftIds, siteIds }: CacheScope) {
  const checkpointIds = shifts.flatMap((shift) => shift.routePlan?.checkpointIds ?? []);
  const sites = database.selectFrom('sites').selectAll().where(matchAny('id', siteIds));
  const checkpoints = database.selectFrom('checkpoints').selectAll().where(matchAny('id', checkpointIds));
  const passes = database
    .selectFrom('passes')
    .select(['id', 'shiftId', 'checkpointId', 'scannedAt', 'flags'])
    .where(matchAny('shiftId', shiftIds));
  return {
    profile: await getProfile(database, caller),
    shifts,
    sites: await sites.where('orgId', '=', caller.orgId).orderBy('id').execute(),
    checkpoints: await checkpoints.where('orgId', '=', caller.orgId).orderBy('id').execute(),
    passes: await passes
      .where('orgId', '=', caller.orgId)
      .orderBy('syncedAt')
      .orderBy('scannedAt')
      .orderBy('id')
      .execute(),
  };
}

/** Reads one snapshot, so that the sections agree with each other. */
function loadGuardCache(database: Database, caller: Caller, now: Instant): Promise<GuardCache> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const scope = await getCacheScope(transaction, caller, now);
      return {
        ...(await loadPatrolSections(transaction, scope)),
        ...(await loadEventSections(transaction, scope)),
        ...(await loadTaskSections(transaction, scope)),
        ...(await loadMessageSections(transaction, scope)),
        ...(await loadSafetySections(transaction, scope)),
      };
    });
}

export async function getChangedSections(
  database: Database,
  caller: Caller,
  knownHashes: string,
  now: Instant,
): Promise<GuardCacheResponse> {
  await database
    .updateTable('users')
    .set({ lastContactAt: now })
    .where('orgId', '=', caller.orgId)
    .where('id', '=', caller.userId)
    .execute();
  const sections = Object.entries(await loadGuardCache(database, caller, now)).map((entry) => ({
    entry,
    hash: hashText(JSON.stringify(entry)).slice(0, SECTION_HASH_LENGTH),
  }));
  return {
    hashes: sections.map(({ hash }) => hash).join('.'),
    changedSections: Object.fromEntries(
      sections.filter(({ hash }) => !knownHashes.includes(hash)).map(({ entry }) => entry),
    ),
  };
}
