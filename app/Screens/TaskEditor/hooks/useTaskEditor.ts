import { SCREEN_NAMES } from '@Constants/strings/common';
import { TASK_EDITOR, TASKS } from '@Constants/strings/tasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { type Editor, useEditor } from '@Hooks/useEditor';
import { useActiveGoals } from '@Hooks/useGoals';
import { useReminderPermission } from '@Hooks/useReminderPermission';
import { useToday } from '@Hooks/useToday';
import { placedOn } from '@Rules/tasks';
import { showToast } from '@Services/feedback';
import { createTask, editTask, type TaskInput } from '@Store/actions/tasks';
import type { Task } from '@Types/entities';
import type { Day, TimeOfDay, WallTime } from '@Types/time';
import { shortDayName } from '@Utils/dayNames';
import { changedFields } from '@Utils/json';
import { instantOf, timePart, wallTimeOn } from '@Utils/wallClock';

export interface TaskStart {
  /** The task to edit. Without one, the other two say where a new task starts. */
  task?: Task;
  day?: Day | 'inbox';
  goalId?: string;
}

/** `reminderAt` stays as the editor opened with it; the user edits `time`. */
interface TaskValues extends TaskInput {
  time: TimeOfDay | null;
}

interface TaskEditorState extends Editor<TaskValues> {
  checkTime(time: TimeOfDay | null, values: TaskValues): true | string;
}

const timeOf = (reminderAt: WallTime | null): TimeOfDay | null =>
  reminderAt && timePart(reminderAt);

export const useTaskEditor = ({ task, day, goalId }: TaskStart): TaskEditorState => {
  const planner = usePlanner();
  const today = useToday();
  const goals = useActiveGoals();
  const askToRemind = useReminderPermission();

  /** Undefined when the user has left the time alone. */
  const chosenReminder = ({ date, time, reminderAt }: TaskValues): WallTime | null | undefined =>
    time === timeOf(reminderAt)
      ? undefined
      : date && time && wallTimeOn(date, time, planner.store.getState().settings.dayStartsAt);

  const save = async (values: TaskValues, opened: TaskValues): Promise<void> => {
    const chosen = chosenReminder(values);
    const input: TaskInput = {
      title: values.title.trim(),
      memo: values.memo === opened.memo ? opened.memo : values.memo.trim(),
      goalId: values.goalId,
      ...placedOn(values.date, opened),
      ...(chosen !== undefined && { reminderAt: chosen }),
    };
    if (task) {
      // The two are stamped as one, so a new reminder brings the date that it was chosen for.
      await editTask(planner, task, {
        ...changedFields(opened, input),
        ...(chosen && { date: input.date }),
      });
      if (planner.views.task(task.id) === null) {
        showToast({ message: TASK_EDITOR.deletedMeanwhile, isProblem: true });
      }
    } else {
      await createTask(planner, input);
      const place = input.date ? shortDayName(input.date, today) : SCREEN_NAMES.inbox;
      if (input.date !== opened.date) showToast({ message: TASKS.addedTo(place) });
    }
    if (chosen) void askToRemind();
  };

  const { title = '', memo = '', reminderAt = null } = task ?? {};
  const firstDate = day === 'inbox' ? null : (day ?? today);
  const firstGoal = goals.find(({ id }) => id === goalId) ?? goals[0];
  const editor = useEditor<TaskValues>(
    {
      title,
      memo,
      reminderAt,
      time: timeOf(reminderAt),
      date: task ? task.date : firstDate,
      goalId: task?.goalId ?? firstGoal?.id ?? '',
    },
    save,
  );

  return {
    ...editor,
    // An old reminder that was left alone must not block saving the other fields.
    checkTime: (_time, values) => {
      const chosen = chosenReminder(values);
      return (
        !chosen || instantOf(chosen) > planner.device.clock.now() || TASK_EDITOR.reminderInPast
      );
    },
  };
};
