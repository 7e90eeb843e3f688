import { getCheckpointStates } from '@patrol/domain/rules/progress';
import type { RoutePlan } from '@patrol/domain/schemas/routes';
import type { CheckpointState } from '@patrol/domain/schemas/shifts';
import { type InferResult, sql } from 'kysely';
import { forEachBatch } from './cursor.ts';
import { type ReportSource, selectReportShifts } from './queries.ts';

export type ComplianceShift = InferResult<ReturnType<typeof selectShifts>>[number] & {
  routePlan: RoutePlan | null;
  statesByRound: CheckpointState[][];
};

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
export function forEachShiftBatch(
  source: ReportSource,
  processShifts: (shifts: ComplianceShift[]) => Promise<void>,
): Promise<void> {
  const plansByKey = new Map<string | null, RoutePlan | null>([[null, null]]);
  return forEachBatch(source.transaction, selectShifts(source), async (records) => {
    const newKeys = new Set(records.map((record) => record.planKey).filter((key) => !plansByKey.has(key)));
    if (newKeys.size > 0) {
      for (const { planKey, plan } of await listRoutePlans(source, [...newKeys])) plansByKey.set(planKey, plan);
    }
    const shifts = records.map((record) => {
      const shift = Object.assign(record, { routePlan: plansByKey.get(record.planKey) ?? null });
      return Object.assign(shift, { statesByRound: getCheckpointStates(shift, source.header.generatedAt) });
    });
    await processShifts(shifts);
  });
}
