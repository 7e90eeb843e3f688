import { type PropsWithChildren, useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/Button.tsx';
import { CheckboxInput } from '../../ui/inputs/CheckboxInput.tsx';
import { ChipInput } from '../../ui/inputs/ChipInput.tsx';
import { RecordInput } from '../../ui/inputs/RecordInput.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { GuardInput } from './GuardInput.tsx';
import type { RosterView } from './roster-rows.ts';
import { UNASSIGNED_APPEARANCE } from './ShiftTile.tsx';

export function useRosterFilters() {
  const { filters, setFilters } = useUrlFilters('date', 'view', 'siteId', 'guardId', 'unassigned');
  const view: RosterView = filters.view === 'guard' ? 'guard' : 'site';
  return { ...filters, view, isUnassignedOnly: filters.unassigned === 'true', setFilters };
}

/** On a phone the filters and `children` are behind a button, so that the first screen shows shifts. */
export function RosterFilters({ unassignedCount = 0, children }: PropsWithChildren<{ unassignedCount?: number }>) {
  const t = useTranslate();
  const { view, siteId, guardId, isUnassignedOnly, setFilters } = useRosterFilters();
  const isFiltered = siteId !== undefined || guardId !== undefined || isUnassignedOnly;
  const [isExpanded, setIsExpanded] = useState(isFiltered);

  const viewInput = (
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
  );
  const filterInputs = (
    <>
      <RecordInput
        path="/sites"
        label={t('common.site')}
        nullLabel={t('roster.allSites')}
        isInline
        isLabelHidden
        value={siteId}
        onChange={(value) => setFilters({ siteId: value })}
      />
      <GuardInput
        nullLabel={t('roster.allGuards')}
        isInline
        isLabelHidden
        value={guardId}
        onChange={(value) => setFilters({ guardId: value })}
      />
      <CheckboxInput
        label={t('roster.unassignedOnly')}
        value={isUnassignedOnly}
        onChange={(isChecked) => setFilters({ unassigned: isChecked ? 'true' : null })}
      />
    </>
  );

  if (useIsAtLeast('desktop')) {
    return (
      <Row wrap>
        {viewInput}
        {filterInputs}
        {unassignedCount > 0 && (
          <StatusChip {...UNASSIGNED_APPEARANCE} label={t('roster.unassignedCount', { count: unassignedCount })} />
        )}
      </Row>
    );
  }
  return (
    <Column gap="sm" padding="md">
      <Row gap="none">
        <Column fill>{viewInput}</Column>
        <IconButton
          icon={isFiltered ? 'filter-check' : 'filter-outline'}
          color={isFiltered || isExpanded ? 'info' : 'text'}
          label={t('roster.filters')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && (
        <Row wrap justify="space-between">
          {filterInputs}
          {children}
        </Row>
      )}
    </Column>
  );
}
