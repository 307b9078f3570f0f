import { StyleSheet } from 'react-native';

import { SIZE } from '@Constants/theme';

export const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: SIZE.gap },
  note: { paddingBottom: 12 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: SIZE.gap,
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 10,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 1, paddingLeft: 4 },
});
