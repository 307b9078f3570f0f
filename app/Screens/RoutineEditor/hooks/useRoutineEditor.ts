import { usePlanner } from '@Contexts/PlannerProvider';
import { type Editor, useEditor } from '@Hooks/useEditor';
import { useActiveGoals } from '@Hooks/useGoals';
import { useReminderPermission } from '@Hooks/useReminderPermission';
import { useToday } from '@Hooks/useToday';
import { createRoutine, editRoutine, type RoutineInput } from '@Store/actions/routines';
import type { Routine } from '@Types/entities';
import { changedFields } from '@Utils/json';

export const useRoutineEditor = (routine: Routine | undefined): Editor<RoutineInput> => {
  const planner = usePlanner();
  const today = useToday();
  const [firstGoal] = useActiveGoals();
  const askToRemind = useReminderPermission();

  const save = async (values: RoutineInput, opened: RoutineInput): Promise<void> => {
    const weekdays = values.repeat === 'daily' ? opened.weekdays : values.weekdays;
    const input = { ...values, weekdays, title: values.title.trim() };
    const changes = changedFields(opened, input);
    await (routine ? editRoutine(planner, routine, changes) : createRoutine(planner, input));
    if (changes.reminderTime) void askToRemind();
  };

  return useEditor<RoutineInput>(
    routine ?? {
      title: '',
      goalId: firstGoal?.id ?? '',
      repeat: 'daily',
      weekdays: [],
      startDate: today,
      endDate: null,
      reminderTime: null,
    },
    save,
  );
};
