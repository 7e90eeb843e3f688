import { Button, type ButtonProps } from './Button.tsx';
import { useIsInDoubleTapWindow } from './double-tap.ts';

/** For a button that can appear where the user has just tapped. */
export function DoubleTapSafeButton(props: ButtonProps) {
  return <Button {...props} isInert={useIsInDoubleTapWindow()} />;
}
