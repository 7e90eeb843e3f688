import { onTestFinished } from 'vitest';
import { createDevice } from '../../app/test/support/device.ts';
import { createAgency, SITE_COORDINATES } from '../../server/test/support/agency.ts';
import type { TestServer } from '../../server/test/support/test-server.ts';
import { createGuardApp } from './guard-app.ts';

/** A new agency whose guard is signed in on a device at the site. */
export async function signInGuard(server: TestServer, agencyOptions = {}) {
  const agency = await createAgency(server, agencyOptions);
  const device = createDevice(server);
  const app = createGuardApp(device);
  onTestFinished(app.terminateApp);
  device.locationProvider.setLocation(SITE_COORDINATES);
  await app.signIn(agency.guard);
  const getPasses = async () => (await agency.admin.get(`/passes?shiftId=${agency.shift.id}`)).items;
  return { ...agency, device, app, getPasses };
}

/** Like signInGuard, with the shift started and synced. */
export async function startPatrol(server: TestServer, agencyOptions = {}) {
  const patrol = await signInGuard(server, agencyOptions);
  await patrol.app.startShift();
  await patrol.app.syncNow();
  return patrol;
}
