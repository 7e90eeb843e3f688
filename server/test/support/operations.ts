import { randomUUID } from 'node:crypto';
import { buildEventPhotoKey } from '@patrol/domain/rules/media-keys';
import { addMinutes } from '@patrol/domain/rules/time';

export function buildOperation(type, payload) {
  return { id: randomUUID(), type, payload };
}

/** A Start at the planned time. */
export function buildStart(shift, values = {}) {
  return buildOperation('startShift', { shiftId: shift.id, occurredAt: shift.plannedStart, ...values });
}

/** A QR scan at the checkpoint's coordinates, one minute after the planned start. */
export function buildPass(shift, checkpoint, values = {}) {
  const { id: checkpointId, lat, lng } = checkpoint;
  const scannedAt = addMinutes(shift.plannedStart, 1);
  return buildOperation('createPass', {
    shiftId: shift.id,
    checkpointId,
    scannedAt,
    method: 'qr',
    lat,
    lng,
    ...values,
  });
}

/** A severity 1 incident, two minutes after the planned start. */
export function buildEvent(shift, values = {}) {
  const content = { type: 'incident', category: 'other', severity: 1, text: 'Gate left open', photoKeys: [] };
  return buildOperation('createEvent', {
    shiftId: shift.id,
    createdAt: addMinutes(shift.plannedStart, 2),
    ...content,
    ...values,
  });
}

/** Like buildEvent, with the keys under which its photos can be uploaded. */
export function buildEventWithPhotoKeys(shift, values = {}, photoCount = 1) {
  const event = buildEvent(shift, values);
  const photoKeys = Array.from({ length: photoCount }, (_, index) =>
    buildEventPhotoKey(shift.orgId, event.id, index + 1),
  );
  return { ...event, payload: { ...event.payload, photoKeys } };
}

/** An End at the planned time. */
export function buildEnd(shift, values = {}) {
  return buildOperation('endShift', { shiftId: shift.id, occurredAt: shift.plannedEnd, ...values });
}

/** An SOS at the planned start. */
export function buildSos(shift, values = {}) {
  return buildOperation('triggerSos', { shiftId: shift.id, occurredAt: shift.plannedStart, ...values });
}
