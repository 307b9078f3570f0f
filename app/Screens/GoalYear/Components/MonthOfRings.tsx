import { useNavigation } from '@react-navigation/native';
import { type FC, memo } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import Touchable from '@Components/basics/Touchable';
import { Path, Rect, Svg } from '@Components/rings/drawing';
import MiniRings from '@Components/rings/MiniRings';
import { CALENDAR } from '@Constants/strings/calendar';
import { COMMON } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';
import { useNearestCell } from '@Hooks/useNearestCell';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import { isClosed } from '@Rules/rings';
import type { DayTally } from '@Rules/stats';
import type { Day, Month } from '@Types/time';
import { fullDayName, monthName } from '@Utils/dayNames';
import { daysOfMonth, firstDayOf, spellDay, weekdayOf } from '@Utils/days';
import { circlePath } from '@Utils/ringGeometry';

import { styles } from '../styles';

interface MonthOfRingsProps {
  goalId: string;
  month: Month;
  /** Undefined until the month has been read. */
  rings: readonly DayTally[] | undefined;
  cellSize: number;
}

const MonthOfRings: FC<MonthOfRingsProps> = ({ goalId, month, rings, cellSize }) => {
  const navigation = useNavigation();
  const theme = useTheme();
  const tone = useTone();
  const today = useToday();
  const startsOnMonday = usePlannerState(({ settings }) => settings.weekStart === 'mon');
  const days = daysOfMonth(month);
  const blanks = (weekdayOf(firstDayOf(month)) - (startsOnMonday ? 1 : 0)) % 7;
  const todayCell = days.indexOf(today);

  const dayAt = (cell: number): Day => days[cell] ?? today;
  const ringOn = (day: Day): DayTally | undefined => rings?.find((ring) => ring.day === day);
  const cornerOf = (cell: number): { x: number; y: number } => ({
    x: ((cell + blanks) % 7) * cellSize,
    y: Math.floor((cell + blanks) / 7) * cellSize,
  });

  const { pointed, props } = useNearestCell({
    count: days.length,
    columns: 7,
    initial: Math.max(0, todayCell),
    cellAt: (x, y) => 7 * Math.floor(y / cellSize) + Math.min(6, x / cellSize) - blanks,
    describe: (cell) => {
      const ring = ringOn(dayAt(cell));
      const progress = ring ? COMMON.progress(ring.done, ring.total) : CALENDAR.noTasks;
      return `${fullDayName(dayAt(cell), today)}, ${rings ? progress : COMMON.loading}`;
    },
    onOpen: (cell) => navigation.navigate('GoalDay', { day: dayAt(cell), goalId }),
  });

  const width = 7 * cellSize;
  const square = { width: cellSize, height: cellSize, rx: cellSize / 4 };
  const cells = days.map((day, cell) => {
    const { x, y } = cornerOf(cell);
    return { x: x + cellSize / 2, y: y + cellSize / 2, tally: ringOn(day) };
  });

  const size = cellSize * 0.8;
  // Among hundreds of small rings, a closed one stands out only when it is filled.
  const discs = cells
    .filter(({ tally }) => tally && isClosed(tally))
    .map(({ x, y }) => circlePath({ x, y, radius: size / 2 }));

  return (
    <View style={{ width }}>
      <AppText aria-hidden variant="caption" color={tone.text} style={styles.monthName}>
        {spellDay(dayAt(pointed ?? 0), pointed === null ? 'MMM' : 'D MMM')}
      </AppText>
      <Touchable aria-label={monthName(month)} {...props} style={styles.days}>
        <View style={styles.passive}>
          <Svg aria-hidden width={width} height={Math.ceil((blanks + days.length) / 7) * cellSize}>
            {todayCell >= 0 && <Rect {...square} {...cornerOf(todayCell)} fill={theme.line} />}
            {pointed !== null && <Rect {...square} {...cornerOf(pointed)} fill={tone.track} />}
            <Path d={discs.join('')} fill={tone.ring} opacity={0.45} />
            {rings && <MiniRings tone={tone} size={size} cells={cells} />}
          </Svg>
        </View>
      </Touchable>
    </View>
  );
};

export default memo(MonthOfRings);
