import { type DimensionValue, Platform, useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from '@Constants/typography';

/** A width that grows with the user's text size, so that a row wraps before its words break. */
export const useTextWidth = (points: number): DimensionValue => {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'web'
    ? (`${points / 16}rem` as DimensionValue)
    : points * Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
};
