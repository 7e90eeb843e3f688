import type { Shift } from '@patrol/domain/schemas/shifts';
import { router } from 'expo-router';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useNow } from '../../ui/use-now.ts';
import { OpenDrafts } from '../events/OpenDrafts.tsx';
import { OwnReports } from '../events/OwnReports.tsx';
import { ReportButton, ReportShortcutRow } from '../events/ReportActions.tsx';
import { RejectedOperationsLink } from '../outbox/RejectedOperationsLink.tsx';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { useGuardClient, useHasCache } from '../outbox/use-guard-client.ts';
import { PrivacyNotice } from '../privacy/PrivacyNotice.tsx';
import { NotificationPrompt } from '../push/NotificationPrompt.tsx';
import { ExactAlarmPrompt } from '../safety/ExactAlarmPrompt.tsx';
import { SiteBriefing } from '../safety/SiteBriefing.tsx';
import { WelfareCheckPanel } from '../safety/WelfareCheckPanel.tsx';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';
import { VisitorsButton } from '../visits/VisitorsButton.tsx';
import { LocationWatch } from '../location/LocationWatch.tsx';
import { RoundStatus } from './RoundStatus.tsx';
import { canStartShift, StartShiftButton } from './StartShiftButton.tsx';
import { ShiftStatusChip } from './StateChips.tsx';
import { useCurrentRound, useLocalShifts } from './use-local-shifts.ts';

/** Answers "where am I posted?". */
function PostPanel({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const round = useCurrentRound(shift);
  const hasLargeText = useHasLargeText();
  const isPatrolling = shift.status === 'active' && round !== null;
  return (
    <Panel>
      <Column gap="xs">
        <Row wrap={hasLargeText} justify="space-between" align="flex-start">
          <Text variant="heading">{shift.siteName}</Text>
          <Column>
            <ShiftStatusChip shift={shift} />
          </Column>
        </Row>
        <Text variant="readout" color="muted">
          {formatShiftDayAndTimes(formatter, shift)}
        </Text>
        {!isPatrolling && <Text color="muted">{shift.routeName ?? t('guard.home.noRoute')}</Text>}
      </Column>
      {isPatrolling && <RoundStatus shift={shift} round={round} />}
    </Panel>
  );
}

function ShiftListPanel({ title, shifts }: { title: string; shifts: Shift[] }) {
  const formatter = useFormatter();
  if (shifts.length === 0) return null;
  return (
    <Panel title={title} isFlush>
      {shifts.map((shift) => (
        <ListRow
          key={shift.id}
          title={shift.siteName}
          subtitle={formatShiftDayAndTimes(formatter, shift)}
          trailing={<ShiftStatusChip shift={shift} />}
        />
      ))}
    </Panel>
  );
}

function NoShiftState() {
  const t = useTranslate();
  const { syncNow } = useGuardClient();
  const textKey = useHasCache() ? 'noShifts' : 'notLoaded';
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`guard.home.${textKey}`)}
      hint={t(`guard.home.${textKey}Hint`)}
      action={{ label: t('guard.sync.syncNow'), variant: 'secondary', onPress: syncNow }}
    />
  );
}

function PrimaryAction({ shift }: { shift: Shift }) {
  const t = useTranslate();
  if (shift.status !== 'active') return <StartShiftButton shift={shift} />;
  if (shift.routePlan === null) return <ReportButton />;
  return (
    <ReportShortcutRow>
      <Button
        variant="primary"
        isLarge
        icon="line-scan"
        label={t('guard.home.scanCheckpoints')}
        onPress={() => router.navigate('/guard/route-run')}
      />
    </ReportShortcutRow>
  );
}

export function ShiftHomeScreen() {
  const t = useTranslate();
  const now = useNow();
  const shifts = useLocalShifts();
  const activeShift = shifts.find(({ status }) => status === 'active');
  const upcomingShifts = shifts.filter(({ actualStart, plannedEnd }) => actualStart === null && plannedEnd >= now);
  const pastShifts = shifts.filter((candidate) => candidate !== activeShift && !upcomingShifts.includes(candidate));
  const shift = activeShift ?? upcomingShifts[0];

  return (
    <Screen title={t('navigation.shift')} footer={shift && <PrimaryAction shift={shift} />}>
      <SyncBadge />
      {shift ? <PostPanel shift={shift} /> : <NoShiftState />}
      {activeShift && <WelfareCheckPanel shift={activeShift} />}
      {activeShift && <VisitorsButton siteId={activeShift.siteId} />}
      <RejectedOperationsLink />
      <OpenDrafts />
      {shift && (activeShift || canStartShift(shift, now)) && <LocationWatch />}
      <PrivacyNotice />
      {shift && <SiteBriefing shift={shift} />}
      <NotificationPrompt />
      {activeShift && <ExactAlarmPrompt shift={activeShift} />}
      {activeShift && <OwnReports shift={activeShift} />}
      {activeShift && (
        <Button
          icon="flag-checkered"
          label={t('guard.end.title')}
          onPress={() => router.navigate('/guard/end-shift')}
        />
      )}
      <ShiftListPanel
        title={t('guard.home.upcoming')}
        shifts={upcomingShifts.filter((upcoming) => upcoming !== shift)}
      />
      <ShiftListPanel title={t('guard.home.earlier')} shifts={[...pastShifts].reverse()} />
    </Screen>
  );
}
