import { StyleSheet } from 'react-native';

import { SIZE } from '@Constants/theme';

/** Arrangements that nearly every screen needs. */
export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: SIZE.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SIZE.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap },
  center: { alignItems: 'center', justifyContent: 'center' },
  hidden: { display: 'none' },
});
