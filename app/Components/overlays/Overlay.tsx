import { NavigationContainerRefContext } from '@react-navigation/native';
import { type FC, type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';

import { useReturnFocus } from '@Hooks/useReturnFocus';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

let overlaysOpen = 0;

export const isOverlayOpen = (): boolean => overlaysOpen > 0;

/** The browser's Back, or a tapped reminder, can change the screen under an overlay. */
const useCloseOnLeaving = (onClose: () => void): void => {
  const navigation = use(NavigationContainerRefContext);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const openedOver = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== openedOver) close();
    });
  }, [navigation]);
};

/** Holds the focus above the app, and closes on Escape or Android's back button. */
const Overlay: FC<OverlayProps> = ({ title, onClose, children }) => {
  useReturnFocus();
  useCloseOnLeaving(onClose);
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
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
};

export default Overlay;
