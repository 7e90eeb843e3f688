import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './theme.ts';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  padding?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', padding, align, justify, fill, style, ...props }: LayoutProps) {
  const layout = {
    gap: SPACING[gap],
    padding: padding && SPACING[padding],
    alignItems: align,
    justifyContent: justify,
  };
  // In a browser an inline style beats a style sheet, so without flattening `style` could not override `layout`.
  return <View style={StyleSheet.flatten([layout, fill && styles.fill, style])} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
