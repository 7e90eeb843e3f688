import { Platform, Pressable, type PressableProps } from 'react-native';

/** A checkbox or a radio button. react-native-web presses only buttons with the space bar. */
export function ChoicePressable({ onPress, ...props }: Omit<PressableProps, 'onPress'> & { onPress(): void }) {
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return <Pressable {...props} onPress={onPress} onKeyDown={Platform.select({ web: pressOnSpace })} />;
}
