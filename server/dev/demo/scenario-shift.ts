import { addMinutes, type Instant } from '@patrol/domain/rules/time';
import type { Alert } from '@patrol/domain/schemas/alerts';
import type { Page } from '@patrol/domain/schemas/lists';
import type { Shift } from '@patrol/domain/schemas/shifts';
import type { OperationType } from '@patrol/domain/schemas/sync';
import { nanoid } from 'nanoid';
import type { ServerContext } from '../../src/context.ts';
import { monitorShifts } from '../../src/features/alerts/monitoring.ts';
import { createDemoGuard } from './accounts.ts';
import type { DemoAgency } from './agency.ts';
import type { DemoApi } from './demo-api.ts';
import { OPEN_DOOR_JPEG } from './photo.ts';

export interface ScenarioContext extends DemoAgency {
  context: ServerContext;
  api: DemoApi;
}

interface ScenarioShiftOptions {
  siteName: string;
  guardName: string;
  plannedStart: Instant;
  hasRoute: boolean;
}

const SHIFT_MINUTES = 240;

/** Plans an extra shift for a new guard. Each returned function acts `minutes` after `plannedStart`. */
export async function createScenarioShift(
  { context, api, admin, supervisor, sites }: ScenarioContext,
  { siteName, guardName, plannedStart, hasRoute }: ScenarioShiftOptions,
) {
  const site = sites.find(({ name }) => name === siteName);
  if (site === undefined) throw new Error(`siteName ${siteName} is not a site of the demo agency`);
  const getTime = (minutes: number) => addMinutes(plannedStart, minutes);
  const guard = await createDemoGuard(context, admin, { name: guardName, siteId: site.id, isSimulated: false });
  const { id: shiftId } = await api.sendRequest<Shift>(admin, 'POST', '/shifts', {
    siteId: site.id,
    routeId: hasRoute ? site.routeId : null,
    guardId: guard.id,
    plannedStart,
    plannedEnd: getTime(SHIFT_MINUTES),
  });
  const location = { lat: site.checkpoints[0]?.lat, lng: site.checkpoints[0]?.lng, accuracyM: 12 };

  return {
    shiftId,
    site,
    guard,
    getTime,
    async sendOperation(minutes: number, type: OperationType, values: object = {}, id = nanoid()): Promise<void> {
      const time = getTime(minutes);
      // Each operation type has one of these time fields, and its schema drops the others.
      const times = { occurredAt: time, scannedAt: time, createdAt: time, sentAt: time };
      const operations = [{ id, type, payload: { shiftId, ...times, ...location, ...values } }];
      await api.sendRequest(guard, 'POST', '/sync', { deviceSentAt: time, operations }, time);
    },
    async uploadPhoto(minutes: number, key: string): Promise<void> {
      await api.sendRequest(guard, 'PUT', `/media/${key}`, OPEN_DOOR_JPEG, getTime(minutes));
    },
    postAsSupervisor(minutes: number, path: string, body: object = {}): Promise<{ id: string }> {
      return api.sendRequest(supervisor, 'POST', path, body, getTime(minutes));
    },
    raiseDueAlerts(minutes: number): Promise<void> {
      return monitorShifts({ ...context, getNow: () => getTime(minutes) });
    },
    async getLatestAlertPath(): Promise<string> {
      const { items } = await api.sendRequest<Page<Alert>>(supervisor, 'GET', `/alerts?shiftId=${shiftId}`);
      return `/alerts/${items[0]?.id}`;
    },
  };
}
