import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';

import AppText from '@Components/basics/AppText';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Touchable from '@Components/basics/Touchable';
import { Rect, Svg } from '@Components/rings/drawing';
import MiniRings from '@Components/rings/MiniRings';
import { CALENDAR } from '@Constants/strings/calendar';
import { COMMON } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';
import { useNearestCell } from '@Hooks/useNearestCell';
import { useToday } from '@Hooks/useToday';
import { isClosed } from '@Rules/rings';
import type { Goal, Ring } from '@Types/entities';
import type { Day } from '@Types/time';
import { fullDayName } from '@Utils/dayNames';

import { ROW_INSET, useCalendarStyles } from '../styles';

interface GoalMonthRowProps {
  goal: Goal;
  days: readonly Day[];
  /** One for each day; undefined where the goal has no task. */
  rings: readonly (Ring | undefined)[];
  cellWidth: number;
}

const GoalMonthRow: FC<GoalMonthRowProps> = ({ goal, days, rings, cellWidth }) => {
  const styles = useCalendarStyles();
  const navigation = useNavigation();
  const theme = useTheme();
  const tone = theme.goals[goal.color];
  const today = useToday();
  const todayCell = days.indexOf(today);

  const { pointed, props } = useNearestCell({
    count: days.length,
    initial: Math.max(0, todayCell),
    cellAt: (x) => (x - ROW_INSET) / cellWidth,
    describe: (cell) => {
      const ring = rings[cell];
      const progress = ring ? COMMON.progress(ring.done, ring.total) : CALENDAR.noTasks;
      return `${fullDayName(days[cell] ?? today, today)}, ${progress}`;
    },
    onOpen: (cell) => navigation.navigate('GoalDay', { day: days[cell] ?? today, goalId: goal.id }),
  });

  const drawn = rings.filter((ring) => ring !== undefined);
  const height = Math.max(38, cellWidth + 12);
  const column = { width: cellWidth, height, rx: Math.min(8, cellWidth / 2) };

  return (
    <Touchable
      aria-label={goal.name}
      {...props}
      style={[styles.goalRow, { backgroundColor: tone.tint }]}
    >
      <View style={styles.passive}>
        <View style={styles.goalHeading}>
          <AppText variant="strong" color={tone.text} style={LAYOUT.shrink}>
            {goal.name}
          </AppText>
          <AppText variant="caption" quiet>
            {drawn.length > 0
              ? CALENDAR.ringsClosed(drawn.filter(isClosed).length, drawn.length)
              : CALENDAR.noTasks}
          </AppText>
        </View>
        <Svg aria-hidden width={cellWidth * days.length} height={height}>
          {todayCell >= 0 && <Rect {...column} x={todayCell * cellWidth} fill={theme.background} />}
          {pointed !== null && <Rect {...column} x={pointed * cellWidth} fill={tone.track} />}
          <MiniRings
            tone={tone}
            size={cellWidth * 0.84}
            cells={rings.map((tally, cell) => ({
              tally,
              x: (cell + 0.5) * cellWidth,
              y: height / 2,
            }))}
          />
        </Svg>
      </View>
    </Touchable>
  );
};

export default GoalMonthRow;
