import { AlertDetailSchema } from '@patrol/domain/schemas/alerts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useApiQuery } from '../../queries/use-queries.ts';
import { ListDetailScreen } from '../../ui/ListDetailScreen.tsx';
import { QueryView } from '../../ui/States.tsx';
import { AlertDetailView } from './AlertDetailView.tsx';
import { AlertList } from './AlertList.tsx';

function SelectedAlert({ id }: { id: string }) {
  const query = useApiQuery(`/alerts/${id}`, AlertDetailSchema);
  return <QueryView query={query}>{(alert) => <AlertDetailView alert={alert} />}</QueryView>;
}

export function AlertsScreen() {
  const t = useTranslate();
  return (
    <ListDetailScreen
      basePath="/alerts"
      listTitle={t('navigation.alerts')}
      detailTitle={t('safety.alerts.alert')}
      list={<AlertList />}
      renderDetail={(id) => <SelectedAlert id={id} />}
    />
  );
}
