import { hasPatrolResult } from '@patrol/domain/rules/progress';
import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { MetricTiles } from '../../ui/MetricTiles.tsx';

export function ShiftMetrics({ shift }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const { formatNumber, formatPercent } = useFormatter();
  const { summary } = shift;
  const { expectedCount, onTimeCount, lateCount, missedCount, flaggedCount } = summary;
  if (!hasPatrolResult(shift) || expectedCount === 0) return null;
  return (
    <MetricTiles
      metrics={[
        {
          label: t('shifts.progress'),
          value: formatPercent(summary.progressPercent),
          hint: t('shifts.progressHint', { count: onTimeCount + lateCount, total: expectedCount }),
        },
        {
          label: t('shifts.compliance'),
          value: formatPercent(summary.compliancePercent),
          hint: t('shifts.complianceHint', { onTime: onTimeCount, late: lateCount }),
        },
        { label: t('shifts.missed'), value: formatNumber(missedCount), tone: missedCount > 0 ? 'danger' : undefined },
        {
          label: t('shifts.flagged'),
          value: formatNumber(flaggedCount),
          tone: flaggedCount > 0 ? 'warning' : undefined,
        },
      ]}
    />
  );
}
