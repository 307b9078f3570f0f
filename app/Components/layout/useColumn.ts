import { StyleSheet, type ViewStyle } from 'react-native';

import { SIZE } from '@Constants/theme';
import { useFrame } from '@Contexts/PaneContext';
import { useIsWide } from '@Hooks/useIsWide';

const column = { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  narrow: { ...column, paddingHorizontal: SIZE.gutter },
  page: { ...column, paddingHorizontal: SIZE.wideGutter },
  pane: { ...column, paddingHorizontal: 16 },
  dialog: { ...column, paddingHorizontal: 20 },
});

/** The centred column that a screen's content keeps to. */
export const useColumn = (): ViewStyle => {
  const frame = useFrame();
  return styles[useIsWide() ? frame : 'narrow'];
};
