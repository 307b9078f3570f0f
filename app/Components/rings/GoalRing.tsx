import { type FC, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useReducedMotion } from '@Hooks/useReducedMotion';
import { isClosed } from '@Rules/rings';
import type { Ring } from '@Types/entities';

import { HAS_NATIVE_DRIVER } from '../basics/FadeIn';
import { ringName } from './ringName';
import RingStack from './RingStack';

const RIPPLE = { toValue: 1, delay: 200, duration: 520, useNativeDriver: HAS_NATIVE_DRIVER };

interface GoalRingProps {
  ring: Ring;
  size?: number;
}

/** One goal's ring, which sends out a ripple at the moment it closes. */
const GoalRing: FC<GoalRingProps> = ({ ring, size = 24 }) => {
  const tone = useTheme().goals[ring.goal.color];
  const reducedMotion = useReducedMotion();
  const [ripple] = useState(() => new Animated.Value(0));
  const closed = isClosed(ring);
  const wasClosed = useRef(closed);

  useEffect(() => {
    if (closed && !wasClosed.current && !reducedMotion) {
      Animated.timing(ripple, RIPPLE).start(() => ripple.setValue(0));
    }
    wasClosed.current = closed;
  }, [closed, reducedMotion, ripple]);

  const opacity = ripple.interpolate({ inputRange: [0, 0.1, 1], outputRange: [0, 0.8, 0] });
  const scale = ripple.interpolate({ inputRange: [0, 1], outputRange: [1, 1.9] });
  const fraction = ring.total > 0 ? ring.done / ring.total : 0;
  return (
    <View accessible role="img" aria-label={ringName(ring)}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.ripple,
          { borderColor: tone.ring, opacity, transform: [{ scale }] },
        ]}
      />
      <RingStack rings={[{ key: ring.goal.id, tone, fraction }]} size={size} stroke={size / 6} />
    </View>
  );
};

const styles = StyleSheet.create({ ripple: { borderRadius: RADIUS.pill, borderWidth: 2 } });

export default GoalRing;
