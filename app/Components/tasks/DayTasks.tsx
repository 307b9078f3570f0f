import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';

import { TASKS } from '@Constants/strings/tasks';
import { useView } from '@Hooks/useView';
import type { RingScope } from '@Store/memory/taskViews';
import type { Day } from '@Types/time';

import EmptyState from '../basics/EmptyState';
import Loading from '../basics/Loading';
import GoalCard from './GoalCard';

interface DayTasksProps {
  day: Day;
  scope: RingScope;
  /** Shows this goal's tasks only. */
  goalId?: string;
}

const DayTasks: FC<DayTasksProps> = ({ day, scope, goalId }) => {
  const navigation = useNavigation();
  const allRings = useView((views) => views.ringsOn(day, scope));
  if (!allRings) return <Loading />;

  const rings = allRings.filter(({ goal }) => !goalId || goal.id === goalId);
  if (rings.length === 0) {
    const onPress = (): void =>
      navigation.navigate('TaskEditor', goalId ? { day, goalId } : { day });
    return (
      <EmptyState
        icon="sunny-outline"
        title={TASKS.nothingPlanned}
        line={TASKS.nothingPlannedLine}
        action={{ label: TASKS.addTask, onPress }}
      />
    );
  }
  return rings.map((ring) => <GoalCard key={day + ring.goal.id} day={day} ring={ring} />);
};

export default DayTasks;
