import { type DimensionValue, Platform, useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from '@Constants/theme';

/** A width that grows with the user's text size, so that a row wraps before its words break. */
export const textWidth = (points: number, fontScale: number): DimensionValue =>
  Platform.OS === 'web'
    ? (`${points / 16}rem` as DimensionValue)
    : points * Math.min(fontScale, MAX_TEXT_SCALE);

export const useTextWidth = (points: number): DimensionValue =>
  textWidth(points, Math.max(useWindowDimensions().fontScale, 1));
