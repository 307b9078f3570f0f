import { type FC, useRef, useState } from 'react';

import { TASKS } from '@Constants/strings/tasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { isClosed } from '@Rules/rings';
import { attemptWithQuietUndo } from '@Services/feedback';
import { setTaskDone } from '@Store/actions/tasks';
import type { Task } from '@Types/entities';

import CheckBox from './CheckBox';

interface TaskCheckBoxProps {
  task: Task;
}

const TaskCheckBox: FC<TaskCheckBoxProps> = ({ task }) => {
  const planner = usePlanner();
  // The box answers the tap at once, and a quick second tap toggles from what it shows.
  const [beingSaved, setBeingSaved] = useState<boolean | null>(null);
  const lastTap = useRef(0);
  const checked = beingSaved ?? task.done;

  const toggle = async (): Promise<void> => {
    const tap = ++lastTap.current;
    setBeingSaved(!checked);
    const isSaved = await attemptWithQuietUndo(TASKS.ticked(task.title, !checked), () =>
      setTaskDone(planner, task, !checked),
    );
    if (tap === lastTap.current) setBeingSaved(null);

    const rings = task.date && planner.views.ringsOn(task.date, 'active');
    const ring = rings?.find(({ goal }) => goal.id === task.goalId);
    if (isSaved && ring && isClosed(ring)) planner.device.shell.celebrate();
  };

  return <CheckBox label={task.title} checked={checked} onPress={toggle} />;
};

export default TaskCheckBox;
