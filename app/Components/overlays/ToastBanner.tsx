import { type FC, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';

import { useReducedMotion } from '@Hooks/useReducedMotion';
import type { Toast } from '@Services/feedback';

import ToastCard, { type ToastProps } from './ToastCard';

const GLANCE_MS = 2500;
const DECISION_MS = 7000;

const Message: FC<MessageComponentProps> = ({ message }) => <ToastCard toast={message as Toast} />;

/** Slides a toast in, and out again when its time is up. */
const ToastBanner: FC<ToastProps> = ({ toast }) => {
  const banner = useRef<FlashMessage>(null);

  useEffect(() => {
    banner.current?.showMessage(toast);
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <FlashMessage
      ref={banner}
      canRegisterAsDefault={false}
      autoHide={!toast.stays}
      animated={!useReducedMotion()}
      duration={toast.action || toast.isProblem ? DECISION_MS : GLANCE_MS}
      MessageComponent={Message}
    />
  );
};

export default ToastBanner;
