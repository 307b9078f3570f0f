import { type FC, Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlannerState } from '@Hooks/usePlannerState';
import type { Day } from '@Types/time';
import { dayOfMonth } from '@Utils/days';
import { namedWeekdays } from '@Utils/weekdayNames';

import AppText from '../basics/AppText';
import { crampedText } from '../basics/typography';

const WEEKDAY_TEXT = crampedText(13.5);

const WeekdayNames = memo(function WeekdayNames() {
  const weekStart = usePlannerState((state) => state.settings.weekStart);
  return (
    <View aria-hidden style={styles.days}>
      {namedWeekdays(weekStart).map(({ weekday, short }) => (
        <AppText
          key={weekday}
          quiet
          centered
          {...WEEKDAY_TEXT}
          style={[WEEKDAY_TEXT.style, styles.place, styles.name]}
        >
          {short}
        </AppText>
      ))}
    </View>
  );
});

interface WeekGridProps {
  /** Whole weeks. */
  days: readonly Day[];
  rowGap?: number;
  /** Gives a cell that has the style `DAY_PLACE`. */
  renderDay(day: Day): ReactNode;
}

/** Rows of seven under the weekdays' names. */
const WeekGrid: FC<WeekGridProps> = ({ days, rowGap, renderDay }) => {
  // Cells count from the 1st, so turning a month moves them with their numbers instead of redrawing them.
  const first = days.length > 7 ? days.findIndex((day) => dayOfMonth(day) === 1) : 0;
  return (
    <View>
      <WeekdayNames />
      <View style={[styles.days, { rowGap }]}>
        {days.map((day, index) => (
          <Fragment key={index - first}>{renderDay(day)}</Fragment>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  // Between an eighth and a seventh, so that no rounding can change how many fit in a row.
  place: { flexGrow: 1, flexBasis: '13%' },
  name: { paddingVertical: 2 },
});

export const DAY_PLACE = styles.place;

export default WeekGrid;
