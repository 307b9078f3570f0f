import { type FC, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FIXED_COLORS, RADIUS, SIZE } from '@Constants/theme';

import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';
import ClickGuard from './ClickGuard';

interface SwipeAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface SwipeRowProps {
  /** Uncovered by a swipe to the right. */
  leading: SwipeAction;
  /** The destructive one, uncovered by a swipe to the left. */
  trailing: SwipeAction;
  children: ReactNode;
}

const SwipeRow: FC<SwipeRowProps> = (props) => {
  // The buttons lie under the row, and must stay out of the keyboard's way until it moves.
  const [isUncovered, setIsUncovered] = useState(false);

  const renderAction = (side: 'leading' | 'trailing', row: SwipeableMethods): ReactNode => {
    const { label, icon, onPress } = props[side];
    const press = (): void => {
      row.close();
      onPress();
    };
    return (
      <Touchable
        aria-hidden={!isUncovered}
        disabled={!isUncovered}
        onPress={press}
        style={[LAYOUT.center, styles.action, styles[side], !isUncovered && styles.covered]}
      >
        {isUncovered && (
          <>
            <Icon name={icon} color={FIXED_COLORS.onFill} />
            <AppText variant="caption" centered color={FIXED_COLORS.onFill}>
              {label}
            </AppText>
          </>
        )}
      </Touchable>
    );
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        overshootFriction={8}
        onSwipeableOpenStartDrag={() => setIsUncovered(true)}
        onSwipeableClose={() => setIsUncovered(false)}
        renderLeftActions={(_progress, _shift, row) => renderAction('leading', row)}
        renderRightActions={(_progress, _shift, row) => renderAction('trailing', row)}
      >
        <ClickGuard>{props.children}</ClickGuard>
      </Swipeable>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  action: { width: 88, gap: 2, borderRadius: RADIUS.card },
  leading: { marginRight: SIZE.gap, backgroundColor: FIXED_COLORS.accent },
  trailing: { marginLeft: SIZE.gap, backgroundColor: FIXED_COLORS.dangerFill },
  covered: { backgroundColor: 'transparent' },
});

export default SwipeRow;
