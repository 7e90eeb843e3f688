import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Row } from '../../ui/Layout.tsx';
import { RowFrame } from '../../ui/ListRow.tsx';
import { PRESSED_STYLE, TARGET_SIZE } from '../../ui/theme.ts';
import { useFontScale } from '../../ui/use-has-large-text.ts';

/** With less room for the summary, the actions wrap onto a line of their own. */
const MIN_SUMMARY_WIDTH = 260;

/** A row whose summary, `children`, opens `path`, with buttons beside it. */
export function HandlingRow({ path, actions, children }: PropsWithChildren<{ path: string; actions: ReactNode }>) {
  const flexBasis = MIN_SUMMARY_WIDTH * useFontScale();
  return (
    <RowFrame>
      <Row fill wrap justify="flex-end">
        <Pressable
          role="button"
          onPress={() => router.push(path)}
          style={({ pressed }) => [styles.summary, { flexBasis }, pressed && PRESSED_STYLE]}
        >
          {children}
        </Pressable>
        <Row wrap justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, minHeight: TARGET_SIZE, justifyContent: 'center' },
  actions: { flexShrink: 1 },
});
