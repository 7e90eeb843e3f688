import type { Checkpoint } from '../schemas/checkpoints.ts';
import type { PassFlag, PassPayload } from '../schemas/passes.ts';
import { getDistanceM, hasCoordinates } from './distance.ts';
import { getMinutesBetween, type Instant } from './time.ts';

export interface SyncTimes {
  deviceSentAt: Instant;
  serverTime: Instant;
}

export type Geofence = Pick<Checkpoint, 'lat' | 'lng' | 'toleranceM'>;

const MAX_CLOCK_SKEW_MINUTES = 5;

/** A `recordedAt` in the past is no skew: the record may have waited offline. */
export function hasClockSkew(recordedAt: Instant, { deviceSentAt, serverTime }: SyncTimes): boolean {
  return (
    Math.abs(getMinutesBetween(serverTime, deviceSentAt)) > MAX_CLOCK_SKEW_MINUTES ||
    getMinutesBetween(serverTime, recordedAt) > MAX_CLOCK_SKEW_MINUTES
  );
}

/** The distance and the flags that never change once the pass is stored. For `outside_shift`, see progress.ts. */
export function inspectPass(
  pass: PassPayload,
  geofence: Geofence,
  syncTimes: SyncTimes,
): { distanceM: number | null; flags: PassFlag[] } {
  const distanceM = hasCoordinates(pass) && hasCoordinates(geofence) ? getDistanceM(geofence, pass) : null;
  const flags: PassFlag[] = [];
  if (distanceM !== null && distanceM > geofence.toleranceM) flags.push('off_location');
  if (!hasCoordinates(pass)) flags.push('no_location');
  if (pass.mocked) flags.push('mock_location');
  if (pass.method === 'manual') flags.push('manual');
  if (hasClockSkew(pass.scannedAt, syncTimes)) flags.push('clock_skew');
  return { distanceM, flags };
}
