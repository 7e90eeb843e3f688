import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import type { IconName } from '../Icon.tsx';
import { FONTS, useAppTheme } from '../theme.ts';

const fonts = configureFonts({ config: { fontFamily: FONTS.regular } });

/** In a browser, react-native-paper's own icon is an image without a name. */
function renderIcon({ name, color, size }: { name: string; color?: string; size: number }) {
  return <MaterialCommunityIcons name={name as IconName} color={color} size={size} aria-hidden />;
}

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
    // The calendar draws this colour translucent, which leaves `muted` too little contrast.
    onSurfaceVariant: colors.text,
    outline: colors.fieldBorder,
    backdrop: colors.backdrop,
    elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
  };
  return (
    <View style={styles.outOfFlow}>
      <PaperProvider theme={{ ...baseTheme, fonts, roundness: 1, colors: paperColors }} settings={{ icon: renderIcon }}>
        {children}
      </PaperProvider>
    </View>
  );
}

// The provider renders a view, which would take space beside the field.
const styles = StyleSheet.create({ outOfFlow: { position: 'absolute' } });
