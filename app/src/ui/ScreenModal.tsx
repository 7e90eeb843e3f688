import { useIsFocused } from 'expo-router';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { Modal } from 'react-native';

interface ScreenModalProps {
  label: string;
  /** Called for Escape and the Android back button. */
  onClose(): void;
  onShow?(): void;
}

/** The control at the end of the navigator's header. A modal covers the header, so it repeats the control. */
export const HeaderActionContext = createContext<ReactNode>(null);

/** A native modal lies above every screen, so it is hidden while another screen covers the one that opened it. */
export function ScreenModal({ label, onClose, onShow, children }: PropsWithChildren<ScreenModalProps>) {
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      onShow={onShow}
    >
      {children}
    </Modal>
  );
}
