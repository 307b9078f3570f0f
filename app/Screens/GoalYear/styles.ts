import { StyleSheet } from 'react-native';

import { SIZE } from '@Constants/theme';

export const YEAR_PADDING = 10;

export const styles = StyleSheet.create({
  choices: { flexGrow: 0, marginHorizontal: -SIZE.gutter },
  choicesContent: { paddingHorizontal: SIZE.gutter },
  run: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
  year: { gap: 10, paddingHorizontal: YEAR_PADDING },
  months: { flexDirection: 'row', justifyContent: 'space-between' },
  monthName: { paddingLeft: 2, paddingBottom: 3 },
  days: { borderRadius: 6 },
  passive: { pointerEvents: 'none' },
  rule: { paddingHorizontal: 12 },
});
