import { describeDuration } from '@patrol/domain/locales/describe';
import type { Translate } from '@patrol/domain/locales/translate';
import type { Route } from '@patrol/domain/schemas/routes';

export function describeRouteTiming(t: Translate, { maxMinutes, repeatEveryMinutes }: Route): string {
  const duration = describeDuration(t, maxMinutes);
  if (repeatEveryMinutes === null) return t('records.route.timingOnce', { duration });
  return t('records.route.timingRepeated', { duration, interval: describeDuration(t, repeatEveryMinutes) });
}
