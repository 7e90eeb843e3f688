import { describeDuration } from '@patrol/domain/locales/describe';
import type { RosterSummary } from '@patrol/domain/schemas/roster';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusChip } from '../../ui/StatusChip.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { DayAgenda } from './DayAgenda.tsx';
import { openPlanForm } from './roster-navigation.ts';
import { countUnassignedShifts } from './roster-rows.ts';
import { RosterToolbar } from './RosterToolbar.tsx';
import { UNASSIGNED_APPEARANCE } from './ShiftTile.tsx';
import { useRoster } from './use-roster.ts';
import { useRosterFilters } from './use-roster-filters.ts';
import { WeekGrid } from './WeekGrid.tsx';
import { WeekNavigation } from './WeekNavigation.tsx';

function PlanButton() {
  const t = useTranslate();
  const { date, siteId, guardId } = useRosterFilters();
  return (
    <Button
      variant="primary"
      icon="plus"
      label={t('roster.planShift')}
      onPress={() => openPlanForm({ date, siteId, guardId })}
    />
  );
}

function WeekTotals({ summary }: { summary: RosterSummary }) {
  const t = useTranslate();
  const count = countUnassignedShifts(summary);
  if (summary.shiftCount === 0) return null;
  return (
    <>
      <Text variant="readout" color="muted">
        {t('roster.shiftCount', { count: summary.shiftCount })} · {describeDuration(t, summary.plannedMinutes)}
      </Text>
      {count > 0 && <StatusChip {...UNASSIGNED_APPEARANCE} label={t('roster.unassignedCount', { count })} />}
    </>
  );
}

function WeekRoster() {
  const t = useTranslate();
  const roster = useRoster();
  return (
    <Screen title={t('navigation.roster')} isScrollable={false}>
      <Column padding="lg">
        <Row>
          <WeekNavigation />
          <Row fill wrap justify="center">
            {roster.summary && <WeekTotals summary={roster.summary} />}
          </Row>
          <PlanButton />
        </Row>
        <RosterToolbar />
      </Column>
      <WeekGrid roster={roster} />
    </Screen>
  );
}

function DayRoster() {
  const t = useTranslate();
  const roster = useRoster(useRosterFilters().date);
  return (
    <Screen title={t('navigation.roster')} isScrollable={false} footer={<PlanButton />}>
      <DayAgenda roster={roster} />
    </Screen>
  );
}

export function RosterScreen() {
  const hasLargeText = useHasLargeText();
  return useIsAtLeast('desktop') && !hasLargeText ? <WeekRoster /> : <DayRoster />;
}
