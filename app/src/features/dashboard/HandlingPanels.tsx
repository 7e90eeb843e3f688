import { type Alert, ALERT_STATUSES, ALERT_TYPES } from '@patrol/domain/schemas/alerts';
import type { FieldEvent } from '@patrol/domain/schemas/events';
import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { ExpandableRows } from '../../ui/ExpandableRows.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { AlertRow } from '../alerts/AlertRow.tsx';
import { isUnresolvedSos, isUrgentAlert } from '../alerts/appearances.ts';
import { OpenEventRow } from '../events/OpenEventRow.tsx';

interface HandlingPanelsProps {
  alerts: Alert[];
  events: FieldEvent[];
  /** For `events` that the server has capped. */
  totalEventCount?: number;
}

const INITIAL_ALERT_COUNT = 5;

function compareUrgency(first: Alert, second: Alert): number {
  return (
    Number(second.type === 'sos') - Number(first.type === 'sos') ||
    ALERT_STATUSES.indexOf(first.status) - ALERT_STATUSES.indexOf(second.status) ||
    ALERT_TYPES.indexOf(first.type) - ALERT_TYPES.indexOf(second.type)
  );
}

/** Every SOS is shown, whatever their number. */
function AlertRows({ alerts }: { alerts: Alert[] }) {
  return (
    <ExpandableRows
      items={[...alerts].sort(compareUrgency)}
      initialCount={Math.max(INITIAL_ALERT_COUNT, alerts.filter(isUnresolvedSos).length)}
      renderItem={(alert) => <AlertRow alert={alert} />}
    />
  );
}

function EventRows({ events }: { events: FieldEvent[] }) {
  return events.map((event) => <OpenEventRow key={event.id} event={event} />);
}

/** Unresolved alerts and unclosed events: the urgent ones of both kinds, then other alerts, then other events. */
export function HandlingPanels({ alerts, events, totalEventCount = events.length }: HandlingPanelsProps) {
  const t = useTranslate();
  const urgentAlerts = alerts.filter(isUrgentAlert);
  const otherAlerts = alerts.filter((alert) => !isUrgentAlert(alert));
  const urgentEvents = events.filter(({ isUrgent }) => isUrgent);
  const otherEvents = events.filter(({ isUrgent }) => !isUrgent);
  const areEventsCapped = totalEventCount > events.length;
  return (
    <>
      {urgentAlerts.length + urgentEvents.length > 0 && (
        <Panel title={t('dashboard.counts.urgent')} tone="danger" isFlush>
          <AlertRows alerts={urgentAlerts} />
          <EventRows events={urgentEvents} />
        </Panel>
      )}
      {otherAlerts.length > 0 && (
        <Panel title={t('dashboard.overdueAlerts')} tone="warning" isFlush>
          <AlertRows alerts={otherAlerts} />
        </Panel>
      )}
      {(otherEvents.length > 0 || areEventsCapped) && (
        <Panel title={t('dashboard.openEvents')} isFlush>
          <EventRows events={otherEvents} />
          {areEventsCapped && (
            <Button
              variant="text"
              label={t('common.openAll', { count: totalEventCount })}
              onPress={() => router.push('/events?status=unclosed')}
            />
          )}
        </Panel>
      )}
    </>
  );
}
