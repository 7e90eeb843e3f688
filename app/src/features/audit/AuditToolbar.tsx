import { AUDIT_ACTIONS, AUDIT_ENTITIES } from '@patrol/domain/schemas/audit';
import type { QueryParameters } from '../../api/http-client.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { DateFilter, RecordFilter, SelectFilter } from '../../ui/inputs/Filters.tsx';
import { ListExportButton } from '../../ui/ListExportButton.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { AUDIT_FILTER_NAMES, useAuditFilters } from './use-audit-filters.ts';

/** The record types that are few enough to pick from a list. Any other record is chosen from one of its entries. */
const PICKER_PATHS: Record<string, string> = { user: '/users', client: '/clients', site: '/sites', route: '/routes' };

export function AuditToolbar({ exportQuery }: { exportQuery: QueryParameters }) {
  const t = useTranslate();
  const { filters, setFilters } = useAuditFilters();
  const pickerPath = filters.entity && PICKER_PATHS[filters.entity];
  const actionOptions = AUDIT_ACTIONS.map((value) => ({ value, label: t(`audit.action.${value}`) }));
  const entityOptions = AUDIT_ENTITIES.map((value) => ({ value, label: t(`audit.entity.${value}`) }));
  return (
    <ListToolbar
      filterNames={AUDIT_FILTER_NAMES}
      leading={<RecordFilter name="userId" label={t('audit.person')} path="/users" />}
      secondaryActions={<ListExportButton collection="audit-entries" query={exportQuery} />}
    >
      <SelectFilter name="action" label={t('audit.actionFilter')} options={actionOptions} />
      <SelectFilter
        name="entity"
        label={t('audit.entityFilter')}
        nullLabel={t('audit.allButPasses')}
        options={entityOptions}
        onChange={(entity) => setFilters({ entity, entityId: null })}
      />
      {pickerPath ? <RecordFilter name="entityId" label={t('audit.recordFilter')} path={pickerPath} /> : null}
      <DateFilter name="from" label={t('audit.from')} />
      <DateFilter name="to" label={t('audit.to')} />
      {!pickerPath && filters.entityId !== undefined && (
        <Button
          variant="selected"
          icon="close"
          label={t('audit.oneRecord')}
          onPress={() => setFilters({ entityId: null })}
        />
      )}
    </ListToolbar>
  );
}
