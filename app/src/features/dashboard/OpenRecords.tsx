import { AlertSchema } from '@patrol/domain/schemas/alerts';
import { OpenEventsSchema } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { usePolledQuery } from '../../queries/use-polled-query.ts';
import { useAllItems, useApiQuery } from '../../queries/use-queries.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { ErrorState } from '../../ui/States.tsx';
import { HandlingPanels } from './HandlingPanels.tsx';

/** The alerts and events of all sites. If one list fails to load, the other is still shown. */
export function OpenRecords() {
  const t = useTranslate();
  const alertsQuery = usePolledQuery(useAllItems('/alerts', AlertSchema, { status: 'unresolved' }));
  const eventsQuery = usePolledQuery(useApiQuery('/events/open', OpenEventsSchema));
  const { data: alerts } = alertsQuery;
  const { data: events } = eventsQuery;
  const failedQuery = [alertsQuery, eventsQuery].find(({ isError }) => isError);

  if (failedQuery === undefined && alerts?.length === 0 && events?.totalCount === 0) {
    return (
      <Panel isFlush>
        <ListRow icon="check-circle-outline" tone="success" title={t('dashboard.nothingOpen')} />
      </Panel>
    );
  }
  return (
    <>
      <HandlingPanels alerts={alerts ?? []} events={events?.items ?? []} totalEventCount={events?.totalCount} />
      {failedQuery && (
        <Panel title={t(failedQuery === alertsQuery ? 'navigation.alerts' : 'dashboard.openEvents')}>
          <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
        </Panel>
      )}
    </>
  );
}
