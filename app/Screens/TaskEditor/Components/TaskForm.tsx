import type { FC } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import EditorScreen from '@Components/forms/EditorScreen';
import FixedField from '@Components/forms/FixedField';
import GoalField from '@Components/forms/GoalField';
import TextField from '@Components/forms/TextField';
import { optionalText, requiredText } from '@Components/forms/textRules';
import TimeField from '@Components/forms/TimeField';
import { MAX_LENGTH } from '@Constants/limits';
import { FORMS, SCREEN_NAMES } from '@Constants/strings/common';
import { TASK_EDITOR } from '@Constants/strings/tasks';
import { usePlannerState } from '@Hooks/usePlannerState';

import { type TaskStart, useTaskEditor } from '../hooks/useTaskEditor';
import TaskDateField from './TaskDateField';

const TaskForm: FC<TaskStart & { startsInMemo?: boolean }> = ({ startsInMemo, ...start }) => {
  const { task } = start;
  const editor = useTaskEditor(start);
  const { control } = editor.form;
  const [goalId, date] = useWatch({ control, name: ['goalId', 'date'] });
  const goal = usePlannerState((state) => state.goals.find(({ id }) => id === goalId));
  const routine = usePlannerState((state) =>
    state.routines.find(({ id }) => id === task?.routineId),
  );

  return (
    <EditorScreen
      title={task ? SCREEN_NAMES.editTask : SCREEN_NAMES.newTask}
      color={goal?.color}
      editor={editor}
    >
      <TextField
        control={control}
        name="title"
        label={FORMS.title}
        rules={requiredText(FORMS.title, MAX_LENGTH.title)}
        placeholder={TASK_EDITOR.titlePlaceholder}
        autoFocus={!task}
        onSubmitEditing={editor.submit}
      />
      <Controller
        control={control}
        name="goalId"
        rules={{ required: FORMS.chooseGoal }}
        render={({ field: { value, onChange }, fieldState }) => (
          <GoalField value={value} onChange={onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="date"
        rules={{ deps: 'time' }}
        render={({ field: { value, onChange } }) => (
          <TaskDateField value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="time"
        rules={{ validate: editor.checkTime }}
        render={({ field: { value, onChange }, fieldState }) =>
          date ? (
            <TimeField
              label={TASK_EDITOR.reminder}
              placeholder={TASK_EDITOR.noReminder}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          ) : (
            <FixedField
              label={TASK_EDITOR.reminder}
              icon="notifications-off-outline"
              text={TASK_EDITOR.reminderNeedsDate}
            />
          )
        }
      />
      <TextField
        multiline
        control={control}
        name="memo"
        label={TASK_EDITOR.memo}
        rules={optionalText(TASK_EDITOR.memo, MAX_LENGTH.memo)}
        placeholder={TASK_EDITOR.memoPlaceholder}
        autoFocus={startsInMemo}
      />
      {task?.routineId && (
        <FixedField
          label={TASK_EDITOR.routine}
          icon="repeat"
          text={routine?.title ?? TASK_EDITOR.deletedRoutine}
        />
      )}
    </EditorScreen>
  );
};

export default TaskForm;
