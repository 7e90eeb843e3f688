import { useState } from 'react';
import { useTranslate } from '../i18n/use-translate.ts';

/** The state of a camera's torch, and the props of the button that switches it. */
export function useTorch() {
  const t = useTranslate();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const torchAction = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: t(isTorchOn ? 'guard.camera.torchOff' : 'guard.camera.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  } as const;
  return { isTorchOn, torchAction };
}
