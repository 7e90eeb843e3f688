import { useAdapters } from '../../adapters/adapters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';

export function NfcDisabledBanner() {
  const t = useTranslate();
  const { nfcReader } = useAdapters();
  if (nfcReader === null) return null;
  const action = { label: t('common.openSettings'), onPress: nfcReader.openNfcSettings };
  return <Banner tone="warning" icon="nfc-variant-off" message={t('guard.scan.nfcDisabled')} action={action} />;
}
