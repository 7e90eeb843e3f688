import type { ServerContext } from '../../src/context.ts';
import { SHIFT_SCHEDULED_JOBS } from '../../src/features/shifts/jobs.ts';
import { createDemoAdmin, DEMO_EMAILS } from './accounts.ts';
import { createDemoAgency } from './agency.ts';
import { createDemoApi, type DemoApi } from './demo-api.ts';
import { advancePatrols } from './patrols.ts';
import { planRoster } from './roster.ts';
import { addScenarios } from './scenarios.ts';

const ADVANCE_INTERVAL_MS = 60_000;

/** The user may have edited or archived what the demo relies on, which must not stop the server. */
function printDemoError(error: Error): void {
  console.warn(`The demo data could not be updated: ${error.message}`);
}

/** Creates the demo in an empty database, and brings its roster and patrols up to the present. */
export async function prepareDemo(context: ServerContext, api: DemoApi): Promise<void> {
  const { database } = context;
  const isFirstStart = (await database.selectFrom('organisations').select('id').executeTakeFirst()) === undefined;
  if (isFirstStart) {
    await createDemoAdmin(context, 'New Agency', 'Nico Neumann', DEMO_EMAILS.newAdmin);
    const agency = await createDemoAgency(context, api);
    await planRoster(database, api);
    await advancePatrols(database, api);
    await addScenarios({ ...agency, context, api });
    // Otherwise the missed shift of the scenarios would stay planned until the first tick of the schedule.
    for (const job of SHIFT_SCHEDULED_JOBS) await job.run(context);
  } else {
    await planRoster(database, api).catch(printDemoError);
    await advancePatrols(database, api).catch(printDemoError);
  }
}

/** Prepares the demo and keeps its guards patrolling. */
export async function startDemo(context: ServerContext): Promise<void> {
  const api = await createDemoApi(context);
  await prepareDemo(context, api);
  setInterval(() => advancePatrols(context.database, api).catch(printDemoError), ADVANCE_INTERVAL_MS).unref();
}
