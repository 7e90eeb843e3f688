import { MAX_ROUTE_CHECKPOINT_COUNT } from '@patrol/domain/limits';
import { findRouteError } from '@patrol/domain/rules/record-errors';
import type { Checkpoint, CheckpointInput } from '@patrol/domain/schemas/checkpoints';
import { type Route, RouteInputSchema } from '@patrol/domain/schemas/routes';
import * as v from 'valibot';
import { createRoute, updateRoute } from '../patrol-routes/service.ts';
import { type ImportRow, parseRow, readInteger, readMatch, rejectCell } from './cells.ts';
import { getChangedFields, type ImportContext, loadRecords, planRows, type RowPlan } from './import-plan.ts';
import { indexSiteRecords, normaliseName } from './names.ts';

export type CheckpointPlan = RowPlan<Checkpoint, CheckpointInput>;

interface RouteImportPlan {
  current: Route | undefined;
  values: Pick<Route, 'siteId' | 'name' | 'maxMinutes' | 'repeatEveryMinutes'>;
  /** The checkpoints to append, in the order of the file. */
  additions: CheckpointPlan[];
  /** The route's columns that each row changes. */
  changes: [ImportRow, string][];
}

const RouteCellsSchema = v.object({
  ...v.pick(RouteInputSchema, ['maxMinutes', 'repeatEveryMinutes']).entries,
  routeId: RouteInputSchema.entries.name,
});

/** A route's value may be given in any of its rows, but they must agree. */
function readSharedValue(rows: ImportRow[], field: 'maxMinutes' | 'repeatEveryMinutes'): number | undefined {
  const [firstRow, ...otherRows] = rows.filter(({ cells }) => cells[field] !== undefined);
  const value = firstRow && readInteger(firstRow, field);
  for (const row of otherRows.filter((otherRow) => readInteger(otherRow, field) !== value)) {
    rejectCell(row, field, 'conflicting_route_value', { otherRowNumber: firstRow?.number });
  }
  return value;
}

function planRoute(first: CheckpointPlan, members: CheckpointPlan[], current?: Route): RouteImportPlan | undefined {
  const rows = members.map(({ row }) => row);
  if (current?.archived) rejectCell(first.row, 'routeId', 'record_archived');
  const cells = parseRow(first.row, RouteCellsSchema, current, {
    routeId: current?.name ?? first.row.cells.routeId,
    maxMinutes: readSharedValue(rows, 'maxMinutes'),
    repeatEveryMinutes: readSharedValue(rows, 'repeatEveryMinutes'),
  });
  if (cells === undefined) return undefined;
  const { routeId: name, ...timing } = cells;
  const error = findRouteError(timing);
  if (error !== null) return rejectCell(first.row, 'repeatEveryMinutes', error.code);

  const storedIds = new Set<string | undefined>(current?.checkpointIds);
  const additions = members.filter((member) => !storedIds.has(member.current?.id));
  const firstSurplus = additions[MAX_ROUTE_CHECKPOINT_COUNT - storedIds.size];
  if (firstSurplus !== undefined) return rejectCell(firstSurplus.row, 'routeId', 'route_checkpoint_count');
  const changes: RouteImportPlan['changes'] = additions.map(({ row }) => [row, 'routeId']);
  for (const field of getChangedFields(current, timing)) changes.push([first.row, field]);
  const values = { ...timing, name, siteId: first.next.siteId };
  return changes.length === 0 ? undefined : { current, values, additions, changes };
}

/** The routes that the `routeId` column creates or extends. It never removes or reorders a route's checkpoints. */
export async function planRoutes(
  context: ImportContext,
  checkpointPlans: CheckpointPlan[],
): Promise<RouteImportPlan[]> {
  const getRouteIndex = indexSiteRecords(await loadRecords(context, 'routes'));
  const findRoute = ({ row, next }: CheckpointPlan) => readMatch(row, 'routeId', getRouteIndex(next.siteId));
  const membersByRoute = Map.groupBy(
    checkpointPlans.filter(({ row }) => row.cells.routeId !== undefined),
    (plan) => findRoute(plan)?.id ?? `${plan.next.siteId} ${normaliseName(plan.row.cells.routeId ?? '')}`,
  );
  return planRows([...membersByRoute.values()], (members) => {
    const [first] = members;
    return first && planRoute(first, members, findRoute(first));
  });
}

export async function storeRoutes(
  { write, caller }: ImportContext,
  routePlans: RouteImportPlan[],
  getCheckpointId: (plan: CheckpointPlan) => string,
): Promise<void> {
  for (const { current, values, additions } of routePlans) {
    const checkpointIds = [...(current?.checkpointIds ?? []), ...additions.map(getCheckpointId)];
    if (current === undefined) await createRoute(write, caller, { ...values, checkpointIds, archived: false });
    else await updateRoute(write, caller, current.id, { ...values, checkpointIds, version: current.version });
  }
}
