import type { RoutePlan } from '@patrol/domain/schemas/routes';
import { type InferResult, sql } from 'kysely';
import { fetchInBatches, type ReportSource, selectReportShifts } from './queries.ts';

export type ComplianceShift = InferResult<ReturnType<typeof selectShifts>>[number] & { routePlan: RoutePlan | null };

function selectShifts(source: ReportSource) {
  const planKey = sql<string | null>`route_id || ' ' || (route_plan ->> 'version')`;
  return selectReportShifts(source).select(['routeName', 'passGrid', planKey.as('planKey')]);
}

function listRoutePlans({ transaction, caller }: ReportSource, planKeys: (string | null)[]) {
  const planKey = sql<string>`route_id || ' ' || version`;
  return transaction
    .selectFrom('routeVersions')
    .select(['plan', planKey.as('planKey')])
    .where('orgId', '=', caller.orgId)
    .where(sql<boolean>`${planKey} = any(${planKeys})`)
    .execute();
}

/** Each route plan is read once and shared by its shifts, because it is larger than the rest of a shift's row. */
export async function* fetchComplianceShifts(source: ReportSource): AsyncGenerator<ComplianceShift[]> {
  const plansByKey = new Map<string | null, RoutePlan | null>([[null, null]]);
  for await (const shifts of fetchInBatches(source.transaction, selectShifts(source))) {
    const newKeys = new Set(shifts.map((shift) => shift.planKey).filter((key) => !plansByKey.has(key)));
    if (newKeys.size > 0) {
      for (const { planKey, plan } of await listRoutePlans(source, [...newKeys])) plansByKey.set(planKey, plan);
    }
    yield shifts.map((shift) => Object.assign(shift, { routePlan: plansByKey.get(shift.planKey) ?? null }));
  }
}
