import { randomUUID } from 'node:crypto';
import { addDays } from '@patrol/domain/rules/time';
import { createAgency, createUser } from './agency.ts';
import { buildEvent, buildEventWithPhotoKeys, buildOperation, buildPass, buildSos, buildStart } from './operations.ts';
import { createImage } from './photos.ts';
import type { TestServer } from './test-server.ts';

export type PopulatedAgency = Awaited<ReturnType<typeof createPopulatedAgency>>;

/** An agency with a running shift and a record of every kind. Its guard is assigned to its one site. */
export async function createPopulatedAgency(server: TestServer) {
  const agency = await createAgency(server);
  const { admin, guard, client, site, shift, checkpoints } = agency;
  const [siteId, guardId, now] = [site.id, guard.user.id, shift.plannedStart];
  await admin.patch(`/users/${guardId}`, { version: guard.user.version, siteIds: [siteId] });

  async function storeOperation(operation) {
    await guard.storeOperations(operation);
    return { id: operation.id, ...operation.payload };
  }

  function storeEventWithPhotoKey() {
    return storeOperation(buildEventWithPhotoKeys(shift, { severity: 3 }));
  }

  const shiftAction = { shiftId: shift.id, occurredAt: now };

  async function raiseSosAlert() {
    await storeOperation(buildSos(shift));
    return (await admin.get('/alerts?type=sos&status=unresolved')).items[0];
  }

  await storeOperation(buildStart(shift));
  await guard.syncOperations(buildOperation('unknownType', shiftAction));
  const incident = await storeEventWithPhotoKey();
  const photo = await createImage().toBuffer();
  await guard.put(`/media/${incident.photoKeys[0]}`, photo);
  const period = { from: addDays(now, -1).slice(0, 10), to: addDays(now, 1).slice(0, 10) };
  const shareInput = { clientId: client.id, type: 'attendance', siteIds: [siteId], ...period };
  let usedDayCount = 10;

  return {
    ...agency,
    server,
    now,
    period,
    photo,
    shareInput,
    shiftAction,
    incident,
    viewer: await createUser(server, admin, { name: 'Carla Client', role: 'client', clientId: client.id }),
    pass: await storeOperation(buildPass(shift, checkpoints[0])),
    visit: await storeOperation(buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor', text: 'Delivery' })),
    message: await storeOperation(buildOperation('createMessage', { ...shiftAction, sentAt: now, body: 'All quiet' })),
    alert: await raiseSosAlert(),
    task: await agency.createTask(),
    asset: await admin.post('/assets', { siteId, name: 'Master key' }),
    chip: await admin.post('/access-chips', { code: randomUUID(), holderId: guardId, siteIds: [siteId] }),
    device: await guard.post('/devices', { label: 'Gatehouse phone', platform: 'android', pushId: randomUUID() }),
    share: await admin.post('/report-shares', shareInput),
    storeOperation,
    storeEventWithPhotoKey,
    raiseSosAlert,
    /** Each call returns an instant two days after the previous one, so that new shifts never overlap. */
    getUnplannedInstant: () => addDays(now, (usedDayCount += 2)),
  };
}
