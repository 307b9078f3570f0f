import { RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

/** Between a goal's card and its row of days. */
export const ROW_INSET = 6;

export const useCalendarStyles = themedStyles((theme) => ({
  dayName: { marginTop: 10, marginBottom: 2 },
  dayNumbers: { flexDirection: 'row', marginTop: 4, paddingHorizontal: ROW_INSET },
  dayNumberPlace: { flex: 1, alignItems: 'center' },
  dayNumber: { width: 40 },
  todayNumber: { color: theme.accent.text },
  goalRow: {
    gap: 2,
    paddingHorizontal: ROW_INSET,
    paddingVertical: SIZE.gap,
    borderRadius: RADIUS.card,
  },
  goalHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SIZE.gap,
    paddingHorizontal: 6,
  },
  passive: { pointerEvents: 'none' },
}));
