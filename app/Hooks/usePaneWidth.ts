import { useWindowDimensions } from 'react-native';

/** The width of the detail pane, and of the side column whose place it takes. */
export const usePaneWidth = (): number =>
  Math.round(Math.min(440, Math.max(320, useWindowDimensions().width * 0.28)));
