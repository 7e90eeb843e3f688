import { AlertSchema } from '@patrol/domain/schemas/alerts';
import { OpenEventsSchema } from '@patrol/domain/schemas/events';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { QueryView } from '../../ui/States.tsx';
import { AlertsPanel } from '../alerts/AlertsPanel.tsx';
import { isUrgentAlert } from '../alerts/appearances.ts';
import { OpenEventsPanel } from '../events/OpenEventsPanel.tsx';

/** Alerts precede events, unless only an event is urgent. */
export function HandlingPanels() {
  const alertsQuery = useAllItems('/alerts', AlertSchema, { status: 'unresolved' });
  const eventsQuery = useApiQuery('/events/open', OpenEventsSchema);
  const areEventsFirst =
    eventsQuery.data?.items.some(({ isUrgent }) => isUrgent) && !alertsQuery.data?.some(isUrgentAlert);
  const eventsPanel = <QueryView query={eventsQuery}>{(events) => <OpenEventsPanel {...events} />}</QueryView>;
  return (
    <>
      {areEventsFirst && eventsPanel}
      <QueryView query={alertsQuery}>{(alerts) => <AlertsPanel alerts={alerts} />}</QueryView>
      {!areEventsFirst && eventsPanel}
    </>
  );
}
