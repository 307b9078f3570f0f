import { RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

export const useTodayStyles = themedStyles((theme) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  date: {
    flexShrink: 1,
    marginLeft: -6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
  headingEnd: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -8,
    marginBottom: -8,
  },
  strip: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SIZE.gutter },
  weekArrow: { minWidth: 24, maxWidth: SIZE.target, height: 64 },
  reconnect: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 0,
    paddingRight: 2,
  },
  pastDue: { gap: 0, padding: 2 },
  pastDuePlace: { minHeight: 100 },
  pastDueHeading: { minHeight: SIZE.target, paddingHorizontal: 10, borderRadius: RADIUS.card },
  pastDueButtons: { paddingHorizontal: 10, paddingBottom: SIZE.gap },
  captioned: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZE.target,
    padding: 5,
    borderRadius: RADIUS.field,
    backgroundColor: theme.background,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 16,
    marginTop: 10,
    padding: 16,
  },
  legend: { flexGrow: 1, flexBasis: 110, gap: 6 },
}));
