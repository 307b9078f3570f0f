import type { FC } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import AppText from '@Components/basics/AppText';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Loading from '@Components/basics/Loading';
import { crampedText } from '@Components/basics/typography';
import NoGoalsYet from '@Components/layout/NoGoalsYet';
import { useGoalRowCount } from '@Hooks/useGoalRowCount';
import { usePlannerState } from '@Hooks/usePlannerState';
import { useToday } from '@Hooks/useToday';
import { useView } from '@Hooks/useView';
import { NO_GOAL } from '@Rules/goals';
import type { Day, Month } from '@Types/time';
import { dayOfMonth, daysOfMonth, monthOf } from '@Utils/days';

import { ROW_INSET, useCalendarStyles } from '../styles';
import GoalMonthRow from './GoalMonthRow';

const ROOM_FOR_EVERY_NUMBER = 19;
const NUMBER_TEXT = crampedText(12);

interface SuperCalendarProps {
  month: Month;
  width: number;
}

const SuperCalendar: FC<SuperCalendarProps> = ({ month, width }) => {
  const styles = useCalendarStyles();
  const today = useToday();
  const goals = [...usePlannerState((state) => state.goals), NO_GOAL];
  const days = daysOfMonth(month);
  const ringsByDay = useView(
    useShallow((views) => days.map((day) => views.ringsOn(day, 'history'))),
  );
  const isLoaded = !ringsByDay.includes(undefined);
  const drawn = useGoalRowCount(isLoaded ? goals.length : 0);
  if (!isLoaded) return <Loading />;

  const rows = goals
    .map((goal) => ({
      goal,
      rings: ringsByDay.map((rings) => rings?.find((ring) => ring.goal.id === goal.id)),
    }))
    .filter(({ goal, rings }) => (goal !== NO_GOAL && !goal.archived) || rings.some(Boolean));
  if (rows.length === 0) return <NoGoalsYet />;

  const cellWidth = (width - 2 * ROW_INSET) / days.length;
  const isNumbered = (day: Day): boolean => {
    if (day === today || cellWidth >= ROOM_FOR_EVERY_NUMBER) return true;
    const number = dayOfMonth(day);
    const crowdsToday = monthOf(today) === month && Math.abs(number - dayOfMonth(today)) === 1;
    return (number === 1 || number % 5 === 0) && !crowdsToday;
  };

  return (
    <View style={LAYOUT.stack}>
      <View aria-hidden style={styles.dayNumbers}>
        {days.map((day) => (
          <View key={day} style={styles.dayNumberPlace}>
            {isNumbered(day) && (
              <AppText
                variant="tiny"
                quiet
                centered
                {...NUMBER_TEXT}
                style={[NUMBER_TEXT.style, styles.dayNumber, day === today && styles.todayNumber]}
              >
                {dayOfMonth(day)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {rows.slice(0, drawn).map(({ goal, rings }) => (
        <GoalMonthRow
          key={goal.id + month}
          goal={goal}
          days={days}
          rings={rings}
          cellWidth={cellWidth}
        />
      ))}
    </View>
  );
};

export default SuperCalendar;
