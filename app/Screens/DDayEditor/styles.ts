import { StyleSheet } from 'react-native';

import { typeStyle } from '@Components/basics/typography';
import { FIXED_COLORS, RADIUS } from '@Constants/theme';

export const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: 0, paddingVertical: 18, marginBottom: 10 },
  count: typeStyle(36),
  track: { width: 48, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: FIXED_COLORS.accent,
    backgroundColor: FIXED_COLORS.accent,
  },
  knob: { width: 20, height: 20, borderRadius: RADIUS.pill },
  knobOn: { backgroundColor: FIXED_COLORS.onFill },
});
