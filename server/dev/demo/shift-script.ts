import { hash } from 'node:crypto';
import { buildEventPhotoKey } from '@patrol/domain/rules/media-keys';
import { getShiftRounds } from '@patrol/domain/rules/progress';
import { addMinutes, type Instant } from '@patrol/domain/rules/time';
import type { Checkpoint } from '@patrol/domain/schemas/checkpoints';
import type { Shift } from '@patrol/domain/schemas/shifts';
import type { OperationType } from '@patrol/domain/schemas/sync';

export interface ScriptedOperation {
  id: string;
  type: OperationType;
  payload: { type?: string; photoKeys?: string[] } & Record<string, unknown>;
  occurredAt: Instant;
}

const REPORTS = [
  { type: 'incident', category: 'damage', severity: 1, text: 'Fence panel bent next to the gate. No gap.' },
  {
    type: 'incident',
    category: 'intrusion',
    severity: 3,
    text: 'Side door forced. Nobody found inside. Police informed.',
  },
  { type: 'alarm', category: 'alarm', severity: 2, text: 'Motion alarm in zone 3. Checked: a loose tarpaulin.' },
  { type: 'intervention', category: 'technical', severity: 1, text: 'Barrier stuck open. Reset at the control box.' },
  { type: 'incident', category: 'other', severity: 2, text: 'Fire exit wedged open. Closed and locked.' },
];
const VISITORS = [
  { visitorName: 'Karl Meyer', text: 'Meyer Electrical, for the site manager' },
  { visitorName: 'Fatima Osman', text: 'Fire safety inspection' },
  { visitorName: 'Tom Berger', text: 'Courier, B-TB 4471' },
  { visitorName: 'Julia Stein', text: 'Cleaning contractor' },
];

/** A number in [0, 1) that is the same on every run, so that a running shift continues where it stopped. */
function getSeededRandom(shift: Shift, seed: string): number {
  return hash('sha256', `${shift.id} ${seed}`, 'buffer').readUInt32BE() / 2 ** 32;
}

function buildOperation(
  shift: Shift,
  name: string,
  type: OperationType,
  occurredAt: Instant,
  values: object,
): ScriptedOperation {
  return { id: `${shift.id}-${name}`, type, occurredAt, payload: { shiftId: shift.id, ...values } };
}

function scriptPasses(shift: Shift, checkpoints: Checkpoint[]): ScriptedOperation[] {
  // Most shifts are faultless, and the others have gaps.
  const faultRate = getSeededRandom(shift, 'fault rate') < 0.7 ? 0 : 0.12;
  return getShiftRounds(shift).flatMap((round, roundIndex) =>
    checkpoints.flatMap(({ id, lat, lng }, index) => {
      const name = `pass-${roundIndex}-${index}`;
      const hasFault = (fault: string, weight = 1) => getSeededRandom(shift, `${name} ${fault}`) < faultRate * weight;
      if (hasFault('missed')) return [];
      const scannedAt = addMinutes(
        round.plannedAt,
        6 + 5 * index + 3 * getSeededRandom(shift, name) + (hasFault('late', 0.5) ? 40 : 0),
      );
      const location = { lat: lat && lat + (hasFault('distant', 0.05) ? 0.001 : 0.0001), lng, accuracyM: 9 };
      return buildOperation(shift, name, 'createPass', scannedAt, {
        checkpointId: id,
        scannedAt,
        method: 'nfc',
        ...location,
      });
    }),
  );
}

/** Returns one of `items` with `probability`, and undefined otherwise. */
function pickSeededItem<Item>(shift: Shift, seed: string, items: Item[], probability: number): Item | undefined {
  return items[Math.floor((getSeededRandom(shift, seed) / probability) * items.length)];
}

function scriptReport(shift: Shift, location: object): ScriptedOperation[] {
  const report = pickSeededItem(shift, 'report', REPORTS, 1 / 6);
  if (report === undefined) return [];
  const createdAt = addMinutes(shift.plannedStart, 30 + 600 * getSeededRandom(shift, 'report time'));
  const photoKeys = report.category === 'intrusion' ? [buildEventPhotoKey(shift.orgId, `${shift.id}-report`, 1)] : [];
  return [buildOperation(shift, 'report', 'createEvent', createdAt, { ...report, createdAt, photoKeys, ...location })];
}

function scriptVisit(shift: Shift, location: object): ScriptedOperation[] {
  const visitor = pickSeededItem(shift, 'visit', VISITORS, 1 / 8);
  if (visitor === undefined) return [];
  const createdAt = addMinutes(shift.plannedStart, 30 + 150 * getSeededRandom(shift, 'visit time'));
  const occurredAt = addMinutes(createdAt, 25 + 90 * getSeededRandom(shift, 'visit duration'));
  const visit = { type: 'visit', category: 'other', severity: 1, ...visitor, createdAt, ...location };
  const checkOut = { eventId: `${shift.id}-visit`, occurredAt, ...location };
  return [
    buildOperation(shift, 'visit', 'createEvent', createdAt, visit),
    buildOperation(shift, 'check-out', 'checkOutVisit', occurredAt, checkOut),
  ];
}

/** Everything that a simulated guard does in a shift, in time order. */
export function scriptShift(shift: Shift, checkpoints: Checkpoint[]): ScriptedOperation[] {
  const location = { lat: checkpoints[0]?.lat, lng: checkpoints[0]?.lng };
  const startedAt = addMinutes(
    shift.plannedStart,
    getSeededRandom(shift, 'delay') < 0.04 ? 18 : -10 * getSeededRandom(shift, 'start'),
  );
  const endedAt = addMinutes(shift.plannedEnd, 5 * getSeededRandom(shift, 'end'));
  const records = [
    ...scriptPasses(shift, checkpoints),
    ...scriptReport(shift, location),
    ...scriptVisit(shift, location),
  ];
  return [
    buildOperation(shift, 'start', 'startShift', startedAt, { occurredAt: startedAt, ...location }),
    ...records.filter(({ occurredAt }) => occurredAt > startedAt && occurredAt < endedAt),
    buildOperation(shift, 'end', 'endShift', endedAt, {
      occurredAt: endedAt,
      handoverNote: 'Quiet shift. The spare radio is charging.',
      ...location,
    }),
  ].sort((first, second) => first.occurredAt.localeCompare(second.occurredAt));
}
