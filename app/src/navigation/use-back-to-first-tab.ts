import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** With an empty history, Android's back button opens `homePath` before it leaves the app. */
export function useBackToFirstTab(homePath: string): void {
  const isHomeOpen = usePathname() === homePath;
  useEffect(() => {
    if (Platform.OS !== 'android' || isHomeOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      router.replace(homePath);
      return true;
    });
    return () => subscription.remove();
  }, [homePath, isHomeOpen]);
}
