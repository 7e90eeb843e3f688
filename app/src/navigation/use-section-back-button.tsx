import { router, useNavigation, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';
import { BackButton } from './BackButton.tsx';
import { findPortalItem, isSectionRoot } from './items.ts';

/** A screen that was opened by its URL has no screen below it, so its back button leads to its section. */
export function useSectionBackButton(): void {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const isFirstScreen = useNavigationState(({ routes }) => routes[0]?.key === key);
  const sectionPath = isFirstScreen && !isSectionRoot(name) ? findPortalItem(`/${name}`)?.path : undefined;
  useLayoutEffect(() => {
    if (sectionPath === undefined) return;
    navigation.setOptions({ headerLeft: () => <BackButton onPress={() => router.replace(sectionPath)} /> });
  }, [navigation, sectionPath]);
}
