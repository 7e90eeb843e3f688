import { addDays, type Instant } from '@patrol/domain/rules/time';
import { type Shift, ShiftSchema } from '@patrol/domain/schemas/shifts';
import * as v from 'valibot';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';

/** What a feature needs to load its sections of the guard cache. */
export interface CacheScope {
  caller: Caller;
  now: Instant;
  /** The guard's shifts that are running, ended within the last day, or start within the next 7 days. */
  shifts: Shift[];
  shiftIds: string[];
  siteIds: string[];
}

const CACHED_DAYS_AHEAD = 7;

export async function getCacheScope(database: Database, caller: Caller, now: Instant): Promise<CacheScope> {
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
