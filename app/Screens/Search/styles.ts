import { RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

export const useSearchStyles = themedStyles((theme) => ({
  field: {
    minHeight: 50,
    paddingLeft: 15,
    paddingRight: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: theme.card,
    backgroundColor: theme.card,
  },
  focused: { borderColor: theme.accent.ring },
  clear: { borderRadius: RADIUS.pill },
  count: { minHeight: 36, paddingHorizontal: 6, paddingVertical: 10 },
  results: { flexGrow: 1, paddingBottom: SIZE.gap },
  result: { marginBottom: SIZE.gap, paddingHorizontal: 2, paddingVertical: 4 },
  caption: { marginTop: 2 },
  match: { borderRadius: 3, color: theme.text },
}));
