import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -10, marginBottom: 6 },
  words: { flex: 1, gap: 4, paddingTop: 9, paddingLeft: 2 },
  memo: { padding: 14 },
});
