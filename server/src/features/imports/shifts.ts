import { describeDuration } from '@patrol/domain/locales/describe';
import { getPlannedMinutes } from '@patrol/domain/rules/roster';
import type { Instant } from '@patrol/domain/rules/time';
import type { ShiftInput } from '@patrol/domain/schemas/roster';
import type { Route } from '@patrol/domain/schemas/routes';
import type { Site } from '@patrol/domain/schemas/sites';
import type { User } from '@patrol/domain/schemas/users';
import { lockRoster, type PlannedShift } from '../roster/plan.ts';
import { storePlans } from '../roster/store-plans.ts';
import { findPlanErrors } from '../roster/validation.ts';
import { createDuplicateCheck, hasErrors, type ImportRow, readReference, rejectCell } from './cells.ts';
import { findDateOrder, readPlannedTimes } from './dates.ts';
import {
  getChangedFields,
  type ImportContext,
  type ImportPlan,
  loadRecords,
  planRows,
  refreshStatistics,
  type RowPlan,
} from './import-plan.ts';
import { indexByName, indexRecords, indexSiteRecords } from './names.ts';
import { getShiftKey, isSameMinute, loadShiftsByKey, lockShifts } from './stored-shifts.ts';
import { loadUsers } from './users.ts';

interface ShiftCells {
  row: ImportRow;
  site: Site;
  route: Route | undefined;
  guard: User | undefined;
  plannedStart: Instant;
  plannedEnd: Instant | undefined;
}

type ShiftRowPlan = RowPlan<PlannedShift, ShiftInput>;

async function readShiftCells(context: ImportContext, rows: ImportRow[]): Promise<ShiftCells[]> {
  const findSites = indexRecords(await loadRecords(context, 'sites'));
  const getRouteIndex = indexSiteRecords(await loadRecords(context, 'routes'));
  const findUsers = indexByName(await loadUsers(context), ({ id, name, email }) => [id, name, email]);
  const dateOrder = findDateOrder(rows);

  return planRows(rows, (row) => {
    const site = readReference(row, 'siteId', findSites) ?? rejectCell(row, 'siteId', 'required');
    const route = site && readReference(row, 'routeId', getRouteIndex(site.id));
    const guard = readReference(row, row.cells.email === undefined ? 'guardId' : 'email', findUsers);
    // An export has both columns, and someone may have changed only the name.
    if (guard && !findUsers(row.cells.guardId ?? guard.id).includes(guard)) rejectCell(row, 'email', 'guard_mismatch');
    const { plannedStart, plannedEnd } = readPlannedTimes(row, site?.timezone ?? 'UTC', dateOrder);
    if (site === undefined || plannedStart === undefined || hasErrors(row)) return undefined;
    return { row, site, route, guard, plannedStart, plannedEnd };
  });
}

function planShift({ t, formatter }: ImportContext, cells: ShiftCells, current?: PlannedShift) {
  const { row, site, route, guard } = cells;
  const plannedEnd = cells.plannedEnd ?? current?.plannedEnd;
  if (plannedEnd === undefined) return rejectCell(row, 'plannedEnd', 'required');
  const next = {
    siteId: site.id,
    routeId: route?.id ?? current?.routeId ?? null,
    guardId: guard?.id ?? null,
    plannedStart: current?.plannedStart ?? cells.plannedStart,
    plannedEnd: current && isSameMinute(current.plannedEnd, plannedEnd) ? current.plannedEnd : plannedEnd,
  };
  const describeRecord = () => [
    `${site.name} · ${guard?.name ?? t('roster.unassigned')}`,
    formatter.formatDate(next.plannedStart, site.timezone),
    formatter.formatTimeRange(next.plannedStart, next.plannedEnd, site.timezone),
    describeDuration(t, getPlannedMinutes(next)),
    next.routeId === null ? t('roster.noRoute') : route?.name,
  ];
  return { row, current, next, changedFields: getChangedFields(current, next), describeRecord };
}

/** Prefers a shift that already has the row's values, so that the order of the rows does not matter. */
function removeBestMatch(candidates: PlannedShift[], { route, plannedEnd }: ShiftCells): PlannedShift | undefined {
  const equalIndex = candidates.findIndex(
    (shift) => shift.plannedEnd === plannedEnd && shift.routeId === (route?.id ?? null),
  );
  return candidates.splice(Math.max(equalIndex, 0), 1)[0];
}

async function planShifts(context: ImportContext, rows: ImportRow[]): Promise<ShiftRowPlan[]> {
  const shiftCells = await readShiftCells(context, rows);
  await lockRoster(context.write);
  const storedShiftsByKey = await loadShiftsByKey(context, shiftCells);
  const rejectDuplicate = createDuplicateCheck('plannedStart');
  return planRows(shiftCells, (cells) => {
    const key = getShiftKey({
      siteId: cells.site.id,
      guardId: cells.guard?.id ?? null,
      plannedStart: cells.plannedStart,
    });
    // Equal rows without a guard are several open posts. Each matches one stored shift.
    if (cells.guard !== undefined) rejectDuplicate(cells.row, key);
    if (hasErrors(cells.row)) return undefined;
    return planShift(context, cells, removeBestMatch(storedShiftsByKey.get(key) ?? [], cells));
  });
}

export async function planShiftImport(context: ImportContext, rows: ImportRow[]): Promise<ImportPlan> {
  const { write, caller } = context;
  const rowPlans = await planShifts(context, rows);
  const writingPlans = rowPlans.filter(({ current, changedFields }) => !current || changedFields.length > 0);
  // Only the shifts that change are locked, so that an import does not delay the passes of running shifts.
  const changedIds = writingPlans.flatMap(({ current }) => current?.id ?? []);
  const lockedShiftsById = await lockShifts(context, changedIds);
  const plans = writingPlans.map(({ current, next }) => ({
    current: current && lockedShiftsById.get(current.id),
    next,
  }));

  for (const { index, field, code, otherShift, otherIndex } of await findPlanErrors(write, caller, plans)) {
    const { row } = writingPlans[index] as ShiftRowPlan;
    const otherRowNumber = otherIndex === undefined ? undefined : writingPlans[otherIndex]?.row.number;
    const column = field === 'guardId' && row.cells.guardId === undefined ? 'email' : field;
    rejectCell(row, column, code, { otherShift, otherRowNumber });
  }
  return {
    rowPlans,
    async storeRecords() {
      const newIds = await storePlans(write, plans);
      await refreshStatistics(write, 'shifts', newIds.length);
    },
  };
}
