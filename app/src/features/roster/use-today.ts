import { toLocalDateTime } from '@patrol/domain/rules/site-time';
import { useNow } from '../../ui/use-now.ts';

/** The date in the device's time zone, because a roster can cover sites in several. */
export function useToday(): string {
  return toLocalDateTime(useNow(), new Intl.DateTimeFormat().resolvedOptions().timeZone).date;
}
