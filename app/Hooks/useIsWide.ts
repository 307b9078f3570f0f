import { Dimensions, Platform, useWindowDimensions } from 'react-native';

import { SIZE } from '@Constants/theme';

const SMALLEST_TABLET = 600;

const screen = Dimensions.get('screen');

/** Browsers and tablets. A phone keeps its own layout and native transitions however it is held. */
export const CAN_BE_WIDE =
  Platform.OS === 'web' || Math.min(screen.width, screen.height) >= SMALLEST_TABLET;

export const useIsWide = (): boolean => useWindowDimensions().width >= SIZE.wideFrom && CAN_BE_WIDE;
