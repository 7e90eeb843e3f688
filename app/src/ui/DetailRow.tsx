import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { useHasLargeText } from './use-has-large-text.ts';

/** A label beside its value, or above it with large text. It renders nothing without a value. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  const hasLargeText = useHasLargeText();
  if (!children) return null;
  const value = typeof children === 'string' ? <Text>{children}</Text> : children;
  return hasLargeText ? (
    <View>
      <Text variant="caption">{label}</Text>
      {value}
    </View>
  ) : (
    <Row gap="md" align="flex-start">
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>{value}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { width: '34%', maxWidth: 170, paddingTop: 2 }, value: { flex: 1 } });
