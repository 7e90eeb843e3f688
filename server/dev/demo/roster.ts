import { toPlannedTimes } from '@patrol/domain/rules/roster';
import { addDays, addMinutes } from '@patrol/domain/rules/time';
import type { Page } from '@patrol/domain/schemas/lists';
import type { Route } from '@patrol/domain/schemas/routes';
import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import type { User } from '@patrol/domain/schemas/users';
import type { Database } from '../../src/database/connection.ts';
import { getDemoUser, listSimulatedGuards } from './accounts.ts';
import type { DemoApi } from './demo-api.ts';

const HISTORY_DAYS = 31;
const PLANNED_DAYS = 7;
const DAILY_SHIFTS = [
  { startTime: '06:00', endTime: '18:00' },
  { startTime: '18:00', endTime: '06:00' },
];

/** Continues a site's day and night shifts after the latest one, up to a week ahead. Its guards take turns. */
async function planSiteShifts(api: DemoApi, admin: User, route: Route, guards: User[]): Promise<void> {
  const { items } = await api.sendRequest<Page<ShiftDetail>>(admin, 'GET', `/shifts?siteId=${route.siteId}&limit=1`);
  const [latestShift] = items;
  let guardIndex = guards.findIndex(({ id }) => id === latestShift?.guardId);
  for (let dayOffset = -HISTORY_DAYS; dayOffset <= PLANNED_DAYS; dayOffset += 1) {
    const date = addDays(api.getNow(), dayOffset).slice(0, 10);
    for (const dailyShift of DAILY_SHIFTS) {
      const times = toPlannedTimes({ ...dailyShift, date }, 'Europe/Berlin');
      if (latestShift !== undefined && times.plannedStart < latestShift.plannedEnd) continue;
      guardIndex = (guardIndex + 1) % guards.length;
      await api.sendRequest(admin, 'POST', '/shifts', {
        siteId: route.siteId,
        routeId: route.id,
        guardId: guards[guardIndex]?.id,
        ...times,
      });
    }
  }
}

/** Gives the guard a shift that starts now, unless one is running. */
async function planStartableShift(api: DemoApi, admin: User, route: Route, guard: User): Promise<void> {
  const now = api.getNow();
  const { items } = await api.sendRequest<Page<ShiftDetail>>(
    admin,
    'GET',
    `/shifts?guardId=${guard.id}&startsBefore=${now}`,
  );
  if (items.some(({ status, plannedEnd }) => status === 'active' && plannedEnd > now)) return;
  for (const { id } of items.filter(({ actualStart }) => actualStart === null)) {
    await api.sendRequest(admin, 'POST', `/shifts/${id}/cancel`, { reason: 'Replaced by a newer demo shift' });
  }
  await api.sendRequest(admin, 'POST', '/shifts', {
    siteId: route.siteId,
    routeId: route.id,
    guardId: guard.id,
    plannedStart: now,
    plannedEnd: addMinutes(now, 8 * 60),
  });
}

export async function planRoster(database: Database, api: DemoApi): Promise<void> {
  const admin = await getDemoUser(database, 'admin');
  const routes = await database
    .selectFrom('routes')
    .selectAll()
    .where('orgId', '=', admin.orgId)
    .where('archived', '=', false)
    .orderBy('createdAt')
    .execute();
  for (const [siteId, guards] of Map.groupBy(await listSimulatedGuards(database), ({ siteIds }) => siteIds[0])) {
    const route = routes.find((candidate) => candidate.siteId === siteId);
    if (route !== undefined) await planSiteShifts(api, admin, route, guards);
  }
  if (routes[0] !== undefined) await planStartableShift(api, admin, routes[0], await getDemoUser(database, 'guard'));
}
