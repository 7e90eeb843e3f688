import { buildEnd, buildEvent, buildOperation, buildPass, buildSos, buildStart } from './operations.ts';
import type { PopulatedAgency } from './populated-agency.ts';

export function createPlannedShift({ createShift, getUnplannedInstant }: PopulatedAgency) {
  return createShift({ plannedStart: getUnplannedInstant() });
}

/** For each operation type, a payload that the server accepts from the agency's guard. */
export const VALID_PAYLOADS: Record<string, (agency: PopulatedAgency) => unknown> = {
  async startShift(agency) {
    const { id } = await createPlannedShift(agency);
    // Only after a change of schedule does the server read every field of a Start, and accept any time.
    return buildStart(await agency.admin.post(`/shifts/${id}/cancel`, {})).payload;
  },
  async endShift(agency) {
    const shift = await createPlannedShift(agency);
    await agency.storeOperation(buildStart(shift));
    return buildEnd(shift).payload;
  },
  createPass: ({ shift, checkpoints }) => buildPass(shift, checkpoints[1]).payload,
  createEvent: ({ shift }) => buildEvent(shift).payload,
  async checkOutVisit({ shift, shiftAction, storeOperation }) {
    const visit = await storeOperation(buildEvent(shift, { type: 'visit', visitorName: 'New Visitor', text: '' }));
    return { ...shiftAction, eventId: visit.id };
  },
  completeTask: async ({ createTask, now }) => ({ taskId: (await createTask()).id, occurredAt: now }),
  declineTask: async ({ createTask, now }) => ({ taskId: (await createTask()).id, occurredAt: now, reason: 'No key' }),
  createMessage: ({ shift, now }) => ({ shiftId: shift.id, body: 'New message', sentAt: now }),
  async readMessages({ supervisor, shift, now }) {
    const { id, payload } = buildOperation('createMessage', { shiftId: shift.id, body: 'Report back', sentAt: now });
    await supervisor.post('/messages', { id, ...payload });
    return { messageIds: [id], readAt: now };
  },
  triggerSos: ({ shiftAction }) => shiftAction,
  async addSosLocation({ shift, shiftAction, storeOperation }) {
    const sos = await storeOperation(buildSos(shift));
    return { ...shiftAction, sosId: sos.id, lat: 52.52, lng: 13.405 };
  },
  createWelfareCheck: ({ shiftAction }) => shiftAction,
  confirmInstructions: ({ site, now }) => ({ siteId: site.id, instructionsVersion: 1, occurredAt: now }),
};
