import type { CheckpointInput } from '../schemas/checkpoints.ts';
import type { ErrorCode } from '../schemas/errors.ts';
import type { RouteInput } from '../schemas/routes.ts';

// These rules span several fields. A PATCH carries only some, so they run on the merged record and not in a schema.

export interface FieldError {
  field: string;
  code: ErrorCode;
}

/** A 4-byte UID that starts with 08 is generated anew for every read, so it cannot identify a tag. */
export function isRandomNfcUid(nfcUid: string): boolean {
  return nfcUid.length === 8 && nfcUid.startsWith('08');
}

export function findCheckpointError({
  nfcUid,
  qrValue,
  lat,
  lng,
}: Pick<CheckpointInput, 'nfcUid' | 'qrValue' | 'lat' | 'lng'>): FieldError | null {
  if (nfcUid === null && qrValue === null) return { field: 'qrValue', code: 'tag_required' };
  if (nfcUid !== null && isRandomNfcUid(nfcUid)) return { field: 'nfcUid', code: 'random_nfc_uid' };
  if (lat === null && lng !== null) return { field: 'lat', code: 'incomplete_coordinates' };
  if (lat !== null && lng === null) return { field: 'lng', code: 'incomplete_coordinates' };
  return null;
}

export function findRouteError({
  maxMinutes,
  repeatEveryMinutes,
}: Pick<RouteInput, 'maxMinutes' | 'repeatEveryMinutes'>): FieldError | null {
  const doRoundsOverlap = repeatEveryMinutes !== null && repeatEveryMinutes < maxMinutes;
  return doRoundsOverlap ? { field: 'repeatEveryMinutes', code: 'invalid_repeat_interval' } : null;
}
