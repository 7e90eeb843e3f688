import type { Instant } from '@patrol/domain/rules/time';
import type { Permission } from './permission.ts';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  mocked: boolean;
  measuredAt: Instant;
}

export interface LocationProvider {
  permission: Permission;
  /** Reports fixes of any age, or none without the permission. Returns a function that stops watching. */
  watchLocation(onFix: (fix: LocationFix) => void): () => void;
}
