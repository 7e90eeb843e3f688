import type { Checkpoint } from '@patrol/domain/schemas/checkpoints';
import type { Client } from '@patrol/domain/schemas/clients';
import type { Route } from '@patrol/domain/schemas/routes';
import type { Site } from '@patrol/domain/schemas/sites';
import type { User } from '@patrol/domain/schemas/users';
import { nanoid } from 'nanoid';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../../src/context.ts';
import {
  CONTROL_ROOM_PHONE,
  createDemoAdmin,
  createDemoGuard,
  createDemoUser,
  DEMO_EMAILS,
  GUARD_PHONE,
} from './accounts.ts';
import type { DemoApi } from './demo-api.ts';

interface SiteDefinition {
  name: string;
  lat: number;
  lng: number;
  checkpointNames: string[];
  guardNames: string[];
}

interface DemoSite extends Site {
  routeId: string;
  checkpoints: Checkpoint[];
}

export interface DemoAgency {
  admin: User;
  supervisor: User;
  guard: User;
  viewer: User;
  sites: DemoSite[];
}

const SITES_BY_CLIENT: Record<string, SiteDefinition[]> = {
  'Hanse Logistics': [
    {
      name: 'Harbour depot',
      lat: 52.5393,
      lng: 13.337,
      checkpointNames: ['North gate', 'Container yard', 'Fuel store', 'Loading dock', 'Workshop', 'Quay'],
      guardNames: ['Jonas Weber', 'Aylin Demir', 'Piotr Nowak'],
    },
    {
      name: 'Airport freight hall',
      lat: 52.478,
      lng: 13.392,
      checkpointNames: ['Gatehouse', 'Cold store', 'Customs cage', 'Ramp 4', 'Fence east'],
      guardNames: ['Marta Silva', 'Tariq Aziz', 'Lena Vogel'],
    },
  ],
  'Spree Estates': [
    {
      name: 'Riverside offices',
      lat: 52.501,
      lng: 13.452,
      checkpointNames: ['Lobby', 'Car park', 'Server room', 'Roof door', 'Boiler room'],
      guardNames: ['Erik Brandt', 'Noor Haddad', 'Sofia Rossi'],
    },
    {
      name: 'Linden shopping centre',
      lat: 52.549,
      lng: 13.414,
      checkpointNames: ['Main entrance', 'Food court', 'Delivery bay', 'Parking deck', 'Cash office', 'Plant room'],
      guardNames: ['Omar Farouk', 'Ines Kruse', 'Viktor Hahn'],
    },
  ],
};

async function createSite(
  api: DemoApi,
  admin: User,
  clientId: string,
  { name, lat, lng, checkpointNames }: SiteDefinition,
): Promise<DemoSite> {
  const site = await api.sendRequest<Site>(admin, 'POST', '/sites', {
    name,
    lat,
    lng,
    clientId,
    timezone: 'Europe/Berlin',
    allowManualPass: true,
    contractTargetPercent: 90,
    welfareCheckMinutes: 120,
    emergencyPhone: CONTROL_ROOM_PHONE,
    instructions:
      'Check that every outer door is locked on each round. Visitors need a named host. Call the control room before you approach anyone.',
    contacts: [{ name: 'Control room', phone: CONTROL_ROOM_PHONE }],
  });
  const checkpoints: Checkpoint[] = [];
  for (const [index, checkpointName] of checkpointNames.entries()) {
    const angle = (2 * Math.PI * index) / checkpointNames.length;
    const checkpoint = await api.sendRequest<Checkpoint>(admin, 'POST', '/checkpoints', {
      siteId: site.id,
      name: checkpointName,
      qrValue: nanoid(),
      nfcUid: `04${randomBytes(6).toString('hex')}`,
      lat: Number((lat + 0.001 * Math.cos(angle)).toFixed(6)),
      lng: Number((lng + 0.002 * Math.sin(angle)).toFixed(6)),
    });
    checkpoints.push(checkpoint);
  }
  const route = await api.sendRequest<Route>(admin, 'POST', '/routes', {
    siteId: site.id,
    name: 'Full round',
    checkpointIds: checkpoints.map(({ id }) => id),
    maxMinutes: 40,
    repeatEveryMinutes: 120,
  });
  await api.sendRequest(admin, 'POST', '/assets', {
    siteId: site.id,
    name: 'Radio',
    serial: randomBytes(4).toString('hex'),
    condition: 'Good',
  });
  await api.sendRequest(admin, 'POST', '/devices', { label: `${name} phone`, platform: 'android' });
  return { ...site, routeId: route.id, checkpoints };
}

async function createSimulatedGuard(context: ServerContext, api: DemoApi, admin: User, name: string, siteId: string) {
  const guard = await createDemoGuard(context, admin, { name, siteId, isSimulated: true });
  const code = randomBytes(4).toString('hex');
  await api.sendRequest(admin, 'POST', '/access-chips', { code, holderId: guard.id, siteIds: [siteId] });
}

/** Creates the agency's users and records, without any shift. */
export async function createDemoAgency(context: ServerContext, api: DemoApi): Promise<DemoAgency> {
  const admin = await createDemoAdmin(context, 'Nordwacht Security', 'Ada Lindner', DEMO_EMAILS.admin);
  const sites: DemoSite[] = [];
  for (const [clientName, definitions] of Object.entries(SITES_BY_CLIENT)) {
    const client = await api.sendRequest<Client>(admin, 'POST', '/clients', { name: clientName });
    for (const definition of definitions) {
      const site = await createSite(api, admin, client.id, definition);
      sites.push(site);
      for (const name of definition.guardNames) await createSimulatedGuard(context, api, admin, name, site.id);
    }
  }
  const guard = await createDemoUser(context, admin, {
    email: DEMO_EMAILS.guard,
    name: 'Gina Roth',
    role: 'guard',
    phone: GUARD_PHONE,
  });
  const supervisor = await createDemoUser(context, admin, {
    email: DEMO_EMAILS.supervisor,
    name: 'Sam Keller',
    role: 'supervisor',
    siteIds: sites.map(({ id }) => id),
  });
  const viewer = await createDemoUser(context, admin, {
    email: DEMO_EMAILS.client,
    name: 'Clara Petersen',
    role: 'client',
    clientId: sites[0]?.clientId,
  });
  return { admin, supervisor, guard, viewer, sites };
}
