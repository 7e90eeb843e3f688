import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { useIsModuleEnabled } from '../auth/use-session.ts';
import { EVENT_TYPE_ICONS } from '../events/appearances.ts';
import { useActiveVisits } from './use-active-visits.ts';

export function VisitorsButton({ siteId }: { siteId: string }) {
  const t = useTranslate();
  const count = useActiveVisits(siteId).length;
  if (!useIsModuleEnabled('visitors')) return null;
  return (
    <Button
      icon={EVENT_TYPE_ICONS.visit}
      label={count === 0 ? t('events.visit.title') : t('events.visit.titleWithCount', { count })}
      onPress={() => router.navigate('/guard/visitors')}
    />
  );
}
