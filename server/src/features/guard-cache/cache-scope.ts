import type { Instant } from '@patrol/domain/rules/time';
import type { Shift } from '@patrol/domain/schemas/shifts';
import type { Caller } from '../../access/caller.ts';

/** What a feature needs to load its sections of the guard cache. */
export interface CacheScope {
  caller: Caller;
  now: Instant;
  /** The guard's shifts that are running, ended within the last day, or start within the next 7 days. */
  shifts: Shift[];
  shiftIds: string[];
  siteIds: string[];
}
