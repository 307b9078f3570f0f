import { PixelRatio, StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import { textWidth } from '@Hooks/useTextWidth';

export const CARD_PADDING = 12;
export const COLUMN_GAP = 12;

const FONT_SCALE = PixelRatio.getFontScale();

export const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: COLUMN_GAP },
  column: { gap: COLUMN_GAP },

  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 18, padding: 14 },
  roomySummary: { gap: 32, padding: 24 },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(140, FONT_SCALE), gap: 10 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: 5 },

  chart: { gap: 2, paddingTop: 2, paddingHorizontal: CARD_PADDING },
  chartHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 2,
    minHeight: SIZE.target,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.field,
  },
  bars: { borderRadius: 6 },
  passive: { pointerEvents: 'none' },
  axis: { flexDirection: 'row' },

  table: { gap: 0, paddingHorizontal: 6 },
  tableLine: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  goalLine: { minHeight: SIZE.target, paddingVertical: 3, borderRadius: RADIUS.field },
  // With large text the figures drop below the name.
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: textWidth(96, FONT_SCALE) },
  figures: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(160, FONT_SCALE),
  },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  chevronPlace: { width: 14 },
  hint: { paddingHorizontal: 6, paddingTop: 6 },
});
