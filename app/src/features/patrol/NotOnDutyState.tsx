import { router } from 'expo-router';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/States.tsx';

export function NotOnDutyState() {
  const t = useTranslate();
  const footer = (
    <Button variant="primary" isLarge label={t('guard.home.showShifts')} onPress={() => router.dismissTo('/guard')} />
  );
  return (
    <ScreenBody footer={footer}>
      <EmptyState icon="shield-off-outline" title={t('guard.home.notOnDuty')} hint={t('guard.home.notOnDutyHint')} />
    </ScreenBody>
  );
}
