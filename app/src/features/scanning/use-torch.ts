import { useState } from 'react';
import { useTranslate } from '../../i18n/use-translate.ts';

export type Torch = ReturnType<typeof useTorch>;

/** The state of a camera's torch, and the props of the button that switches it. */
export function useTorch() {
  const t = useTranslate();
  const [isOn, setIsOn] = useState(false);
  const action = {
    icon: isOn ? 'flashlight-off' : 'flashlight',
    label: t(isOn ? 'guard.camera.torchOff' : 'guard.camera.torchOn'),
    onPress: () => setIsOn(!isOn),
  } as const;
  return { isOn, action };
}
