import { type FC, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON } from '@Constants/strings/common';
import { FIXED_COLORS, RADIUS, SIZE } from '@Constants/theme';
import { useReducedMotion } from '@Hooks/useReducedMotion';
import { hideToast, type Toast } from '@Services/feedback';

import AppText from '../basics/AppText';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';

const GLANCE_MS = 2500;
const DECISION_MS = 7000;

const ToastCard: FC<MessageComponentProps> = (props) => {
  const { message, isProblem, action } = props.message as Toast;
  return (
    <View role={isProblem ? 'alert' : 'status'} style={[styles.card, isProblem && styles.problem]}>
      <AppText variant="label" color={FIXED_COLORS.onFill} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.run} style={[LAYOUT.center, styles.action]}>
          <AppText
            variant="strong"
            color={isProblem ? FIXED_COLORS.onFill : FIXED_COLORS.toastAction}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        size={18}
        label={COMMON.dismiss}
        color={FIXED_COLORS.onFill}
        onPress={hideToast}
      />
    </View>
  );
};

interface ToastBannerProps {
  toast: Toast;
}

const ToastBanner: FC<ToastBannerProps> = ({ toast }) => {
  const banner = useRef<FlashMessage>(null);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    banner.current?.showMessage(toast);
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <View style={[styles.place, { top: top + 6 }]}>
      <FlashMessage
        ref={banner}
        canRegisterAsDefault={false}
        autoHide={!toast.stays}
        animated={!useReducedMotion()}
        duration={toast.action || toast.isProblem ? DECISION_MS : GLANCE_MS}
        MessageComponent={ToastCard}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', alignSelf: 'center', width: '95%', maxWidth: 480 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingLeft: 16,
    paddingRight: 3,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.toast,
    boxShadow: FIXED_COLORS.shadow,
  },
  problem: { backgroundColor: FIXED_COLORS.dangerFill },
  message: { flex: 1, paddingVertical: 8 },
  action: { minHeight: SIZE.target, paddingHorizontal: 10, borderRadius: RADIUS.field },
});

export default ToastBanner;
