import { findCheckpointError } from '@patrol/domain/rules/record-errors';
import { type Checkpoint, CheckpointInputSchema } from '@patrol/domain/schemas/checkpoints';
import type { ImportField } from '@patrol/domain/schemas/imports';
import { nanoid } from 'nanoid';
import { updateRecords } from '../records/bulk-update.ts';
import { insertRecords } from '../records/queries.ts';
import { publishSiteChange } from '../sites/queries.ts';
import {
  createDuplicateCheck,
  type ImportRow,
  parseRow,
  readDecimal,
  readInteger,
  readMatch,
  readReference,
  rejectCell,
} from './cells.ts';
import { type CheckpointPlan, planRoutes, storeRoutes } from './checkpoint-routes.ts';
import {
  getChangedFields,
  type ImportContext,
  type ImportPlan,
  loadRecords,
  planRows,
  refreshStatistics,
  selectCreations,
  selectUpdates,
} from './import-plan.ts';
import { indexRecords, indexSiteRecords, normaliseName } from './names.ts';

function rejectDuplicateTags(plans: CheckpointPlan[], storedCheckpoints: Checkpoint[]): void {
  for (const field of ['nfcUid', 'qrValue'] as const) {
    const ownersByTag = new Map(storedCheckpoints.map((checkpoint) => [checkpoint[field], checkpoint]));
    const rejectDuplicate = createDuplicateCheck(field, 'duplicate_tag');
    for (const { row, current, next } of plans) {
      const tag = next[field];
      if (tag === null) continue;
      if (ownersByTag.has(tag) && ownersByTag.get(tag) !== current) rejectCell(row, field, 'duplicate_tag');
      else rejectDuplicate(row, tag);
    }
  }
}

async function planCheckpoints(context: ImportContext, rows: ImportRow[]): Promise<CheckpointPlan[]> {
  const findSites = indexRecords(await loadRecords(context, 'sites'));
  const storedCheckpoints = await loadRecords(context, 'checkpoints');
  const getCheckpointIndex = indexSiteRecords(storedCheckpoints);
  const rejectDuplicate = createDuplicateCheck('name');

  const plans = await planRows(rows, (row): CheckpointPlan | undefined => {
    const site = readReference(row, 'siteId', findSites);
    const current = site && readMatch(row, 'name', getCheckpointIndex(site.id));
    if (site?.archived) rejectCell(row, 'siteId', 'site_archived');
    if (current?.archived) rejectCell(row, 'name', 'record_archived');
    const defaults = { qrValue: row.cells.nfcUid === undefined ? nanoid() : null };
    const next = parseRow(row, CheckpointInputSchema, current ?? defaults, {
      ...row.cells,
      name: current?.name ?? row.cells.name,
      siteId: site?.id,
      lat: readDecimal(row, 'lat'),
      lng: readDecimal(row, 'lng'),
      toleranceM: readInteger(row, 'toleranceM'),
    });
    if (next === undefined) return undefined;
    const error = findCheckpointError(next);
    if (error !== null) return rejectCell(row, error.field as ImportField, error.code);
    rejectDuplicate(row, `${next.siteId} ${normaliseName(next.name)}`);
    const position = next.lat === null ? null : `${next.lat}, ${next.lng}`;
    const describeRecord = () => [next.name, site?.name, row.cells.routeId, next.nfcUid, position];
    return { row, current, next, changedFields: getChangedFields(current, next), describeRecord };
  });
  rejectDuplicateTags(plans, storedCheckpoints);
  return plans;
}

export async function planCheckpointImport(context: ImportContext, rows: ImportRow[]): Promise<ImportPlan> {
  const { write } = context;
  const checkpointPlans = await planCheckpoints(context, rows);
  const routePlans = await planRoutes(context, checkpointPlans);

  async function storeRecords(): Promise<void> {
    const updates = selectUpdates(checkpointPlans);
    await updateRecords(write, 'checkpoints', updates);
    for (const siteId of new Set(updates.map(({ current }) => current.siteId))) await publishSiteChange(write, siteId);
    const creations = selectCreations(checkpointPlans);
    const newCheckpoints = await insertRecords(write, 'checkpoints', creations);
    await refreshStatistics(write, 'checkpoints', newCheckpoints.length);
    const newIds = new Map(newCheckpoints.map(({ id }, index) => [creations[index], id]));
    await storeRoutes(context, routePlans, ({ current, next }) => current?.id ?? (newIds.get(next) as string));
  }

  const routeChanges = routePlans.flatMap(({ changes }) => changes);
  const routeChangesByRow = Map.groupBy(routeChanges, ([row]) => row);
  const rowPlans = checkpointPlans.map((plan) => {
    const routeFields = routeChangesByRow.get(plan.row)?.map(([, field]) => field) ?? [];
    return { ...plan, changedFields: [...plan.changedFields, ...routeFields] };
  });
  return { rowPlans, storeRecords };
}
