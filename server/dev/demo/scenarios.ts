import { buildEventPhotoKey } from '@patrol/domain/rules/media-keys';
import { addDays, addMinutes, type Instant } from '@patrol/domain/rules/time';
import { nanoid } from 'nanoid';
import { listSimulatedGuards } from './accounts.ts';
import type { DemoApi } from './demo-api.ts';
import { createScenarioShift, type ScenarioContext } from './scenario-shift.ts';

function getEvening(api: DemoApi, dayOffset: number): Instant {
  return `${addDays(api.getNow(), dayOffset).slice(0, 10)}T18:00:00.000Z`;
}

async function addMissedShift(scenario: ScenarioContext): Promise<void> {
  const shift = await createScenarioShift(scenario, {
    siteName: 'Riverside offices',
    guardName: 'Paul Richter',
    plannedStart: getEvening(scenario.api, -9),
    hasRoute: true,
  });
  await shift.raiseDueAlerts(15);
  const note = 'Called in sick. No replacement found, client informed.';
  await shift.postAsSupervisor(34, `${await shift.getLatestAlertPath()}/resolve`, { note });
}

async function addGatehouseShiftWithSos(scenario: ScenarioContext): Promise<void> {
  const shift = await createScenarioShift(scenario, {
    siteName: 'Airport freight hall',
    guardName: 'Mara Winter',
    plannedStart: getEvening(scenario.api, -3),
    hasRoute: false,
  });
  const assignTask = (title: string) =>
    shift.postAsSupervisor(-60, '/tasks', { siteId: shift.site.id, assigneeId: shift.guard.id, title });
  const doneTask = await assignTask('Read the temperature of the cold store');
  const declinedTask = await assignTask('Lock the customs cage');
  await shift.sendOperation(-4, 'startShift');
  await shift.sendOperation(20, 'completeTask', { taskId: doneTask.id, note: 'It shows −21 °C.' });
  await shift.sendOperation(35, 'declineTask', { taskId: declinedTask.id, reason: 'Customs are still working there.' });

  await shift.sendOperation(80, 'triggerSos');
  const sosPath = await shift.getLatestAlertPath();
  await shift.postAsSupervisor(81, `${sosPath}/acknowledge`);
  const note = 'A driver threatened her at the gate. The police removed him. She is unhurt.';
  await shift.postAsSupervisor(104, `${sosPath}/resolve`, { note });

  await shift.raiseDueAlerts(205);
  await shift.sendOperation(208, 'createWelfareCheck');
  await shift.sendOperation(242, 'endShift');
}

async function addInterruptedRound(scenario: ScenarioContext): Promise<void> {
  const shift = await createScenarioShift(scenario, {
    siteName: 'Linden shopping centre',
    guardName: 'Ben Okafor',
    plannedStart: addMinutes(scenario.api.getNow(), -50),
    hasRoute: true,
  });
  await shift.sendOperation(-2, 'startShift');
  const visit = { type: 'visit', category: 'other', severity: 1, visitorName: 'Rita Lang', text: 'Lift service' };
  await shift.sendOperation(3, 'createEvent', visit);
  for (const [index, { id, lat, lng }] of shift.site.checkpoints.slice(0, 3).entries()) {
    await shift.sendOperation(9 + 7 * index, 'createPass', { checkpointId: id, method: 'nfc', lat, lng });
  }
  // The server rejects this pass, because its checkpoint is not on the route.
  await shift.sendOperation(26, 'createPass', { checkpointId: scenario.sites[0]?.checkpoints[0]?.id, method: 'qr' });

  const eventId = nanoid();
  const photoKey = buildEventPhotoKey(shift.guard.orgId, eventId, 1);
  const text = 'The door of the delivery bay is open and its lock is broken. I am staying here.';
  const incident = { type: 'incident', category: 'intrusion', severity: 3, text, photoKeys: [photoKey] };
  await shift.raiseDueAlerts(45);
  const message = { id: nanoid(), shiftId: shift.shiftId, body: 'Your round is overdue. All OK?' };
  await shift.postAsSupervisor(46, '/messages', { ...message, sentAt: shift.getTime(46) });
  await shift.sendOperation(47, 'createMessage', { body: 'Yes, but I found a forced door. A report follows.' });
  await shift.sendOperation(49, 'createEvent', incident, eventId);
  await shift.uploadPhoto(49, photoKey);
}

async function addLateGuard(scenario: ScenarioContext): Promise<void> {
  const shift = await createScenarioShift(scenario, {
    siteName: 'Riverside offices',
    guardName: 'Hana Novak',
    plannedStart: addMinutes(scenario.api.getNow(), -16),
    hasRoute: false,
  });
  await shift.raiseDueAlerts(15);
}

async function addUnassignedShift({ api, admin, sites }: ScenarioContext): Promise<void> {
  const plannedStart = getEvening(api, 1);
  const shift = { siteId: sites[0]?.id, plannedStart, plannedEnd: addMinutes(plannedStart, 240) };
  await api.sendRequest(admin, 'POST', '/shifts', shift);
}

async function addInstructionConfirmations({ context, api }: ScenarioContext): Promise<void> {
  const occurredAt = api.getNow();
  for (const guard of await listSimulatedGuards(context.database)) {
    const payload = { siteId: guard.siteIds[0], instructionsVersion: 1, occurredAt };
    const operations = [{ id: nanoid(), type: 'confirmInstructions', payload }];
    await api.sendRequest(guard, 'POST', '/sync', { deviceSentAt: occurredAt, operations });
  }
}

async function addOpenTask({ api, supervisor, guard, sites }: ScenarioContext): Promise<void> {
  const task = { siteId: sites[0]?.id, assigneeId: guard.id, title: 'Check the new padlock on the fuel store' };
  await api.sendRequest(supervisor, 'POST', '/tasks', task);
}

async function addSharedReport({ api, supervisor, viewer: { clientId }, sites }: ScenarioContext): Promise<void> {
  const siteIds = sites.filter((site) => site.clientId === clientId).map(({ id }) => id);
  const [from, to] = [-30, -2].map((dayOffset) => addDays(api.getNow(), dayOffset).slice(0, 10));
  await api.sendRequest(supervisor, 'POST', '/report-shares', { clientId, siteIds, type: 'compliance', from, to });
}

/** Adds what the random patrols do not guarantee, so that every screen has content at any time of day. */
export async function addScenarios(scenario: ScenarioContext): Promise<void> {
  // In time order, because raising alerts at an earlier time would resolve those of a later one.
  await addMissedShift(scenario);
  await addGatehouseShiftWithSos(scenario);
  await addInterruptedRound(scenario);
  await addLateGuard(scenario);
  await addUnassignedShift(scenario);
  await addInstructionConfirmations(scenario);
  await addOpenTask(scenario);
  await addSharedReport(scenario);
}
