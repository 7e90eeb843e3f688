import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import { getDeviceTimeZone } from '../i18n/time-zone.ts';
import { useNow } from './use-now.ts';

/** The date in the device's time zone, for screens that cover sites in several. */
export function useToday(): string {
  return toLocalDateTime(useNow(), getDeviceTimeZone()).date;
}
