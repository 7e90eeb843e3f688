import type { ActiveVisit } from '@patrol/domain/schemas/events';
import { useCacheSection, useOperations } from '../outbox/use-guard-client.ts';

/** The site's visits without a check-out, oldest first: the cache with the outbox applied on top. */
export function useActiveVisits(siteId: string): ActiveVisit[] {
  const cachedVisits = useCacheSection('activeVisits').filter((visit) => visit.siteId === siteId);
  const siteShifts = useCacheSection('shifts').filter((shift) => shift.siteId === siteId);
  const checkedOutIds = new Set(useOperations('checkOutVisit').map(({ payload }) => payload.eventId));
  const queuedVisits = useOperations('createEvent')
    .filter(({ payload }) => payload.type === 'visit' && siteShifts.some(({ id }) => id === payload.shiftId))
    .filter((entry) => !cachedVisits.some(({ id }) => id === entry.id))
    .map(({ id, payload }) => ({ ...payload, id, siteId }));
  return [...cachedVisits, ...queuedVisits].filter(({ id }) => !checkedOutIds.has(id));
}
