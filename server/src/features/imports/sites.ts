import { SiteInputSchema } from '@patrol/domain/schemas/sites';
import { updateRecords } from '../records/bulk-update.ts';
import { insertRecords } from '../records/queries.ts';
import { publishSiteChange } from '../sites/queries.ts';
import { getInstructionsVersion } from '../sites/service.ts';
import {
  createDuplicateCheck,
  type ImportRow,
  parseRow,
  readBoolean,
  readDecimal,
  readInteger,
  readMatch,
  readPercent,
  readReference,
  rejectCell,
} from './cells.ts';
import {
  getChangedFields,
  type ImportContext,
  type ImportPlan,
  loadRecords,
  planRows,
  selectCreations,
  selectUpdates,
} from './import-plan.ts';
import { indexRecords, normaliseName } from './names.ts';

export async function planSiteImport(context: ImportContext, rows: ImportRow[]): Promise<ImportPlan> {
  const { write } = context;
  const findSites = indexRecords(await loadRecords(context, 'sites'));
  const findClients = indexRecords(await loadRecords(context, 'clients'));
  const rejectDuplicate = createDuplicateCheck('name');

  const rowPlans = await planRows(rows, (row) => {
    const current = readMatch(row, 'name', findSites);
    const client = readReference(row, 'clientId', findClients);
    if (current?.archived) rejectCell(row, 'name', 'record_archived');
    if (client?.archived && client.id !== current?.clientId) rejectCell(row, 'clientId', 'record_archived');
    const next = parseRow(row, SiteInputSchema, current, {
      ...row.cells,
      name: current?.name ?? row.cells.name,
      clientId: client?.id,
      lat: readDecimal(row, 'lat'),
      lng: readDecimal(row, 'lng'),
      contractTargetPercent: readPercent(row, 'contractTargetPercent'),
      welfareCheckMinutes: readInteger(row, 'welfareCheckMinutes'),
      allowManualPass: readBoolean(row, 'allowManualPass'),
    });
    if (next === undefined) return undefined;
    rejectDuplicate(row, normaliseName(next.name));
    const describeRecord = () => [next.name, client?.name, `${next.lat}, ${next.lng}`, next.timezone];
    return { row, current, next, changedFields: getChangedFields(current, next), describeRecord };
  });

  async function storeRecords(): Promise<void> {
    const creations = selectCreations(rowPlans).map((values) => ({ ...values, instructionsVersion: 1 }));
    for (const { id } of await insertRecords(write, 'sites', creations)) {
      write.publishChange({ topic: 'sites', id, siteId: id, guardId: null });
    }
    const updates = selectUpdates(rowPlans).map(({ current, values }) => ({
      current,
      values: { ...values, instructionsVersion: getInstructionsVersion(current, values) },
    }));
    await updateRecords(write, 'sites', updates);
    for (const { current } of updates) await publishSiteChange(write, current.id);
  }

  return { rowPlans, storeRecords };
}
