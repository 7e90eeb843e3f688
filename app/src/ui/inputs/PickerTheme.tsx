import type { PropsWithChildren } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { FONTS, useAppTheme } from '../theme.ts';

const fonts = configureFonts({ config: { fontFamily: FONTS.regular } });

/** Gives our tokens to the date and time pickers, which read react-native-paper's theme. */
export function PickerTheme({ children }: PropsWithChildren) {
  const { colors, isDark } = useAppTheme();
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const paperColors = {
    ...baseTheme.colors,
    primary: colors.info,
    onPrimary: colors.surface,
    primaryContainer: colors.infoTint,
    onPrimaryContainer: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceRaised,
    onSurfaceVariant: colors.muted,
    outline: colors.fieldBorder,
    backdrop: colors.backdrop,
    elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
  };
  return <ThemeProvider theme={{ ...baseTheme, fonts, roundness: 1, colors: paperColors }}>{children}</ThemeProvider>;
}
