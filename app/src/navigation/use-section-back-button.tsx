import { router, useNavigation, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';
import { useTranslate } from '../i18n/use-translate.ts';
import { IconButton } from '../ui/Button.tsx';
import { findPortalItem, isSectionRoot } from './items.ts';

function SectionBackButton({ path }: { path: string }) {
  const t = useTranslate();
  return (
    <IconButton icon="arrow-left" color="onChrome" label={t('common.back')} onPress={() => router.replace(path)} />
  );
}

/** A screen that was opened by its URL has no screen below it, so its back button leads to its section. */
export function useSectionBackButton(): void {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const isFirstScreen = useNavigationState(({ routes }) => routes[0]?.key === key);
  const sectionPath = isFirstScreen && !isSectionRoot(name) ? findPortalItem(`/${name}`)?.path : undefined;
  useLayoutEffect(() => {
    if (sectionPath) navigation.setOptions({ headerLeft: () => <SectionBackButton path={sectionPath} /> });
  }, [navigation, sectionPath]);
}
