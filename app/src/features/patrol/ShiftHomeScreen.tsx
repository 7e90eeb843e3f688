import type { Shift } from '@patrol/domain/schemas/shifts';
import { useFormatter, useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useNow } from '../../ui/use-now.ts';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { OpenDrafts } from '../events/OpenDrafts.tsx';
import { OwnReports } from '../events/OwnReports.tsx';
import { LocationPrompt } from '../location/LocationPrompt.tsx';
import { useLocationWatch } from '../location/use-location-watch.ts';
import { RejectedOperationsLink } from '../outbox/RejectedOperationsLink.tsx';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { useGuardClient, useHasCache } from '../outbox/use-guard-client.ts';
import { PrivacyNotice } from '../privacy/PrivacyNotice.tsx';
import { NotificationPrompt } from '../push/NotificationPrompt.tsx';
import { BriefingRows } from '../safety/BriefingRows.tsx';
import { ExactAlarmPrompt } from '../safety/ExactAlarmPrompt.tsx';
import { useBriefing } from '../safety/use-briefing.ts';
import { useWelfareStatus } from '../safety/use-welfare-status.ts';
import { WelfareCheckPanel } from '../safety/WelfareCheckPanel.tsx';
import { formatShiftDayAndTimes } from '../shifts/shift-labels.ts';
import { VisitorsRow } from '../visits/VisitorsRow.tsx';
import { canStartShift } from './local-shifts.ts';
import { PostPanel } from './PostPanel.tsx';
import { PrimaryShiftAction, SecondaryShiftAction } from './ShiftHomeActions.tsx';
import { ShiftStatusChip } from './StateChips.tsx';
import { useLocalShifts } from './use-local-shifts.ts';

function SitePanel({ shift }: { shift: Shift }) {
  const briefing = useBriefing(shift.siteId);
  const hasVisitors = useIsModuleEnabled('visitors') && shift.status === 'active';
  if (briefing === null && !hasVisitors) return null;
  return (
    <Panel isFlush>
      {hasVisitors && <VisitorsRow siteId={shift.siteId} />}
      {briefing && <BriefingRows briefing={briefing} />}
    </Panel>
  );
}

function ShiftListPanel({ title, shifts }: { title: string; shifts: Shift[] }) {
  const formatter = useFormatter();
  if (shifts.length === 0) return null;
  return (
    <Panel title={title} isFlush>
      {shifts.map((shift) => (
        <ListRow key={shift.id} title={formatShiftDayAndTimes(formatter, shift)} subtitle={shift.siteName}>
          {shift.status !== 'planned' && <ShiftStatusChip shift={shift} />}
        </ListRow>
      ))}
    </Panel>
  );
}

function NoShiftState() {
  const t = useTranslate();
  const [syncNow, isSyncing] = useAction(useGuardClient().syncNow);
  const textKey = useHasCache() ? 'noShifts' : 'notLoaded';
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(`guard.home.${textKey}`)}
      hint={t(`guard.home.${textKey}Hint`)}
      action={{
        label: t('guard.sync.syncNow'),
        icon: 'sync',
        variant: 'secondary',
        isBusy: isSyncing,
        onPress: syncNow,
      }}
    />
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
  const needsLocation = shift !== undefined && (shift === activeShift || canStartShift(shift, now));
  const locationPermission = useLocationWatch({ isEnabled: needsLocation });
  const welfareStatus = useWelfareStatus(activeShift);
  const isWelfareCheckDue = welfareStatus !== null && now >= welfareStatus.dueAt;
  const welfarePanel = activeShift && <WelfareCheckPanel shift={activeShift} />;
  // A new key scrolls to the top, where a started shift and a due welfare check are.
  const scrollKey = `${activeShift?.id}:${isWelfareCheckDue}`;

  return (
    <Screen key={scrollKey} title={t('navigation.shift')} footer={shift && <PrimaryShiftAction shift={shift} />}>
      <SyncBadge />
      {isWelfareCheckDue && welfarePanel}
      {shift ? <PostPanel shift={shift} /> : <NoShiftState />}
      {!isWelfareCheckDue && welfarePanel}
      <RejectedOperationsLink />
      <OpenDrafts />
      {needsLocation && <LocationPrompt permission={locationPermission} />}
      <PrivacyNotice />
      {shift && <SitePanel shift={shift} />}
      <NotificationPrompt />
      {activeShift && (
        <>
          <ExactAlarmPrompt shift={activeShift} />
          <OwnReports shift={activeShift} />
          <SecondaryShiftAction shift={activeShift} />
        </>
      )}
      <ShiftListPanel
        title={t('guard.home.upcoming')}
        shifts={upcomingShifts.filter((upcoming) => upcoming !== shift)}
      />
      <ShiftListPanel title={t('guard.home.earlier')} shifts={[...pastShifts].reverse()} />
    </Screen>
  );
}
