import { type Dashboard, DashboardSchema } from '@patrol/domain/schemas/dashboard';
import { router } from 'expo-router';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { usePolledQuery } from '../../queries/use-polled-query.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useNow } from '../../ui/use-now.ts';
import { useProfile } from '../auth/use-session.ts';
import { SetupChecklist } from '../organisation/SetupChecklist.tsx';
import { NotificationPrompt } from '../push/NotificationPrompt.tsx';
import { CountStrip } from './CountStrip.tsx';
import { DashboardMap } from './DashboardMap.tsx';
import { DesktopNotificationPrompt } from './DesktopNotificationPrompt.tsx';
import { LiveShiftsPanel } from './LiveShiftsPanel.tsx';
import { OpenRecords } from './OpenRecords.tsx';
import { UpcomingShiftsPanel } from './UpcomingShiftsPanel.tsx';

function RejectedOperationsPanel({ count }: { count: number }) {
  const t = useTranslate();
  if (count === 0) return null;
  return (
    <Panel isFlush>
      <ListRow
        icon="cloud-alert-outline"
        tone="warning"
        title={t('shifts.rejected.title')}
        subtitle={t('shifts.rejected.recent', { count })}
        onPress={() => router.push('/shifts/rejected-operations')}
      />
    </Panel>
  );
}

function DashboardPanels({ dashboard }: { dashboard: Dashboard }) {
  const t = useTranslate();
  const now = useNow();
  const isDesktop = useIsAtLeast('desktop');
  const { desktopNotifications } = useAdapters().alarmSignal;
  // Nothing may push an SOS or an urgent event off the first screen.
  const hasUrgentRecord = dashboard.urgentAlertCount + dashboard.urgentEventCount > 0;
  const checklist = !hasUrgentRecord && <SetupChecklist />;
  const counts = <CountStrip dashboard={dashboard} />;
  const notificationPrompt = desktopNotifications ? (
    <DesktopNotificationPrompt permission={desktopNotifications.permission} />
  ) : (
    <NotificationPrompt />
  );
  const liveShifts = <LiveShiftsPanel liveShifts={dashboard.liveShifts} now={now} />;
  const pendingWork = (
    <>
      <UpcomingShiftsPanel title={t('dashboard.dueShifts')} shifts={dashboard.dueShifts} now={now} />
      <UpcomingShiftsPanel title={t('dashboard.unassignedShifts')} shifts={dashboard.unassignedShifts} now={now} />
      <RejectedOperationsPanel count={dashboard.rejectedOperationCount} />
    </>
  );
  const map = <DashboardMap dashboard={dashboard} now={now} />;

  if (isDesktop) {
    return (
      <>
        {checklist}
        {counts}
        <Row gap="lg" align="flex-start">
          <Column fill gap="lg">
            <OpenRecords />
            {notificationPrompt}
            {pendingWork}
          </Column>
          <Column fill gap="lg">
            {liveShifts}
            {map}
          </Column>
        </Row>
      </>
    );
  }
  return (
    <>
      {checklist}
      {!hasUrgentRecord && counts}
      <OpenRecords />
      {hasUrgentRecord && counts}
      {notificationPrompt}
      {liveShifts}
      {pendingWork}
      {map}
    </>
  );
}

export function DashboardScreen() {
  const t = useTranslate();
  const query = usePolledQuery(useApiQuery('/dashboard', DashboardSchema));
  const hasNoAssignedSite = useProfile().user.role === 'supervisor' && query.data?.sites.totalCount === 0;
  return (
    <Screen title={t('navigation.dashboard')} isFullWidth>
      {hasNoAssignedSite && <Banner tone="warning" message={t('dashboard.noAssignedSite')} />}
      <QueryView query={query}>{(dashboard) => <DashboardPanels dashboard={dashboard} />}</QueryView>
    </Screen>
  );
}
