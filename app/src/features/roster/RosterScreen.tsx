import { describeDuration } from '@patrol/domain/locales/describe';
import { getWeekDates, getWeekStart } from '@patrol/domain/rules/roster';
import { DateSchema } from '@patrol/domain/schemas/primitives';
import { type Roster, RosterSchema } from '@patrol/domain/schemas/roster';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState, QueryView } from '../../ui/States.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { DayAgenda } from './DayAgenda.tsx';
import { DayStrip } from './DayStrip.tsx';
import { NoSitesState } from './NoSitesState.tsx';
import { buildRosterRows, type RosterRow, selectUnassigned, sumPlannedMinutes } from './roster-rows.ts';
import { RosterToolbar } from './RosterToolbar.tsx';
import { UNASSIGNED_APPEARANCE } from './ShiftTile.tsx';
import { useToday } from '../../ui/use-today.ts';
import { useRosterFilters } from './use-roster-filters.ts';
import { WeekGrid } from './WeekGrid.tsx';
import { WeekNavigation } from './WeekNavigation.tsx';

function useRosterRows(roster: Roster | undefined): RosterRow[] {
  const t = useTranslate();
  const locale = t('locale');
  const { view, siteId, guardId, isUnassignedOnly } = useRosterFilters();
  // One site's week by guard would otherwise list every guard of the other sites.
  const hidesEmptyRows = isUnassignedOnly || (view === 'site' ? guardId : siteId) !== undefined;
  return useMemo(() => {
    if (roster === undefined) return [];
    const shifts = isUnassignedOnly ? selectUnassigned(roster.shifts) : roster.shifts;
    const rows = buildRosterRows({ ...roster, shifts }, view, locale);
    return hidesEmptyRows ? rows.filter((row) => row.shifts.length > 0) : rows;
  }, [roster, view, isUnassignedOnly, hidesEmptyRows, locale]);
}

export function RosterScreen() {
  const t = useTranslate();
  const today = useToday();
  const isDesktop = useIsAtLeast('desktop');
  const { view, siteId, guardId, setFilters, ...filters } = useRosterFilters();
  const date = v.is(DateSchema, filters.date) ? filters.date : today;
  const week = getWeekStart(date);
  const dates = useMemo(() => getWeekDates(week), [week]);
  const rosterQuery = useApiQuery('/roster', RosterSchema, { week, siteId, guardId });
  const shifts = rosterQuery.data?.shifts ?? [];
  const unassignedCount = selectUnassigned(shifts).length;
  const rows = useRosterRows(rosterQuery.data);

  const selectDate = (selectedDate: string) => setFilters({ date: selectedDate });
  const openPlanForm = useCallback(
    (planDate: string, row?: RosterRow) => {
      const params = { date: planDate, siteId, guardId };
      if (row !== undefined) params[view === 'site' ? 'siteId' : 'guardId'] = row.id ?? undefined;
      router.push({ pathname: '/roster/new', params });
    },
    [siteId, guardId, view],
  );

  const navigation = <WeekNavigation date={date} today={today} onChange={selectDate} />;
  const planButton = (
    <Button variant="primary" icon="plus" label={t('roster.planShift')} onPress={() => openPlanForm(date)} />
  );
  const emptyState = (
    <QueryView query={rosterQuery}>
      {({ sites }) =>
        sites.length === 0 && siteId === undefined ? (
          <NoSitesState />
        ) : (
          <EmptyState
            icon="calendar-blank-outline"
            title={t(isDesktop ? 'common.noMatches' : 'roster.noShiftsOnDay')}
            hint={t(isDesktop ? 'common.noMatchesHint' : 'roster.noShiftsOnDayHint')}
          />
        )
      }
    </QueryView>
  );

  if (!isDesktop) {
    return (
      <Screen title={t('navigation.roster')} isScrollable={false} footer={planButton}>
        {navigation}
        <DayStrip dates={dates} selectedDate={date} shifts={shifts} onSelect={selectDate} />
        <DayAgenda
          rows={rows}
          view={view}
          date={date}
          emptyState={emptyState}
          toolbar={
            <Column padding="md">
              <RosterToolbar />
            </Column>
          }
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('navigation.roster')} isScrollable={false}>
      <Column padding="lg">
        <Row>
          {navigation}
          <Row fill justify="center">
            {rosterQuery.data && (
              <Text variant="readout" color="muted">
                {t('roster.shiftCount', { count: shifts.length })} · {describeDuration(t, sumPlannedMinutes(shifts))}
              </Text>
            )}
            {unassignedCount > 0 && (
              <StatusChip {...UNASSIGNED_APPEARANCE} label={t('roster.unassignedCount', { count: unassignedCount })} />
            )}
          </Row>
          {planButton}
        </Row>
        <RosterToolbar />
      </Column>
      <WeekGrid rows={rows} view={view} dates={dates} today={today} emptyState={emptyState} onPlan={openPlanForm} />
    </Screen>
  );
}
