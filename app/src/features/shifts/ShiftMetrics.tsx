import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Row } from '../../ui/Layout.tsx';
import { MetricTile } from '../../ui/MetricTile.tsx';

export function ShiftMetrics({ shift: { status, cancelledAt, summary } }: { shift: ShiftDetail }) {
  const t = useTranslate();
  const { formatNumber, formatPercent } = useFormatter();
  const { expectedCount, onTimeCount, lateCount, missedCount, flaggedCount } = summary;
  if (status === 'planned' || cancelledAt !== null || expectedCount === 0) return null;
  return (
    <Row wrap align="stretch">
      <MetricTile
        label={t('shifts.progress')}
        value={formatPercent(summary.progressPercent)}
        hint={t('shifts.progressHint', { count: onTimeCount + lateCount, total: expectedCount })}
      />
      <MetricTile
        label={t('shifts.compliance')}
        value={formatPercent(summary.compliancePercent)}
        hint={t('shifts.complianceHint', { onTime: onTimeCount, late: lateCount })}
      />
      <MetricTile
        label={t('shifts.missed')}
        value={formatNumber(missedCount)}
        tone={missedCount > 0 ? 'danger' : undefined}
      />
      <MetricTile
        label={t('shifts.flagged')}
        value={formatNumber(flaggedCount)}
        tone={flaggedCount > 0 ? 'warning' : undefined}
      />
    </Row>
  );
}
