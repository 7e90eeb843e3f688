import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { CheckboxFilter, GuardFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { Column } from '../../ui/Layout.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { useProfile } from '../auth/use-session.ts';
import { ImportButton } from '../imports/ImportButton.tsx';
import type { RosterView } from './roster-rows.ts';

const FILTER_NAMES = ['siteId', 'guardId', 'unassigned'] as const;

export function useRosterFilters() {
  const { filters, setFilters } = useUrlFilters('date', 'view', ...FILTER_NAMES);
  const view: RosterView = filters.view === 'guard' ? 'guard' : 'site';
  return { ...filters, view, isUnassignedOnly: filters.unassigned === 'true', setFilters };
}

export function RosterToolbar() {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  const { view, setFilters } = useRosterFilters();
  const viewInput = (
    <Column style={styles.view}>
      <ChipInput
        label={t('roster.view')}
        isLabelHidden
        options={[
          { value: 'site', label: t('roster.bySite') },
          { value: 'guard', label: t('roster.byGuard') },
        ]}
        value={view}
        onChange={(value) => setFilters({ view: value })}
      />
    </Column>
  );
  return (
    <ListToolbar
      filterNames={FILTER_NAMES}
      leading={viewInput}
      secondaryActions={isAdmin && <ImportButton collection="shifts" />}
    >
      <SiteFilter />
      <GuardFilter />
      <CheckboxFilter name="unassigned" label={t('roster.unassignedOnly')} />
    </ListToolbar>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 1, flexShrink: 1 } });
