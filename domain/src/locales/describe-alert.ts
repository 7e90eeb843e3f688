import type { Alert } from '../schemas/alerts.ts';
import type { Formatter } from './format.ts';
import type { Translate } from './translate.ts';

/** One line that names the guard and what happened, with the time at the site. */
export function describeAlert(t: Translate, { formatTime }: Formatter, alert: Alert): string {
  const cause = t(`safety.cause.${alert.type}`, {
    time: formatTime(alert.since, alert.timezone),
    number: (alert.roundIndex ?? 0) + 1,
    count: alert.sosCount,
  });
  return `${alert.guardName ?? t('safety.alerts.noGuard')} · ${cause}`;
}
