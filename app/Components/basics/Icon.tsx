import Ionicons from '@expo/vector-icons/Ionicons';
import type { FC } from 'react';
import { View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';

import { LAYOUT } from './layoutStyles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. The box holds its place while the font loads. */
const Icon: FC<IconProps> = ({ name, size = 20, color }) => {
  const theme = useTheme();
  return (
    <View aria-hidden style={[LAYOUT.center, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color ?? theme.text} />
    </View>
  );
};

export default Icon;
