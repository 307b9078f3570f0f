import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import ClickGuard from './ClickGuard';

const TURNING_DISTANCE = 50;
const SETTLE = { duration: 250, dampingRatio: 0.85 };

interface SwipeAreaProps {
  /** 1 for the next page, which a swipe to the left asks for. */
  onSwipe(direction: 1 | -1): void;
  children: ReactNode;
}

const SwipeArea: FC<SwipeAreaProps> = ({ onSwipe, children }) => {
  const shift = useSharedValue(0);
  const swipe = Gesture.Pan()
    .activeOffsetX([-15, 15])
    .failOffsetY([-15, 15])
    .onUpdate(({ translationX }) => shift.set(translationX / 2))
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && Math.abs(translationX) > TURNING_DISTANCE) {
        const direction = translationX < 0 ? 1 : -1;
        shift.set(direction * TURNING_DISTANCE);
        scheduleOnRN(onSwipe, direction);
      }
      shift.set(withSpring(0, SETTLE));
    });
  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureHandlerRootView style={styles.window}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={moving}>
          <ClickGuard>{children}</ClickGuard>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });

export default SwipeArea;
