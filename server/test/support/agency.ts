import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { addMinutes } from '@patrol/domain/rules/time';
import type { User } from '@patrol/domain/schemas/users';
import { runWrite } from '../../src/database/write.ts';
import { storePasswordHash } from '../../src/features/auth/passwords.ts';
import { openSession } from '../../src/features/auth/sessions.ts';
import { createOrganisation } from '../../src/features/organisation/service.ts';
import { insertUser } from '../../src/features/users/invitations.ts';
import { type ApiClient, createApiClient, PASSWORD } from './api-client.ts';
import type { TestServer } from './test-server.ts';

export const SITE_COORDINATES = { lat: 52.52, lng: 13.405 };

// Hashed once, because Argon2 is slow by design.
const passwordHashPromise = hash(PASSWORD);

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

async function signInNewUser(server: TestServer, user: User) {
  await storePasswordHash(server.context.database, user.authId, await passwordHashPromise);
  return createApiClient(server, await openSession(server.context, user.authId));
}

/** The signed-in admin of a new, empty organisation. */
export async function createAdmin(server: TestServer) {
  const { admin } = await createOrganisation(server.context, {
    name: 'Nordwacht',
    adminName: 'Ada Admin',
    adminEmail: generateEmail(),
  });
  return signInNewUser(server, admin);
}

/** A signed-in user in the admin's organisation, by default a guard. No invitation is sent. */
export async function createUser(server: TestServer, admin: ApiClient, values = {}) {
  const input = {
    email: generateEmail(),
    name: 'Gina Guard',
    role: 'guard',
    siteIds: [],
    clientId: null,
    phone: null,
    ...values,
  };
  const actor = { orgId: admin.user.orgId, userId: admin.user.id };
  return signInNewUser(server, await runWrite(server.context, actor, (write) => insertUser(write, input)));
}

export async function disableModules(admin: ApiClient) {
  const { version } = await admin.get('/organisation');
  await admin.patch('/organisation', { version, modules: [] });
}

export function createSite(admin: ApiClient, values = {}) {
  return admin.post('/sites', { name: 'Harbour depot', timezone: 'Europe/Berlin', ...SITE_COORDINATES, ...values });
}

/** A site whose checkpoints are all at SITE_COORDINATES, and a route through them. */
export async function createSiteWithRoute(
  admin: ApiClient,
  {
    site: siteValues = {},
    route: routeValues = {},
    checkpointNames = ['North gate', 'Loading dock', 'Server room'],
  } = {},
) {
  const site = await createSite(admin, siteValues);
  const checkpoints = [];
  for (const name of checkpointNames) {
    const tags = { qrValue: randomUUID(), nfcUid: `04${randomUUID().slice(-12)}` };
    checkpoints.push(await admin.post('/checkpoints', { siteId: site.id, name, ...tags, ...SITE_COORDINATES }));
  }
  const checkpointIds = checkpoints.map(({ id }) => id);
  const route = await admin.post('/routes', {
    siteId: site.id,
    name: 'Perimeter',
    checkpointIds,
    maxMinutes: 60,
    ...routeValues,
  });
  return { site, checkpoints, route };
}

export type Agency = Awaited<ReturnType<typeof createAgency>>;

/** A new organisation with a client, a site, its supervisor, and a guard whose 8 h shift is planned to start now. */
export async function createAgency(server: TestServer, { shift: shiftValues = {}, ...siteOptions } = {}) {
  const admin = await createAdmin(server);
  const client = await admin.post('/clients', { name: 'Hanse Logistics' });
  const { site, checkpoints, route } = await createSiteWithRoute(admin, {
    ...siteOptions,
    site: { clientId: client.id, ...siteOptions.site },
  });
  const guard = await createUser(server, admin, { phone: '+49 170 1234567' });
  const supervisor = await createUser(server, admin, {
    name: 'Sam Supervisor',
    role: 'supervisor',
    siteIds: [site.id],
  });

  function createShift({ plannedStart = server.clock.getNow(), ...values } = {}) {
    const defaults = {
      siteId: site.id,
      routeId: route.id,
      guardId: guard.user.id,
      plannedEnd: addMinutes(plannedStart, 480),
    };
    return admin.post('/shifts', { ...defaults, plannedStart, ...values });
  }

  function createTask(values = {}) {
    return admin.post('/tasks', { siteId: site.id, assigneeId: guard.user.id, title: 'Lock the gate', ...values });
  }

  return {
    admin,
    supervisor,
    guard,
    client,
    site,
    checkpoints,
    route,
    shift: await createShift(shiftValues),
    createShift,
    createTask,
  };
}
