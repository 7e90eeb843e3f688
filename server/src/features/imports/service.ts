import { getFormatter } from '@patrol/domain/locales/format';
import type { ImportQuery, ImportResult } from '@patrol/domain/schemas/imports';
import type { Caller } from '../../access/caller.ts';
import type { ServerContext } from '../../context.ts';
import { runWrite } from '../../database/write.ts';
import { getTranslator } from '../../translator.ts';
import { lockOrganisation } from '../organisation/queries.ts';
import { getAccessibleRecord } from '../records/queries.ts';
import { planCheckpointImport } from './checkpoints.ts';
import { assertNoErrors, collectErrors } from './errors.ts';
import { readTable } from './read-table.ts';
import { planShiftImport } from './shifts.ts';
import { planSiteImport } from './sites.ts';
import { summarisePlans } from './summary.ts';
import { planUserImport } from './users.ts';
import type { ImportFile } from './worker.ts';

const PLANNERS = {
  sites: planSiteImport,
  checkpoints: planCheckpointImport,
  users: planUserImport,
  shifts: planShiftImport,
};

/** Stores every row of the file or none. */
export async function importFile(
  context: ServerContext,
  caller: Caller,
  file: ImportFile,
  { siteId, dryRun }: ImportQuery,
): Promise<ImportResult> {
  if (siteId !== undefined) await getAccessibleRecord(context.database, caller, 'sites', siteId);
  const locale = { t: getTranslator(caller.language), formatter: getFormatter(caller.language) };
  const table = await readTable(file);
  assertNoErrors(locale, table.structureErrors);
  const rows = table.rows.map(({ number, cells }) => ({ number, cells: { siteId, ...cells }, errors: {} }));

  return runWrite(context, caller, async (write) => {
    // Names are not unique in the database, so two concurrent copies of a file would both create its records.
    await lockOrganisation(write);
    const { rowPlans, storeRecords } = await PLANNERS[file.collection]({ ...locale, write, caller }, rows);
    assertNoErrors(locale, collectErrors(locale.t, table, rows));
    if (!dryRun) await storeRecords();
    return summarisePlans(locale.t, table, rowPlans);
  });
}
