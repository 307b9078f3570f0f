import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { FIXED_COLORS, RADIUS, SIZE } from '@Constants/theme';
import { hideToast, type Toast } from '@Services/feedback';

import AppText from '../basics/AppText';
import IconButton from '../basics/IconButton';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';

export interface ToastProps {
  toast: Toast;
}

const ToastCard: FC<ToastProps> = ({ toast }) => {
  const { message, isProblem, action } = toast;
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

const styles = StyleSheet.create({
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

export default ToastCard;
