import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { useOpenPage } from '../../ui/forms/use-open-page.ts';

export function OpenShiftButton({ shiftId }: { shiftId: string }) {
  const t = useTranslate();
  const openPage = useOpenPage();
  return (
    <Button icon="shield-outline" label={t('handling.openShift')} onPress={() => openPage(`/shifts/${shiftId}`)} />
  );
}
