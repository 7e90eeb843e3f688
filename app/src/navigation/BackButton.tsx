import { router } from 'expo-router';
import { useTranslate } from '../i18n/use-translate.ts';
import { IconButton } from '../ui/Button.tsx';

export function BackButton({ onPress }: { onPress(): void }) {
  const t = useTranslate();
  return <IconButton icon="arrow-left" color="onChrome" label={t('common.back')} onPress={onPress} />;
}

/** The router's own button has an English label in a browser, whatever the user's language. */
export function renderBrowserBackButton({ canGoBack }: { canGoBack?: boolean }) {
  return canGoBack ? <BackButton onPress={() => router.back()} /> : null;
}
