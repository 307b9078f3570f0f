import { RADIUS } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

export const useFieldStyles = themedStyles((theme) => ({
  box: {
    minHeight: 50,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: theme.card,
    backgroundColor: theme.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  input: { paddingHorizontal: 13, paddingVertical: 12, color: theme.text, outlineWidth: 0 },
  lines: { minHeight: 120, textAlignVertical: 'top' },
  wrong: { borderColor: theme.danger },
}));
