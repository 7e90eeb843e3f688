import type { TranslationKey } from '../locales/translate.ts';
import type { Localiser, Metric, ReportTone } from './view.ts';

/** With `tone`, a count above zero stands out. */
export function createCountMetric(
  { t, formatNumber }: Localiser,
  labelKey: TranslationKey,
  count: number,
  tone?: ReportTone,
): Metric {
  return { label: t(labelKey), value: formatNumber(count), tone: count > 0 ? tone : undefined };
}
