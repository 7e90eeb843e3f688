import { EventDetailSchema } from '@patrol/domain/schemas/events';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/record-navigation.ts';
import { EVENTS } from '../records/collections.ts';
import { RecordLoader } from '../records/RecordLoader.tsx';
import { EventDetailView } from './EventDetailView.tsx';
import { EventList } from './EventList.tsx';
import { PhonedInForm } from './PhonedInForm.tsx';

export function EventsScreen() {
  const t = useTranslate();
  const { selectedId } = useRecordNavigation(EVENTS.basePath);
  return (
    <ListDetailScreen
      basePath={EVENTS.basePath}
      listTitle={t('navigation.events')}
      detailTitle={t(selectedId === NEW_RECORD_ID ? 'events.phonedIn.action' : 'events.event')}
      list={<EventList />}
      renderDetail={(id) => (
        <RecordLoader collection={EVENTS} schema={EventDetailSchema} id={id}>
          {(event) => (event ? <EventDetailView event={event} /> : <PhonedInForm />)}
        </RecordLoader>
      )}
    />
  );
}
