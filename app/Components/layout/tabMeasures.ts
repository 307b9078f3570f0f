import { type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE } from '@Constants/theme';
import { useIsPaneOpen } from '@Contexts/PaneContext';
import { useIsWide } from '@Hooks/useIsWide';
import { usePaneWidth } from '@Hooks/usePaneWidth';

import { useColumn } from './useColumn';

/** The bar, and the half of the + that rises above it. */
export const TAB_BAR_REACH = SIZE.tabBar * 1.5;
const TAB_BAR_CLEARANCE = TAB_BAR_REACH + 16;

/** The style of a tab's scrolling content, which ends clear of the tab bar. */
export const useTabContent = (): StyleProp<ViewStyle> => {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (useIsWide() ? SIZE.wideGutter : TAB_BAR_CLEARANCE);
  return [useColumn(), { flexGrow: 1, gap: SIZE.gap, paddingBottom }];
};

/** The width of a `fullWidth` tab's content. Worked out, since measuring would cost a second render. */
export const useTabWidth = ({ hasAside }: { hasAside: boolean }): number => {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const paneWidth = usePaneWidth();
  const beside = useIsPaneOpen() || hasAside ? paneWidth : 0;
  return useIsWide()
    ? Math.min(width - SIZE.sidebar - beside, SIZE.fullColumn) - 2 * SIZE.wideGutter
    : Math.min(width, SIZE.column) - 2 * SIZE.gutter;
};
