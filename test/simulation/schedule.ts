import fc from 'fast-check';
import { REQUEST_FAULTS } from './request-faults.ts';

export const PHONE_COUNT = 2;
export const GUARD_COUNT = 3;
export const CHECKPOINT_COUNT = 4;
export const IMAGE_COUNT = 8;

const buildIndexArbitrary = (length: number) => fc.nat({ max: length - 1 });
const faultSeconds = fc.constantFrom(2, 20, 200);

function buildStepArbitrary(weight: number, type: string, parameters = {}) {
  const fields = { type: fc.constant(type), phoneIndex: buildIndexArbitrary(PHONE_COUNT), ...parameters };
  return { weight, arbitrary: fc.record(fields, { noNullPrototype: true }) };
}

const stepArbitrary = fc.oneof(
  buildStepArbitrary(12, 'scanCheckpoint', { checkpointIndex: buildIndexArbitrary(CHECKPOINT_COUNT) }),
  buildStepArbitrary(3, 'reportEvent', { imageIndexes: fc.array(buildIndexArbitrary(IMAGE_COUNT), { maxLength: 2 }) }),
  buildStepArbitrary(1, 'sendMessage'),
  buildStepArbitrary(1, 'triggerSos'),
  buildStepArbitrary(2, 'endShift'),
  buildStepArbitrary(1, 'signOut'),
  buildStepArbitrary(3, 'switchGuard', { guardIndex: buildIndexArbitrary(GUARD_COUNT) }),
  // An access token expires after 900 s, and a shift without a Start is missed after 3,600 s.
  buildStepArbitrary(12, 'advanceTime', { seconds: fc.constantFrom(1, 4, 12, 40, 180, 960, 3700) }),
  buildStepArbitrary(3, 'receiveLocationFix'),
  buildStepArbitrary(2, 'restartApp'),
  buildStepArbitrary(1, 'restartWithUnreadableDisk', { seconds: faultSeconds }),
  buildStepArbitrary(1, 'fillDisk', { seconds: faultSeconds }),
  buildStepArbitrary(1, 'lockSecureStorage', { seconds: faultSeconds }),
  buildStepArbitrary(2, 'goOffline', { seconds: fc.constantFrom(20, 600, 20_000) }),
  buildStepArbitrary(1, 'changeClock', { skewMinutes: fc.constantFrom(-120, -10, 0, 10, 120) }),
  buildStepArbitrary(1, 'runShiftJobs'),
);

const requestFaultsArbitrary = fc.array(fc.option(fc.constantFrom(...Object.keys(REQUEST_FAULTS)), { freq: 2 }), {
  minLength: 5,
  maxLength: 30,
  size: 'max',
});

/** What the guards do and what fails meanwhile: the steps in order, and for each phone the faults of its requests. */
export const scheduleArbitrary = fc.record(
  {
    steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    requestFaults: fc.array(requestFaultsArbitrary, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
  },
  { noNullPrototype: true },
);
