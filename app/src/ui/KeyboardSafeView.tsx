import { useState, useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';

interface KeyboardSafeViewProps extends Pick<ViewProps, 'children' | 'style'> {
  /** The distance from the top of the window to the top of the parent, such as a header's height. */
  topOffset?: number;
}

function subscribeToKeyboard(listener: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', listener);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/**
 * The top edge of a keyboard that was open at mount, until the next keyboard event. KeyboardAvoidingView reacts only
 * to events, and Android sends none when the focus moves to a new field while the keyboard stays open.
 */
function useInitialKeyboardTop(): number | undefined {
  const getMetrics = () => (Platform.OS === 'android' ? Keyboard.metrics() : undefined);
  const metrics = useSyncExternalStore(subscribeToKeyboard, getMetrics);
  const [initialMetrics] = useState(metrics);
  return metrics === initialMetrics ? metrics?.screenY : undefined;
}

/** Keeps its children above the on-screen keyboard. */
export function KeyboardSafeView({ topOffset = 0, style, children }: KeyboardSafeViewProps) {
  const keyboardTop = useInitialKeyboardTop();
  const [viewBottom, setViewBottom] = useState(0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset}
      style={style}
      onLayout={({ nativeEvent: { layout } }) => setViewBottom(layout.y + layout.height)}
    >
      {children}
      {keyboardTop !== undefined && <View style={{ height: Math.max(0, topOffset + viewBottom - keyboardTop) }} />}
    </KeyboardAvoidingView>
  );
}
