import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../adapters/adapters.ts';
import { useSessionManager, useSessionState } from '../features/auth/use-session.ts';
import { useTranslate } from '../i18n/use-translate.ts';
import { ConfirmProvider } from '../ui/ConfirmProvider.tsx';
import { UnsavedChangesProvider } from '../ui/forms/UnsavedChangesProvider.tsx';
import { Column } from '../ui/Layout.tsx';
import { EmptyState } from '../ui/States.tsx';
import { useAppTheme } from '../ui/theme.ts';
import { ToastProvider } from '../ui/ToastProvider.tsx';
import { useIsForeground } from '../ui/use-is-foreground.ts';
import { PageTitle } from './PageTitle.tsx';

function useSessionResumption(): void {
  const { connectivity } = useAdapters();
  const sessionManager = useSessionManager();
  const isForeground = useIsForeground();
  // Leaving the foreground syncs too, because the operating system may suspend the app afterwards.
  useEffect(() => void sessionManager.resumeSession(), [sessionManager, isForeground]);
  useEffect(() => connectivity.onReconnect(() => void sessionManager.resumeSession()), [connectivity, sessionManager]);
}

function RootContent() {
  const t = useTranslate();
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const [areFontsLoaded, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_600SemiBold,
    IBMPlexMono_500Medium,
  });

  if (state.type === 'loading' || !(areFontsLoaded || fontError)) return null;
  if (state.type === 'storageFailed') {
    const action = { label: t('common.retry'), onPress: sessionManager.resumeSession };
    return (
      <EmptyState
        icon="database-alert-outline"
        title={t('navigation.storeFailed')}
        hint={t('navigation.storeFailedHint')}
        action={action}
      />
    );
  }
  return <Stack screenOptions={{ headerShown: false, animation: 'none' }} />;
}

export function RootLayout() {
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  useSessionResumption();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.chrome,
    text: colors.onChrome,
    border: colors.chromeRaised,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style="light" />
      <PageTitle />
      <Column fill gap="none" justify="center" style={{ backgroundColor: colors.background }}>
        <ToastProvider>
          <ConfirmProvider>
            <UnsavedChangesProvider>
              <RootContent />
            </UnsavedChangesProvider>
          </ConfirmProvider>
        </ToastProvider>
        {/* Keeps the status bar's light icons legible on a screen without a header. */}
        <View style={[styles.statusBarBackground, { height: insets.top, backgroundColor: colors.chrome }]} />
      </Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 } });
