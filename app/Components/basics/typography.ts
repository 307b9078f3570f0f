import { Platform, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { FONTS } from '@Constants/theme';

/** A browser scales text only when it is sized in rem; phones scale points themselves. */
export const typeStyle = (points: number, weight: keyof typeof FONTS = 'medium'): TextStyle =>
  Platform.OS === 'web'
    ? {
        fontFamily: `${FONTS[weight]}, system-ui, sans-serif`,
        fontSize: `${points / 16}rem` as unknown as number,
      }
    : { fontFamily: FONTS[weight], fontSize: points };

const CRAMPED_TEXT_SCALE = 1.25;

/** For labels in a row of fixed columns, which would run into each other at twice their size. */
export const crampedText = (points: number, most = CRAMPED_TEXT_SCALE): TextProps => ({
  maxFontSizeMultiplier: most,
  style: {
    fontSize: Platform.select<unknown>({
      web: `min(${points / 16}rem, ${points * most}px)`,
      default: points,
    }) as number,
  },
});

export const TYPE = StyleSheet.create({
  title: typeStyle(24),
  heading: typeStyle(20),
  strong: typeStyle(17.5, 'bold'),
  body: typeStyle(16.5),
  label: typeStyle(15),
  caption: typeStyle(13.5),
  tiny: typeStyle(12),
});
