import { EventDetailSchema } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { ListDetailScreen, NEW_RECORD_ID } from '../../ui/ListDetailScreen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { EventDetailView } from './EventDetailView.tsx';
import { EventList } from './EventList.tsx';
import { PhonedInForm } from './PhonedInForm.tsx';

function EventDetailQuery({ id }: { id: string }) {
  const query = useApiQuery(`/events/${encodeURIComponent(id)}`, EventDetailSchema);
  return <QueryView query={query}>{(event) => <EventDetailView event={event} />}</QueryView>;
}

export function EventsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath="/events"
      listTitle={t('navigation.events')}
      detailTitle={t('events.event')}
      list={<EventList />}
      renderDetail={(id) => (id === NEW_RECORD_ID ? <PhonedInForm /> : <EventDetailQuery id={id} />)}
    />
  );
}
