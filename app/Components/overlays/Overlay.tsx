import { type FC, type ReactNode, useEffect } from 'react';
import { Modal } from 'react-native';

import { useReturnFocus } from '@Hooks/useReturnFocus';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

let overlaysOpen = 0;

export const isOverlayOpen = (): boolean => overlaysOpen > 0;

/** Holds the focus above the app, and closes on Escape or Android's back button. */
const Overlay: FC<OverlayProps> = ({ title, onClose, children }) => {
  useReturnFocus();
  useEffect(() => {
    overlaysOpen += 1;
    return () => void (overlaysOpen -= 1);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
};

export default Overlay;
