import { StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';

export const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 3 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SIZE.gap,
    paddingHorizontal: 11,
    paddingVertical: 9,
    borderRadius: RADIUS.card - 3,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
