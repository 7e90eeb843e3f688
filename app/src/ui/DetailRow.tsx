import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

/** A label beside its value. It renders nothing without a value. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <Row gap="md" align="flex-start">
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>{typeof children === 'string' ? <Text>{children}</Text> : children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { width: '34%', maxWidth: 170, paddingTop: 2 }, value: { flex: 1 } });
