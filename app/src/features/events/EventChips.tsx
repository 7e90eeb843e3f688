import type { FieldEvent } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { EVENT_STATUS_APPEARANCES, SEVERITY_APPEARANCES } from './appearances.ts';

export function EventStatusChip({ event: { type, status, isUrgent, checkedOutAt } }: { event: FieldEvent }) {
  const t = useTranslate();
  if (type === 'visit' && status === 'closed') {
    return checkedOutAt === null ? (
      <StatusChip icon="login" tone="info" label={t('events.visit.onSite')} />
    ) : (
      <StatusChip icon="logout" tone="muted" label={t('events.visit.checkedOut')} />
    );
  }
  const label = t(`common.eventStatus.${status}`);
  if (isUrgent && status === 'open') return <StatusChip icon="bell-ring-outline" tone="danger" label={label} />;
  return <StatusChip {...EVENT_STATUS_APPEARANCES[status]} label={label} />;
}

export function SeverityChip({ event: { type, severity } }: { event: FieldEvent }) {
  const t = useTranslate();
  return type === 'visit' ? null : (
    <StatusChip {...SEVERITY_APPEARANCES[severity]} label={t(`common.severity.${severity}`)} />
  );
}
