import { type FC, useState } from 'react';

import AppText from '@Components/basics/AppText';
import Button from '@Components/basics/Button';
import Section from '@Components/basics/Section';
import { SortableList } from '@Components/gestures/deferredGestures';
import NoGoalsYet from '@Components/layout/NoGoalsYet';
import StackScreen from '@Components/layout/StackScreen';
import { FORMS, SCREEN_NAMES } from '@Constants/strings/common';
import { GOALS } from '@Constants/strings/goals';
import { SIZE } from '@Constants/theme';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useActiveGoals } from '@Hooks/useGoals';
import { usePlannerState } from '@Hooks/usePlannerState';
import { withItemMoved } from '@Rules/ordering';
import { attempt } from '@Services/feedback';
import { reorderGoals } from '@Store/actions/goals';
import type { Goal } from '@Types/entities';
import type { ScreenProps } from '@Types/navigation';

import GoalMenu from './Components/GoalMenu';
import GoalRow from './Components/GoalRow';

const Goals: FC<ScreenProps<'Goals'>> = ({ navigation }) => {
  const planner = usePlanner();
  const goals = usePlannerState((state) => state.goals);
  const active = useActiveGoals();
  const archived = goals.filter((goal) => goal.archived);
  const [menuGoal, setMenuGoal] = useState<Goal | null>(null);

  const move = (from: number, to: number): Promise<boolean> =>
    attempt(() => reorderGoals(planner, withItemMoved(active, from, to)));

  return (
    <StackScreen
      title={SCREEN_NAMES.goals}
      footer={
        goals.length > 0 && (
          <Button
            grow
            icon="add"
            label={FORMS.newGoal}
            onPress={() => navigation.navigate('GoalEditor')}
          />
        )
      }
    >
      {goals.length === 0 && <NoGoalsYet />}
      <SortableList
        ids={active.map(({ id }) => id)}
        gap={SIZE.gap}
        renderRow={(index, handle) =>
          active[index] && <GoalRow goal={active[index]} handle={handle} onMenu={setMenuGoal} />
        }
        onMove={move}
      />
      {archived.length > 0 && (
        <Section title={GOALS.archivedHeading}>
          {archived.map((goal) => (
            <GoalRow key={goal.id} goal={goal} onMenu={setMenuGoal} />
          ))}
          <AppText variant="caption" quiet>
            {GOALS.archivedLine}
          </AppText>
        </Section>
      )}
      {menuGoal && <GoalMenu goal={menuGoal} onMove={move} onClose={() => setMenuGoal(null)} />}
    </StackScreen>
  );
};

export default Goals;
