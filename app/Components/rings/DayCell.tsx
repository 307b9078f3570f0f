import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import type { RingScope } from '@Store/memory/taskViews';
import type { Day } from '@Types/time';
import { fullDayName } from '@Utils/dayNames';
import { dayOfMonth } from '@Utils/days';

import Touchable from '../basics/Touchable';
import DayNumber, { chosenDayProps } from '../pickers/DayNumber';
import { DAY_PLACE } from '../pickers/WeekGrid';
import DayRings from './DayRings';
import { ringName } from './ringName';

interface DayCellProps {
  day: Day;
  scope: RingScope;
  chosen: boolean;
  discSize: number;
  ringSize: number;
  onChoose(day: Day): void;
}

/** A date with its rings, in the week strip or the month. */
const DayCell = memo(function DayCell(props: DayCellProps) {
  const { day, scope, chosen, discSize, ringSize, onChoose } = props;
  const today = useToday();
  const rings = useView((views) => views.ringsOn(day, scope));
  return (
    <Touchable
      aria-label={[fullDayName(day, today), ...(rings ?? []).map(ringName)].join('; ')}
      aria-busy={!rings}
      {...chosenDayProps(chosen)}
      onPress={() => onChoose(day)}
      style={[DAY_PLACE, styles.cell]}
    >
      <DayNumber number={dayOfMonth(day)} chosen={chosen} isToday={day === today} size={discSize} />
      <DayRings day={day} rings={rings ?? []} size={ringSize} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 3, paddingVertical: 3, borderRadius: RADIUS.field },
});

export default DayCell;
