import type { FC } from 'react';
import { View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';
import type { GoalColor } from '@Types/entities';

interface GoalDotProps {
  color: GoalColor;
  size?: number;
}

/** A small closed ring that stands for a goal. */
const GoalDot: FC<GoalDotProps> = ({ color, size = 14 }) => (
  <View
    style={{
      width: size,
      height: size,
      borderRadius: size / 2,
      borderWidth: Math.round(size / 5),
      borderColor: useTheme().goals[color].ring,
    }}
  />
);

export default GoalDot;
