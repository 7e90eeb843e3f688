import { EVENT_STATUSES } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { DateFilter, SelectFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { useEventOptions } from './use-event-options.ts';

export const EVENT_FILTER_NAMES = ['siteId', 'status', 'type', 'category', 'severity', 'from', 'to'] as const;

export function EventFilters() {
  const t = useTranslate();
  const { type, category, severity } = useEventOptions();
  const visitOptions = useIsModuleEnabled('visitors') ? [{ value: 'visit', label: t('common.eventType.visit') }] : [];
  const statusOptions = [
    { value: 'unclosed', label: t('events.list.unclosed') },
    ...EVENT_STATUSES.map((value) => ({ value, label: t(`common.eventStatus.${value}`) })),
  ];
  const severityOptions = severity.options.map(({ value, label }) => ({ value: String(value), label }));
  return (
    <>
      <SiteFilter />
      <SelectFilter name="status" label={t('common.status')} options={statusOptions} />
      <SelectFilter name="type" label={type.label} options={[...type.options, ...visitOptions]} />
      <SelectFilter name="category" {...category} />
      <DateFilter name="from" label={t('events.list.from')} />
      <DateFilter name="to" label={t('events.list.to')} />
      <SelectFilter name="severity" label={severity.label} options={severityOptions} />
    </>
  );
}
