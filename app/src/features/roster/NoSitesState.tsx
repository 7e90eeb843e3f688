import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { EmptyState } from '../../ui/States.tsx';
import { useProfile } from '../auth/use-session.ts';

export function NoSitesState() {
  const t = useTranslate();
  const isAdmin = useProfile().user.role === 'admin';
  return (
    <EmptyState
      icon="office-building-outline"
      title={t('roster.noSites')}
      hint={isAdmin ? undefined : t('roster.noSitesHint')}
      action={isAdmin ? { label: t('roster.addSite'), onPress: () => router.push('/sites/new') } : undefined}
    />
  );
}
