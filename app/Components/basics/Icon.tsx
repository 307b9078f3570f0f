import Ionicons from '@expo/vector-icons/Ionicons';
import type { FC } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the name. One glyph, since lists hold hundreds. */
const Icon: FC<IconProps> = ({ name, size = 20, color }) => {
  const theme = useTheme();
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, box, { color: color ?? theme.text }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
};

const styles = StyleSheet.create({
  glyph: {
    flexShrink: 0,
    fontFamily: Ionicons.getFontFamily(),
    includeFontPadding: false,
    userSelect: 'none',
  },
});

export default Icon;
