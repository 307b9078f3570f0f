import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { TASKS } from '@Constants/strings/tasks';
import { useActiveGoals } from '@Hooks/useGoals';
import { useGradualCount } from '@Hooks/useGradualCount';
import { useIsWide } from '@Hooks/useIsWide';
import { useView } from '@Hooks/useView';
import { inGoalOrder } from '@Rules/goals';
import { sumOfRings, type Tally } from '@Rules/rings';
import type { RingScope } from '@Store/memory/taskViews';
import type { Goal } from '@Types/entities';
import type { Day } from '@Types/time';

import EmptyState from '../basics/EmptyState';
import Loading from '../basics/Loading';
import GoalCard from './GoalCard';
import { useOpenLine } from './quickAdd/openLine';
import OtherGoals from './quickAdd/OtherGoals';

const ROWS_ON_A_SCREEN = { narrow: 12, wide: 24 };

interface DayTasksProps {
  day: Day;
  scope: RingScope;
  /** Shows this goal's tasks only. */
  goalId?: string;
}

/** A card's header counts as a row. */
const rowsOf = (cards: readonly Tally[]): number => cards.length + sumOfRings(cards).total;

const DayTasks: FC<DayTasksProps> = ({ day, scope, goalId }) => {
  const navigation = useNavigation();
  const goals = useActiveGoals();
  const [addingTo, addTo] = useOpenLine(day);
  const allRings = useView((views) => views.ringsOn(day, scope));
  const firstRows = ROWS_ON_A_SCREEN[useIsWide() ? 'wide' : 'narrow'];
  const rows = useGradualCount(day, firstRows, allRings && rowsOf(allRings));
  if (!allRings) return <Loading />;

  const isListed = (goal: Goal): boolean => !goalId || goal.id === goalId;
  const rings = allRings.filter(({ goal }) => isListed(goal));
  const idle = goals.filter(isListed).filter(({ id }) => !rings.some(({ goal }) => goal.id === id));
  const others = idle.filter(({ id }) => id !== addingTo);
  // The card is there before its first task, so the line is not rebuilt when that task arrives.
  const begun = idle
    .filter(({ id }) => id === addingTo)
    .map((goal) => ({ goal, tasks: [], done: 0, total: 0 }));
  const cards = [...rings, ...begun].sort((a, b) => inGoalOrder(a.goal, b.goal));

  if (cards.length === 0) {
    const onPress = (): void =>
      navigation.navigate('TaskEditor', goalId ? { day, goalId } : { day });
    return (
      <EmptyState
        icon="sunny-outline"
        title={TASKS.nothingPlanned}
        line={TASKS.nothingPlannedLine}
        action={{ label: TASKS.addTask, onPress }}
      >
        <OtherGoals centered goals={others} onChoose={addTo} />
      </EmptyState>
    );
  }
  return (
    <>
      {cards.map((ring, index) => {
        const room = rows - rowsOf(cards.slice(0, index)) - 1;
        return (
          room >= 0 && (
            <GoalCard
              key={day + ring.goal.id}
              day={day}
              ring={ring}
              rows={Math.min(room, ring.total)}
              isAdding={ring.goal.id === addingTo}
              onAddTo={addTo}
            />
          )
        );
      })}
      {rows >= rowsOf(cards) && <OtherGoals goals={others} onChoose={addTo} />}
    </>
  );
};

export default DayTasks;
