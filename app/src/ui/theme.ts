import { DARK_COLORS, LIGHT_COLORS } from '@patrol/domain/palette';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { IsDarkContext } from './ColorSchemeProvider.tsx';

export type Colors = typeof LIGHT_COLORS;

/** A signal colour. Each has a background, named `${tone}Tint`. */
export type Tone = 'muted' | 'info' | 'success' | 'warning' | 'danger';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 4;
export const TARGET_SIZE = 48;
export const PRIMARY_TARGET_SIZE = 64;
/** iOS offers more than 300 %, at which one word is wider than the screen. */
export const MAX_FONT_SCALE = 2;
/** For text that does not scroll, which would otherwise leave the page no room. */
export const MAX_PINNED_FONT_SCALE = 1.25;
export const PRESSED_STYLE = { opacity: 0.65 };
/** Removes a browser's focus ring, whose `auto` style ignores the width. */
export const NO_OUTLINE_STYLE = { outlineStyle: 'solid', outlineWidth: 0 } as const;
export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  bold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
};

const MIN_WIDTHS = { tablet: 768, desktop: 1180 };

export function useAppTheme(): { colors: Colors; isDark: boolean } {
  const isDark = use(IsDarkContext);
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark };
}

export function useIsAtLeast(size: keyof typeof MIN_WIDTHS): boolean {
  return useWindowDimensions().width >= MIN_WIDTHS[size];
}
