import { RADIUS } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

export const useInboxStyles = themedStyles((theme) => ({
  count: { marginVertical: 10 },
  // The card's tint is see-through, and the swipe buttons lie beneath it.
  backing: { borderRadius: RADIUS.card, backgroundColor: theme.background },
  card: { paddingHorizontal: 2, paddingVertical: 7 },
}));
