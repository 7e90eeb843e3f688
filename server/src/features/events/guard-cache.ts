import type { GuardCache } from '@patrol/domain/schemas/guard-cache';
import { sql } from 'kysely';
import { matchScope } from '../../access/scope.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import type { CacheScope } from '../guard-cache/cache-scope.ts';

// A section is transferred whole whenever it changes, and a list row shows only this much.
const TEXT_EXCERPT = sql<string>`left(text, 120)`.as('text');

export async function loadEventSections(
  database: Database,
  { caller, shiftIds, siteIds }: CacheScope,
): Promise<Pick<GuardCache, 'events' | 'activeVisits'>> {
  const excerpts = database
    .selectFrom('events')
    .select(['id', 'createdAt', TEXT_EXCERPT])
    .orderBy('createdAt')
    .orderBy('id');
  const ownEvents = excerpts
    .select(['number', 'shiftId', 'type', 'category', 'status'])
    .where(matchScope(caller, 'events'))
    .where(matchAny('shiftId', shiftIds))
    .where('type', '!=', 'visit');
  const activeVisits = excerpts
    .select(['siteId', 'visitorName'])
    .where('orgId', '=', caller.orgId)
    .where(matchAny('siteId', siteIds))
    .where('type', '=', 'visit')
    .where('checkedOutAt', 'is', null);
  return {
    events: await ownEvents.execute(),
    activeVisits: caller.modules.includes('visitors') ? await activeVisits.execute() : [],
  };
}
