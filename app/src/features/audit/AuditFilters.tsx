import { AUDIT_ACTIONS, AUDIT_ENTITIES } from '@patrol/domain/schemas/audit';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { DateInput } from '../../ui/inputs/DateInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { SelectInput } from '../../ui/inputs/SelectInput.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';

const FILTER_NAMES = ['userId', 'action', 'entity', 'entityId', 'from', 'to'] as const;

/** The record types that are few enough to pick from a list. Any other record is chosen from one of its entries. */
const PICKER_PATHS: Record<string, string> = { user: '/users', client: '/clients', site: '/sites', route: '/routes' };

export function useAuditFilters() {
  return useUrlFilters(...FILTER_NAMES);
}

export function AuditFilters() {
  const t = useTranslate();
  const { filters, isFiltered, setFilters } = useAuditFilters();
  const pickerPath = filters.entity && PICKER_PATHS[filters.entity];
  const bindFilter = (name: (typeof FILTER_NAMES)[number]) => ({
    isInline: true,
    value: filters[name],
    onChange: (value: string | null) => setFilters({ [name]: value }),
  });
  return (
    <>
      <RecordInput label={t('audit.person')} nullLabel={t('common.all')} path="/users" {...bindFilter('userId')} />
      <SelectInput
        label={t('audit.actionFilter')}
        nullLabel={t('common.all')}
        options={AUDIT_ACTIONS.map((value) => ({ value, label: t(`audit.action.${value}`) }))}
        {...bindFilter('action')}
      />
      <SelectInput
        label={t('audit.entityFilter')}
        nullLabel={t('audit.allButPasses')}
        options={AUDIT_ENTITIES.map((value) => ({ value, label: t(`audit.entity.${value}`) }))}
        {...bindFilter('entity')}
        onChange={(entity) => setFilters({ entity, entityId: null })}
      />
      {pickerPath ? (
        <RecordInput
          label={t('audit.recordFilter')}
          nullLabel={t('common.all')}
          path={pickerPath}
          {...bindFilter('entityId')}
        />
      ) : null}
      <DateInput label={t('audit.from')} {...bindFilter('from')} />
      <DateInput label={t('audit.to')} {...bindFilter('to')} />
      {!pickerPath && filters.entityId !== undefined && (
        <Button icon="close" label={t('audit.oneRecord')} onPress={() => setFilters({ entityId: null })} />
      )}
      {isFiltered && (
        <Button
          variant="text"
          label={t('audit.clearFilters')}
          onPress={() => setFilters(Object.fromEntries(FILTER_NAMES.map((name) => [name, null])))}
        />
      )}
    </>
  );
}
