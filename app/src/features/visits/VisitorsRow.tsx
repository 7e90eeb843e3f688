import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { EVENT_TYPE_ICONS } from '../events/appearances.ts';
import { useActiveVisits } from './use-active-visits.ts';

export function VisitorsRow({ siteId }: { siteId: string }) {
  const t = useTranslate();
  const count = useActiveVisits(siteId).length;
  return (
    <ListRow
      icon={EVENT_TYPE_ICONS.visit}
      title={count === 0 ? t('events.visit.title') : t('events.visit.titleWithCount', { count })}
      onPress={() => router.navigate('/guard/visitors')}
    />
  );
}
