import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { isMotionReduced } from './useReducedMotion';

const EASE_MS = 320;

/**
 * Glides to each new value, but jumps to that of a new `subject`. It costs nothing until the value
 * changes, so a month of rings can use it.
 */
export const useEased = (target: number, subject?: string): number => {
  const [onTheWay, setOnTheWay] = useState<number>();
  const latest = useRef({ value: target, subject });

  useLayoutEffect(() => {
    if (latest.current.subject !== subject) latest.current = { value: target, subject };
    const start = latest.current.value;
    if (start === target) return undefined;
    setOnTheWay(start);
    const glide = new Animated.Value(start);
    glide.addListener(({ value }) => setOnTheWay((latest.current.value = value)));
    const animation = Animated.timing(glide, {
      toValue: target,
      duration: isMotionReduced() ? 0 : EASE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    // The last frame can miss the target by a rounding error, which would leave a ring open.
    animation.start(({ finished }) => finished && glide.setValue(target));
    return () => {
      animation.stop();
      setOnTheWay(undefined);
    };
  }, [target, subject]);

  return onTheWay ?? target;
};
