import { type Dashboard, DashboardSchema } from '@patrol/domain/schemas/dashboard';
import { router } from 'expo-router';
import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Column, Row } from '../../ui/Layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { useIsAtLeast } from '../../ui/theme.ts';
import { useNow } from '../../ui/use-now.ts';
import { AlertsPanel } from '../alerts/AlertsPanel.tsx';
import { OpenEventsPanel } from '../events/OpenEventsPanel.tsx';
import { SetupChecklist } from '../organisation/SetupChecklist.tsx';
import { NotificationPrompt } from '../push/NotificationPrompt.tsx';
import { CountStrip } from './CountStrip.tsx';
import { DashboardMap } from './DashboardMap.tsx';
import { DesktopNotificationPrompt } from './DesktopNotificationPrompt.tsx';
import { LiveShiftsPanel } from './LiveShiftsPanel.tsx';
import { UpcomingShiftsPanel } from './UpcomingShiftsPanel.tsx';
import { usePolledQuery } from '../../queries/use-polled-query.ts';

function SetupPrompts() {
  const { desktopNotifications } = useAdapters().alarmSignal;
  return (
    <>
      <SetupChecklist />
      <NotificationPrompt />
      {desktopNotifications && <DesktopNotificationPrompt permission={desktopNotifications.permission} />}
    </>
  );
}

function DashboardPanels({ dashboard }: { dashboard: Dashboard }) {
  const t = useTranslate();
  const now = useNow();
  const isDesktop = useIsAtLeast('desktop');
  // Nothing may push an SOS or an urgent event off the first screen.
  const hasUrgentRecord = dashboard.urgentAlertCount + dashboard.urgentEventCount > 0;
  const areCountsDeferred = hasUrgentRecord && !isDesktop;
  const liveShiftsPanel = <LiveShiftsPanel liveShifts={dashboard.liveShifts} now={now} />;
  return (
    <>
      {!hasUrgentRecord && <SetupPrompts />}
      {!areCountsDeferred && <CountStrip dashboard={dashboard} />}
      <Row gap="lg" align="flex-start">
        <Column fill gap="lg">
          <AlertsPanel />
          <OpenEventsPanel />
          {areCountsDeferred && <CountStrip dashboard={dashboard} />}
          {hasUrgentRecord && <SetupPrompts />}
          {!isDesktop && liveShiftsPanel}
          <DashboardMap dashboard={dashboard} now={now} />
          <UpcomingShiftsPanel title={t('dashboard.dueShifts')} shifts={dashboard.dueShifts} now={now} />
          <UpcomingShiftsPanel title={t('dashboard.unassignedShifts')} shifts={dashboard.unassignedShifts} now={now} />
          {dashboard.rejectedOperationCount > 0 && (
            <Panel isFlush>
              <ListRow
                icon="cloud-alert-outline"
                tone="warning"
                title={t('dashboard.rejected.title')}
                subtitle={t('dashboard.rejected.recent', { count: dashboard.rejectedOperationCount })}
                onPress={() => router.push('/shifts/rejected-operations')}
              />
            </Panel>
          )}
        </Column>
        {isDesktop && (
          <Column fill gap="lg">
            {liveShiftsPanel}
          </Column>
        )}
      </Row>
    </>
  );
}

export function DashboardScreen() {
  const t = useTranslate();
  const query = usePolledQuery('/dashboard', DashboardSchema);
  return (
    <Screen title={t('navigation.dashboard')} isFullWidth>
      <QueryView query={query}>{(dashboard) => <DashboardPanels dashboard={dashboard} />}</QueryView>
    </Screen>
  );
}
