import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window, for as long as it is mounted. */
export function Overlay({ label, onClose, children }: Props) {
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // On iOS a Modal is a view controller, and UIKit presents one at a time: an error dialog over
  // another dialog would never appear.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
