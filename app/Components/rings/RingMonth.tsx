import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { usePlannerState } from '@Hooks/usePlannerState';
import type { RingScope } from '@Store/memory/taskViews';
import type { Day } from '@Types/time';
import { daysAroundMonth, monthOf } from '@Utils/days';

import PlainDay from '../pickers/PlainDay';
import WeekGrid from '../pickers/WeekGrid';
import DayCell from './DayCell';

const DISC_SIZE = 22;

interface RingMonthProps {
  /** The chosen day, whose month is drawn. */
  day: Day;
  scope: RingScope;
  ringSize: number;
  onChoose(day: Day): void;
}

const RingMonth: FC<RingMonthProps> = ({ day, scope, ringSize, onChoose }) => {
  const weekStart = usePlannerState((state) => state.settings.weekStart);
  const month = monthOf(day);
  return (
    <WeekGrid
      days={daysAroundMonth(month, weekStart)}
      rowGap={Math.max(0, (ringSize - 44) / 2)}
      renderDay={(date) =>
        monthOf(date) === month ? (
          <DayCell
            day={date}
            scope={scope}
            chosen={date === day}
            discSize={DISC_SIZE}
            ringSize={ringSize}
            onChoose={onChoose}
          />
        ) : (
          <PlainDay
            quiet
            day={date}
            discSize={DISC_SIZE}
            style={styles.neighbour}
            onChoose={onChoose}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ neighbour: { justifyContent: 'flex-start', paddingTop: 3 } });

export default RingMonth;
