import { type FC, useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';

import { useReducedMotion } from '@Hooks/useReducedMotion';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

const FADE_MS = 140;

interface FadeInProps extends ViewProps {
  delay?: number;
}

const FadeIn: FC<FadeInProps> = ({ delay = 0, style, ...props }) => {
  const duration = useReducedMotion() ? 0 : FADE_MS;
  const [opacity] = useState(() => new Animated.Value(duration + delay > 0 ? 0 : 1));
  useEffect(() => {
    const timing = { toValue: 1, delay, duration, useNativeDriver: HAS_NATIVE_DRIVER };
    const animation = Animated.timing(opacity, timing);
    animation.start();
    return animation.stop;
  }, [opacity, delay, duration]);
  return <Animated.View {...props} style={[style, { opacity }]} />;
};

export default FadeIn;
