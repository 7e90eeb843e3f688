import { router } from 'expo-router';
import { useTranslate } from '../i18n/use-translate.ts';
import { Column } from '../ui/Layout.tsx';
import { EmptyState } from '../ui/States.tsx';

export function UnavailableScreen({ reason = 'notFound' }: { reason?: 'notFound' | 'noAccess' }) {
  const t = useTranslate();
  return (
    <Column fill justify="center">
      <EmptyState
        icon={reason === 'noAccess' ? 'lock-outline' : 'map-marker-question-outline'}
        title={t(`navigation.${reason}`)}
        action={{ label: t('navigation.goHome'), onPress: () => router.replace('/') }}
      />
    </Column>
  );
}
