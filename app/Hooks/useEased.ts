import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { isMotionReduced } from './useReducedMotion';

const EASE_MS = 320;

/** Glides to each new value. It costs nothing until the value changes, so a month of rings can use it. */
export const useEased = (target: number): number => {
  const [shown, setShown] = useState(target);
  const latest = useRef(target);

  useEffect(() => {
    if (latest.current === target) return undefined;
    const glide = new Animated.Value(latest.current);
    glide.addListener(({ value }) => setShown((latest.current = value)));
    const animation = Animated.timing(glide, {
      toValue: target,
      duration: isMotionReduced() ? 0 : EASE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    // The last frame can miss the target by a rounding error, which would leave a ring open.
    animation.start(({ finished }) => finished && glide.setValue(target));
    return animation.stop;
  }, [target]);

  return shown;
};
