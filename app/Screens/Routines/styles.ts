import { StyleSheet } from 'react-native';

import { RADIUS } from '@Constants/theme';

export const styles = StyleSheet.create({
  card: { gap: 3, paddingHorizontal: 14, paddingVertical: 12, borderRadius: RADIUS.card },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
