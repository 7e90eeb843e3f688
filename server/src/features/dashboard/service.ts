import { getCurrentRound, getDelayReason } from '@patrol/domain/rules/live-shift';
import { getShiftSummary } from '@patrol/domain/rules/progress';
import type { Instant } from '@patrol/domain/rules/time';
import {
  ATTENTION_REASONS,
  type Dashboard,
  SITE_STATES,
  type SiteState,
  URGENT_REASONS,
} from '@patrol/domain/schemas/dashboard';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import {
  countRecentRejections,
  listActiveShifts,
  listSiteLocations,
  listUpcomingShifts,
  listUrgentRecords,
} from './queries.ts';

const MAX_LIVE_SHIFT_COUNT = 100;
const MAX_UPCOMING_SHIFT_COUNT = 20;
const MAX_SITE_COUNT = 200;
const MAX_URGENT_RECORD_COUNT = 50;

function truncateList<Item>(items: Item[], maxCount: number) {
  return { items: items.slice(0, maxCount), totalCount: items.length };
}

/** The sort is stable, so items of equal priority keep their position between refetches. */
function sortByPriority<Item, Key extends keyof Item>(items: Item[], key: Key, priorities: readonly Item[Key][]) {
  return items.toSorted((first, second) => priorities.indexOf(first[key]) - priorities.indexOf(second[key]));
}

function collectSiteIds(records: { siteId: string }[]): Set<string> {
  return new Set(records.map(({ siteId }) => siteId));
}

export async function loadDashboard(database: Database, caller: Caller, now: Instant): Promise<Dashboard> {
  const [activeShifts, upcomingShifts, urgentRecords, siteLocations, rejectedOperationCount] = await Promise.all([
    listActiveShifts(database, caller),
    listUpcomingShifts(database, caller, now),
    listUrgentRecords(database, caller),
    listSiteLocations(database, caller),
    countRecentRejections(database, caller, now),
  ]);

  const urgentRecordsByShift = Map.groupBy(
    sortByPriority(urgentRecords, 'reason', URGENT_REASONS),
    ({ shiftId }) => shiftId,
  );
  const evaluations = activeShifts.map((shift) => {
    const round = getCurrentRound(shift, now);
    const delayReason = getDelayReason(round, now);
    const attentionReason = urgentRecordsByShift.get(shift.id)?.[0]?.reason ?? delayReason;
    return { shift, round, attentionReason, isBehind: delayReason !== null };
  });
  const liveShifts = sortByPriority(evaluations, 'attentionReason', [...ATTENTION_REASONS, null])
    .slice(0, MAX_LIVE_SHIFT_COUNT)
    .map(({ shift, round, attentionReason }) => {
      return { ...shift, round, attentionReason, progressPercent: getShiftSummary(shift, now).progressPercent };
    });

  const behindShifts = evaluations.filter(({ isBehind }) => isBehind).map(({ shift }) => shift);
  const notStartedShifts = upcomingShifts.filter(({ plannedStart }) => plannedStart < now);
  const dueShifts = upcomingShifts.filter(({ guardName }) => guardName !== null);
  const unassignedShifts = upcomingShifts.filter(({ guardName }) => guardName === null);

  const siteIdsByState: Partial<Record<SiteState, Set<string>>> = {
    urgent: collectSiteIds(urgentRecords),
    behind: collectSiteIds([...behindShifts, ...notStartedShifts]),
    staffed: collectSiteIds(activeShifts),
  };
  const sites = siteLocations.map((site) => ({
    ...site,
    state: SITE_STATES.find((state) => siteIdsByState[state]?.has(site.id)) ?? 'idle',
  }));

  return {
    liveShifts: { items: liveShifts, totalCount: activeShifts.length },
    dueShifts: truncateList(dueShifts, MAX_UPCOMING_SHIFT_COUNT),
    unassignedShifts: truncateList(unassignedShifts, MAX_UPCOMING_SHIFT_COUNT),
    sites: truncateList(sortByPriority(sites, 'state', SITE_STATES), MAX_SITE_COUNT),
    urgentAlertCount: urgentRecords.filter(({ reason }) => reason !== 'urgent_event').length,
    urgentEventCount: urgentRecords.filter(({ reason }) => reason === 'urgent_event').length,
    behindCount: behindShifts.length,
    notStartedCount: notStartedShifts.length,
    rejectedOperationCount,
  };
}

export async function loadUnacknowledgedRecords(database: Database, caller: Caller) {
  const openRecords = (await listUrgentRecords(database, caller)).filter(({ isOpen }) => isOpen);
  return truncateList(sortByPriority(openRecords, 'reason', URGENT_REASONS), MAX_URGENT_RECORD_COUNT);
}
