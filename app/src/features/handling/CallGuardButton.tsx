import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { usePhoneCall } from '../../ui/use-phone-call.ts';

export function CallGuardButton({ phone, isLabelHidden }: { phone: string | null; isLabelHidden?: boolean }) {
  const t = useTranslate();
  const callPhone = usePhoneCall();
  if (phone === null) return null;
  return (
    <Button
      icon="phone"
      label={t('handling.callGuard')}
      isLabelHidden={isLabelHidden}
      onPress={() => callPhone(phone)}
    />
  );
}
