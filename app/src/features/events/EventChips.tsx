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

/** A closed event needs nobody, so its severity has no signal colour. */
export function SeverityChip({ event: { type, severity, status } }: { event: FieldEvent }) {
  const t = useTranslate();
  if (type === 'visit') return null;
  const { icon, tone } = SEVERITY_APPEARANCES[severity];
  return (
    <StatusChip icon={icon} tone={status === 'closed' ? 'muted' : tone} label={t(`common.severity.${severity}`)} />
  );
}
