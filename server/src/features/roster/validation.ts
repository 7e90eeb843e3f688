import { findLengthError } from '@patrol/domain/rules/roster';
import type { ErrorCode } from '@patrol/domain/schemas/errors';
import type { ShiftInput } from '@patrol/domain/schemas/roster';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../http/api-error.ts';
import type { ShiftRow } from '../shifts/tables.ts';
import { findOverlaps, type Overlap } from './overlaps.ts';
import type { ShiftPlan } from './plan.ts';

interface PlanFieldError {
  field: keyof ShiftInput;
  code: ErrorCode;
}

type PlanError = PlanFieldError & Overlap;
type References = Awaited<ReturnType<typeof loadReferences>>;

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadReferences({ transaction }: Write, caller: Caller, plans: ShiftPlan[]) {
  function matchReferenced(table: 'sites' | 'routes' | 'users', field: keyof ShiftInput) {
    const ids = [...new Set(plans.flatMap(({ next }) => next[field] ?? []))];
    return sql<boolean>`${matchScope(caller, table)} and ${matchAny('id', ids)} and deleted_at is null`;
  }

  const sites = transaction.selectFrom('sites').where(matchReferenced('sites', 'siteId')).forKeyShare();
  const routes = transaction.selectFrom('routes').where(matchReferenced('routes', 'routeId')).forKeyShare();
  const users = transaction.selectFrom('users').where(matchReferenced('users', 'guardId')).forKeyShare();
  return {
    sites: indexById(await sites.select(['id', 'archived']).execute()),
    routes: indexById(await routes.select(['id', 'siteId', 'archived']).execute()),
    users: indexById(await users.select(['id', 'role', 'active']).execute()),
  };
}

function findSiteIdError({ current, next }: ShiftPlan, { sites }: References): ErrorCode | null {
  if (next.siteId === current?.siteId) return null;
  const site = sites.get(next.siteId);
  if (site === undefined) return 'not_found';
  if (current !== undefined) return 'site_immutable';
  return site.archived ? 'record_archived' : null;
}

function findRouteIdError({ current, next }: ShiftPlan, { routes }: References): ErrorCode | null {
  if (next.routeId === current?.routeId) return null;
  // The phone may hold passes of the old route, which the server would reject after a change.
  if (current?.actualStart) return 'shift_already_started';
  if (next.routeId === null) return null;
  const route = routes.get(next.routeId);
  if (route === undefined) return 'not_found';
  if (route.siteId !== next.siteId) return 'other_site';
  return route.archived ? 'record_archived' : null;
}

function findGuardIdError({ current, next }: ShiftPlan, { users }: References): ErrorCode | null {
  if (next.guardId === current?.guardId) return null;
  if (current?.actualStart) return 'shift_already_started';
  if (next.guardId === null) return null;
  const user = users.get(next.guardId);
  if (user === undefined) return 'not_found';
  return user.role === 'guard' && user.active ? null : 'not_an_active_guard';
}

function findFieldErrors(plan: ShiftPlan, references: References): PlanFieldError[] {
  const results = [
    ['siteId', findSiteIdError(plan, references)],
    ['routeId', findRouteIdError(plan, references)],
    ['guardId', findGuardIdError(plan, references)],
    ['plannedEnd', findLengthError(plan.next)],
  ] as const;
  return results.flatMap(([field, code]) => (code === null ? [] : { field, code }));
}

/** Checks any number of plans in four queries. The caller holds lockRoster. */
export async function findPlanErrors(write: Write, caller: Caller, plans: ShiftPlan[]): Promise<PlanError[]> {
  const references = await loadReferences(write, caller, plans);
  const errors = plans.flatMap((plan, index) =>
    findFieldErrors(plan, references).map((error) => ({ ...error, index })),
  );
  const invalidIndexes = new Set<number | undefined>(errors.map(({ index }) => index));
  const overlapErrors = (await findOverlaps(write, caller, plans))
    .filter(({ index, otherIndex }) => !invalidIndexes.has(index) && !invalidIndexes.has(otherIndex))
    .map((overlap): PlanError => ({ ...overlap, field: 'guardId', code: 'shift_overlap' }));
  return [...errors, ...overlapErrors];
}

export function assertNotCancelled({ id, cancelledAt }: ShiftRow): void {
  if (cancelledAt !== null) throw new ApiError('shift_cancelled', `shift ${id} was cancelled at ${cancelledAt}`);
}

export async function assertValidPlans(write: Write, caller: Caller, plans: ShiftPlan[]): Promise<void> {
  const [error] = await findPlanErrors(write, caller, plans);
  if (error === undefined) return;
  const { index, field, code, otherShift } = error;
  const value = String(plans[index]?.next[field]);
  if (code === 'not_found') throw createNotFoundError(field, value);
  if (otherShift === undefined) throw createFieldError(field, code);
  const { id, siteName, plannedStart, plannedEnd } = otherShift;
  const shiftName = id === null ? 'a shift at another site' : `shift ${id} at ${siteName}`;
  throw new ApiError(code, `guardId ${value} has ${shiftName} from ${plannedStart} to ${plannedEnd}`, { otherShift });
}
