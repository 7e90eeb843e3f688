import { StyleSheet } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { DateInput } from '../../ui/inputs/DateInput.tsx';
import { CheckboxFilter, GuardFilter, SiteFilter } from '../../ui/inputs/Filters.tsx';
import { Column } from '../../ui/Layout.tsx';
import { ListToolbar } from '../../ui/ListToolbar.tsx';
import { useProfile } from '../auth/use-session.ts';
import { ImportButton } from '../imports/ImportButton.tsx';
import { ROSTER_FILTER_NAMES, useRosterFilters } from './use-roster-filters.ts';

export function RosterToolbar() {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  const { view, date, setFilters } = useRosterFilters();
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
        onChange={(value) => setFilters({ view: value, unassigned: null })}
      />
    </Column>
  );
  return (
    <ListToolbar
      filterNames={ROSTER_FILTER_NAMES}
      leading={viewInput}
      secondaryActions={isAdmin && <ImportButton collection="shifts" />}
    >
      <DateInput
        isInline
        isLabelInside
        label={t('roster.date')}
        value={date}
        onChange={(value) => setFilters({ date: value })}
      />
      <SiteFilter />
      <GuardFilter />
      <CheckboxFilter name="unassigned" label={t('roster.unassignedOnly')} />
    </ListToolbar>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 1, flexShrink: 1 } });
