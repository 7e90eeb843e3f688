import { createAdmin, createSiteWithRoute, createUser } from './agency.ts';
import { buildStart } from './operations.ts';
import type { PopulatedAgency } from './populated-agency.ts';

/** One caller of each kind, in the order of the columns of the access tables. */
export async function createCallers({ server, admin, supervisor, guard, viewer, site, createShift }: PopulatedAgency) {
  const deactivated = await createUser(server, admin, { name: 'Former admin', role: 'admin' });
  await admin.patch(`/users/${deactivated.user.id}`, { version: 1, active: false });

  // On duty at the same site, which is the closest that a guard gets to a colleague's records.
  const otherGuard = await createUser(server, admin, { name: 'Other guard', siteIds: [site.id] });
  await otherGuard.syncOperations(buildStart(await createShift({ guardId: otherGuard.user.id })));

  const { id: clientId } = await admin.post('/clients', { name: 'Other client' });
  const { site: otherSite } = await createSiteWithRoute(admin, {
    site: { name: 'Other site', clientId },
    route: { name: 'Other route' },
    checkpointNames: ['Other checkpoint'],
  });

  const foreignAdmin = await createAdmin(server);
  return {
    anonymous: null,
    deactivated,
    guard,
    otherGuard,
    supervisor,
    otherSupervisor: await createUser(server, admin, { name: 'Other', role: 'supervisor', siteIds: [otherSite.id] }),
    admin,
    client: viewer,
    otherClient: await createUser(server, admin, { name: 'Other viewer', role: 'client', clientId }),
    foreignAdmin,
    foreignGuard: await createUser(server, foreignAdmin, { name: 'Foreign guard' }),
  };
}

/** Turns the rows of an access table into `[name, { anonymous: 401, … }]`. */
export function parseAccessTable(table: string, callers: object) {
  return [...table.matchAll(/^(\S.*?)((?: +\d{3})+)$/gm)].map(([, name, cells]) => {
    const statuses = cells.trim().split(/ +/).map(Number);
    return [name, Object.fromEntries(Object.keys(callers).map((caller, index) => [caller, statuses[index]]))];
  });
}

/** Runs `getResult` for one caller after the other, and returns the results by the caller's name. */
export async function mapCallers(callers: object, getResult) {
  const results = {};
  for (const [name, caller] of Object.entries(callers)) results[name] = await getResult(caller);
  return results;
}
