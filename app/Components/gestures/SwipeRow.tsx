import { type FC, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FIXED_COLORS, RADIUS, SIZE } from '@Constants/theme';

import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import ClickGuard from './ClickGuard';

const ACTION_WIDTH = 88;

interface SwipeAction {
  label: string;
  icon: IconName;
  onSwipe(): void;
}

interface SwipeRowProps {
  /** A swipe to the right. */
  leading: SwipeAction;
  /** A swipe to the left: the destructive one. */
  trailing: SwipeAction;
  children: ReactNode;
}

/** An action is taken when the row is let go with that action uncovered whole. */
const SwipeRow: FC<SwipeRowProps> = (props) => {
  const row = useRef<SwipeableMethods>(null);

  const renderAction = (side: 'leading' | 'trailing'): ReactNode => (
    <View aria-hidden style={[LAYOUT.center, styles.action, styles[side]]}>
      <Icon name={props[side].icon} color={FIXED_COLORS.onFill} />
      <AppText variant="caption" centered color={FIXED_COLORS.onFill}>
        {props[side].label}
      </AppText>
    </View>
  );

  const act = (direction: SwipeDirection): void => {
    row.current?.close();
    props[direction === SwipeDirection.RIGHT ? 'leading' : 'trailing'].onSwipe();
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        ref={row}
        overshootFriction={4}
        leftThreshold={ACTION_WIDTH}
        rightThreshold={ACTION_WIDTH}
        onSwipeableWillOpen={act}
        renderLeftActions={() => renderAction('leading')}
        renderRightActions={() => renderAction('trailing')}
      >
        <ClickGuard>{props.children}</ClickGuard>
      </Swipeable>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  action: { width: ACTION_WIDTH, gap: 2, borderRadius: RADIUS.card },
  leading: { marginRight: SIZE.gap, backgroundColor: FIXED_COLORS.accent },
  trailing: { marginLeft: SIZE.gap, backgroundColor: FIXED_COLORS.dangerFill },
});

export default SwipeRow;
