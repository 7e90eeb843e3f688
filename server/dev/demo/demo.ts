import { addDays, getSystemTime } from '@patrol/domain/rules/time';
import type { User } from '@patrol/domain/schemas/users';
import type { ServerContext } from '../../src/context.ts';
import type { Database } from '../../src/database/connection.ts';
import { selectUsers } from '../../src/features/users/queries.ts';
import { createDemoAdmin, DEMO_EMAILS, SIMULATED_GUARD_DOMAIN } from './accounts.ts';
import { createDemoAgency } from './agency.ts';
import { createDemoApi, type DemoApi } from './demo-api.ts';
import { advancePatrols } from './patrols.ts';
import { planSiteShifts, planStartableShift } from './roster.ts';

const ADVANCE_INTERVAL_MS = 60_000;

function getDemoUser(database: Database, account: keyof typeof DEMO_EMAILS): Promise<User> {
  return selectUsers(database).where('email', '=', DEMO_EMAILS[account]).executeTakeFirstOrThrow();
}

function getSimulatedGuards(database: Database): Promise<User[]> {
  return selectUsers(database)
    .where('email', 'like', `%${SIMULATED_GUARD_DOMAIN}`)
    .where('active', '=', true)
    .orderBy('name')
    .execute();
}

async function planRoster(database: Database, api: DemoApi): Promise<void> {
  const admin = await getDemoUser(database, 'admin');
  const routes = await database
    .selectFrom('routes')
    .selectAll()
    .where('orgId', '=', admin.orgId)
    .where('archived', '=', false)
    .orderBy('createdAt')
    .execute();
  for (const [siteId, guards] of Map.groupBy(await getSimulatedGuards(database), ({ siteIds }) => siteIds[0])) {
    const route = routes.find((candidate) => candidate.siteId === siteId);
    if (route !== undefined) await planSiteShifts(api, admin, route, guards);
  }
  if (routes[0] !== undefined) await planStartableShift(api, admin, routes[0], await getDemoUser(database, 'guard'));
}

async function addTaskAndSharedReport(database: Database, api: DemoApi): Promise<void> {
  const [supervisor, guard] = [await getDemoUser(database, 'supervisor'), await getDemoUser(database, 'guard')];
  const { clientId } = await getDemoUser(database, 'client');
  const sites = await database
    .selectFrom('sites')
    .select('id')
    .where('clientId', '=', clientId)
    .orderBy('createdAt')
    .execute();
  const siteIds = sites.map(({ id }) => id);
  const [from, to] = [-30, -1].map((days) => addDays(getSystemTime(), days).slice(0, 10));
  await api.sendRequest(supervisor, 'POST', '/tasks', {
    siteId: siteIds[0],
    assigneeId: guard.id,
    title: 'Check the new padlock on the fuel store',
  });
  await api.sendRequest(supervisor, 'POST', '/report-shares', { clientId, siteIds, type: 'compliance', from, to });
}

/** The user may have edited or archived what the demo relies on, which must not stop the server. */
function printDemoError(error: Error): void {
  console.warn(`The demo data could not be updated: ${error.message}`);
}

/** Creates the demo once, brings it up to the present on every start, and keeps its guards patrolling. */
export async function startDemo(context: ServerContext): Promise<void> {
  const { database } = context;
  const api = await createDemoApi(context);
  const advanceDemo = async () =>
    advancePatrols(database, api, await getSimulatedGuards(database), await getDemoUser(database, 'supervisor'));

  const isFirstStart = (await database.selectFrom('organisations').select('id').executeTakeFirst()) === undefined;
  if (isFirstStart) {
    await createDemoAgency(context, api);
    await createDemoAdmin(context, 'New Agency', 'Nico Neumann', DEMO_EMAILS.newAdmin);
  }
  await planRoster(database, api).catch(printDemoError);
  await advanceDemo().catch(printDemoError);
  if (isFirstStart) await addTaskAndSharedReport(database, api);
  setInterval(() => advanceDemo().catch(printDemoError), ADVANCE_INTERVAL_MS).unref();
}
