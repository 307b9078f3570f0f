import { type FC, useState } from 'react';

import MenuItem from '@Components/overlays/MenuItem';
import Sheet from '@Components/overlays/Sheet';
import { COMMON } from '@Constants/strings/common';
import { GOALS } from '@Constants/strings/goals';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useActiveGoals } from '@Hooks/useGoals';
import { attemptWithUndo } from '@Services/feedback';
import { setGoalArchived } from '@Store/actions/goals';
import type { Goal } from '@Types/entities';

import DeleteChoices from './DeleteChoices';

interface GoalMenuProps {
  goal: Goal;
  onMove(from: number, to: number): unknown;
  onClose(): void;
}

const GoalMenu: FC<GoalMenuProps> = ({ goal, onMove, onClose }) => {
  const planner = usePlanner();
  const active = useActiveGoals();
  const position = active.findIndex(({ id }) => id === goal.id);
  const [isDeleting, setIsDeleting] = useState(false);

  const step = (direction: number): void => {
    onClose();
    onMove(position, position + direction);
  };
  const toggleArchived = (): void => {
    onClose();
    const message = (goal.archived ? GOALS.unarchived : GOALS.archived)(goal.name);
    void attemptWithUndo(message, () => setGoalArchived(planner, goal, !goal.archived));
  };

  return (
    <Sheet title={isDeleting ? GOALS.deleteQuestion(goal.name) : goal.name} onClose={onClose}>
      {isDeleting ? (
        <DeleteChoices goal={goal} onArchive={toggleArchived} onClose={onClose} />
      ) : (
        <>
          {position > 0 && (
            <MenuItem icon="arrow-up" title={GOALS.moveUp} onPress={() => step(-1)} />
          )}
          {position >= 0 && position < active.length - 1 && (
            <MenuItem icon="arrow-down" title={GOALS.moveDown} onPress={() => step(1)} />
          )}
          <MenuItem
            icon="archive-outline"
            title={goal.archived ? GOALS.unarchive : GOALS.archive}
            onPress={toggleArchived}
          />
          <MenuItem
            isDanger
            icon="trash-outline"
            title={COMMON.delete}
            onPress={() => setIsDeleting(true)}
          />
        </>
      )}
    </Sheet>
  );
};

export default GoalMenu;
