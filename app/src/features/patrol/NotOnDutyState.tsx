import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ScreenBody } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';

export function NotOnDutyState() {
  const t = useTranslate();
  return (
    <ScreenBody>
      <EmptyState
        icon="shield-off-outline"
        title={t('guard.home.notOnDuty')}
        action={{ label: t('guard.home.showShifts'), onPress: () => router.dismissTo('/guard') }}
      />
    </ScreenBody>
  );
}
