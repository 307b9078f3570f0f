import type { FC } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '@Components/basics/AppText';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import { ROUTINES } from '@Constants/strings/routines';
import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useTextWidth } from '@Hooks/useTextWidth';
import type { Weekday } from '@Types/time';
import { namedWeekdays } from '@Utils/weekdayNames';

interface WeekdayBoxesProps {
  value: readonly Weekday[];
  onChange(weekdays: Weekday[]): void;
}

const WIDEST_BOX = 70;

/** A narrower phone gets rows of four and three. */
const SEVEN_FIT_FROM = 360;

const WeekdayBoxes: FC<WeekdayBoxesProps> = ({ value, onChange }) => {
  const { card } = useTheme();
  const tone = useTone();
  const weekStart = usePlannerState((state) => state.settings.weekStart);
  const narrowest = useWindowDimensions().width < SEVEN_FIT_FROM ? WIDEST_BOX : SIZE.target;
  const width = { flexBasis: useTextWidth(narrowest), maxWidth: useTextWidth(WIDEST_BOX) };
  return (
    <View role="group" aria-label={ROUTINES.repeats.weekdays} style={styles.week}>
      {namedWeekdays(weekStart).map(({ weekday, short, full }) => {
        const checked = value.includes(weekday);
        const others = value.filter((other) => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={full}
            aria-checked={checked}
            onPress={() => onChange(checked ? others : [...others, weekday].sort())}
            style={[
              LAYOUT.center,
              styles.box,
              width,
              { backgroundColor: checked ? tone.fill : card },
            ]}
          >
            <AppText variant="label" color={checked ? tone.onFill : undefined}>
              {short}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  box: { flexGrow: 1, minHeight: 48, borderRadius: RADIUS.field },
});

export default WeekdayBoxes;
