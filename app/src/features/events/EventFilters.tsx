import { EVENT_STATUSES } from '@patrol/domain/schemas/events';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { ListExportButton } from '../../ui/DownloadButton.tsx';
import { DateInput } from '../../ui/inputs/DateInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { SearchInput } from '../../ui/inputs/SearchInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { Row } from '../../ui/Layout.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { useEventOptions } from './use-event-options.ts';

const PICKER_FILTER_NAMES = ['status', 'type', 'siteId', 'category', 'severity', 'from', 'to'] as const;

export function useEventFilters() {
  return useUrlFilters('search', ...PICKER_FILTER_NAMES);
}

function FilterPickers({ hasValues }: { hasValues: boolean }) {
  const t = useTranslate();
  const { filters, setFilters } = useEventFilters();
  const options = useEventOptions();
  const visitOptions = useIsModuleEnabled('visitors') ? [{ value: 'visit', label: t('common.eventType.visit') }] : [];
  const statusOptions = [
    { value: 'unclosed', label: t('events.list.unclosed') },
    ...EVENT_STATUSES.map((value) => ({ value, label: t(`common.eventStatus.${value}`) })),
  ];
  const severityOptions = options.severity.options.map(({ value, label }) => ({ value: String(value), label }));
  const nullLabel = t('common.all');

  const bindFilter = (name: (typeof PICKER_FILTER_NAMES)[number]) => ({
    isInline: true,
    value: filters[name],
    onChange: (value: string | null) => setFilters({ [name]: value }),
  });
  const clearFilters = () => setFilters(Object.fromEntries(PICKER_FILTER_NAMES.map((name) => [name, null])));

  return (
    <Row wrap align="flex-end" style={styles.pickers}>
      <SelectInput label={t('common.status')} options={statusOptions} nullLabel={nullLabel} {...bindFilter('status')} />
      <RecordInput label={t('common.site')} path="/sites" nullLabel={nullLabel} {...bindFilter('siteId')} />
      <SelectInput
        label={options.type.label}
        options={[...options.type.options, ...visitOptions]}
        nullLabel={nullLabel}
        {...bindFilter('type')}
      />
      <SelectInput {...options.category} nullLabel={nullLabel} {...bindFilter('category')} />
      <DateInput label={t('events.list.from')} {...bindFilter('from')} />
      <DateInput label={t('events.list.to')} {...bindFilter('to')} />
      <SelectInput
        label={options.severity.label}
        options={severityOptions}
        nullLabel={nullLabel}
        {...bindFilter('severity')}
      />
      <ListExportButton collection="events" query={filters} />
      {hasValues && <Button variant="text" label={t('events.list.clearFilters')} onPress={clearFilters} />}
    </Row>
  );
}

/** The toolbar of the event list. `children` are further buttons. */
export function EventFilters({ children }: PropsWithChildren) {
  const t = useTranslate();
  const { filters, setFilters } = useEventFilters();
  const [isExpanded, setIsExpanded] = useState(false);
  const count = PICKER_FILTER_NAMES.filter((name) => filters[name] !== undefined).length;
  return (
    <>
      <SearchInput value={filters.search} onChange={(search) => setFilters({ search })} />
      <Button
        icon={isExpanded ? 'chevron-up' : 'filter-variant'}
        label={count === 0 ? t('events.list.filters') : t('events.list.filtersWithCount', { count })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {children}
      {isExpanded && <FilterPickers hasValues={count > 0} />}
    </>
  );
}

const styles = StyleSheet.create({ pickers: { width: '100%' } });
