import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';

/** The card's own colour made opaque, for a row that is dragged over the others. */
const RowBacking: FC = () => (
  <View style={[styles.layer, styles.raised, { backgroundColor: useTheme().background }]}>
    <View style={[styles.layer, { backgroundColor: useTone().tint }]} />
  </View>
);

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.field },
  raised: { boxShadow: FIXED_COLORS.shadow },
});

export default RowBacking;
