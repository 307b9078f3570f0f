import { type FC, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@Types/time';
import { spellDay } from '@Utils/days';

import AppText from '../basics/AppText';
import { crampedText } from '../basics/typography';

const WEEKDAY_TEXT = crampedText(13.5);

interface WeekGridProps {
  weeks: readonly (readonly Day[])[];
  rowGap?: number;
  renderDay(day: Day): ReactNode;
}

/** Rows of seven under the weekdays' names. Cells are kept by position, so turning a page reuses them. */
const WeekGrid: FC<WeekGridProps> = ({ weeks, rowGap, renderDay }) => (
  <View>
    <View aria-hidden style={styles.week}>
      {weeks[0]?.map((day, column) => (
        <View key={column} style={styles.name}>
          <AppText quiet centered {...WEEKDAY_TEXT}>
            {spellDay(day, 'ddd')}
          </AppText>
        </View>
      ))}
    </View>
    {weeks.map((week, row) => (
      <View key={row} style={[styles.week, row > 0 && { marginTop: rowGap }]}>
        {week.map((day, column) => (
          <Fragment key={column}>{renderDay(day)}</Fragment>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  name: { flex: 1, paddingVertical: 2 },
});

export default WeekGrid;
