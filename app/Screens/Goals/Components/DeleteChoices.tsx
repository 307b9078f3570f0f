import { type FC, useEffect, useState } from 'react';

import AppText from '@Components/basics/AppText';
import Loading from '@Components/basics/Loading';
import GoalItems from '@Components/overlays/GoalItems';
import MenuItem from '@Components/overlays/MenuItem';
import { GOALS } from '@Constants/strings/goals';
import { TROUBLE } from '@Constants/strings/trouble';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useBusy } from '@Hooks/useBusy';
import { useActiveGoals } from '@Hooks/useGoals';
import { attemptWithUndo } from '@Services/feedback';
import { countGoalContents, deleteGoalAndTasks, deleteGoalMovingTasks } from '@Store/actions/goals';
import type { Undo } from '@Store/edits';
import type { Goal } from '@Types/entities';

interface DeleteChoicesProps {
  goal: Goal;
  onArchive(): void;
  onClose(): void;
}

const DeleteChoices: FC<DeleteChoicesProps> = ({ goal, onArchive, onClose }) => {
  const planner = usePlanner();
  const others = useActiveGoals().filter(({ id }) => id !== goal.id);
  const [contents, setContents] = useState<{ tasks: number; routines: number } | 'unreadable'>();
  const [isChoosingGoal, setIsChoosingGoal] = useState(false);
  const [isBusy, run] = useBusy();

  useEffect(() => {
    countGoalContents(planner, goal).then(setContents, () => setContents('unreadable'));
  }, [planner, goal]);

  const deleteBy = (write: () => Promise<Undo>): Promise<void> =>
    run(() => attemptWithUndo(GOALS.deleted(goal.name), write).then(onClose));

  if (!contents || isBusy) return <Loading />;
  if (contents === 'unreadable') return <AppText role="alert">{TROUBLE.unreadable.line}</AppText>;
  if (isChoosingGoal) {
    return (
      <>
        <AppText quiet>{GOALS.moveTasksTo}</AppText>
        <GoalItems
          goals={others}
          onChoose={(other) => deleteBy(() => deleteGoalMovingTasks(planner, goal, other))}
        />
      </>
    );
  }

  const isEmpty = contents.tasks + contents.routines === 0;
  return (
    <>
      <AppText quiet>
        {isEmpty ? GOALS.holdsNothing : GOALS.holds(contents.tasks, contents.routines)}
      </AppText>
      {!isEmpty && !goal.archived && (
        <MenuItem
          icon="archive-outline"
          title={GOALS.archiveInstead}
          subtitle={GOALS.archiveCaption}
          onPress={onArchive}
        />
      )}
      {!isEmpty && others.length > 0 && (
        <MenuItem
          icon="flag-outline"
          title={GOALS.moveTasks}
          onPress={() => setIsChoosingGoal(true)}
        />
      )}
      <MenuItem
        isDanger
        icon="trash-outline"
        title={isEmpty ? GOALS.deleteGoal : GOALS.deleteTasksToo}
        onPress={() => deleteBy(() => deleteGoalAndTasks(planner, goal))}
      />
    </>
  );
};

export default DeleteChoices;
