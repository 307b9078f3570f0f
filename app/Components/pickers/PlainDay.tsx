import type { FC } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import { useToday } from '@Hooks/useToday';
import type { Day } from '@Types/time';
import { fullDayName } from '@Utils/dayNames';
import { dayOfMonth } from '@Utils/days';

import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';
import DayNumber, { chosenDayProps } from './DayNumber';
import { DAY_PLACE } from './WeekGrid';

interface PlainDayProps {
  day: Day;
  discSize: number;
  chosen?: boolean;
  quiet?: boolean;
  style?: StyleProp<ViewStyle>;
  onChoose(day: Day): void;
}

/** A date without rings. */
const PlainDay: FC<PlainDayProps> = ({ day, discSize, chosen = false, quiet, style, onChoose }) => {
  const today = useToday();
  return (
    <Touchable
      aria-label={fullDayName(day, today)}
      {...chosenDayProps(chosen)}
      onPress={() => onChoose(day)}
      style={[DAY_PLACE, LAYOUT.center, styles.cell, style]}
    >
      <DayNumber
        number={dayOfMonth(day)}
        size={discSize}
        chosen={chosen}
        isToday={day === today}
        quiet={quiet}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: { minHeight: SIZE.target, borderRadius: RADIUS.field },
});

export default PlainDay;
