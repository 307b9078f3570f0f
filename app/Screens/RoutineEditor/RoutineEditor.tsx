import { type FC, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import DateField from '@Components/forms/DateField';
import DeleteButton from '@Components/forms/DeleteButton';
import EditorScreen from '@Components/forms/EditorScreen';
import GoalField from '@Components/forms/GoalField';
import TextField from '@Components/forms/TextField';
import { requiredText } from '@Components/forms/textRules';
import TimeField from '@Components/forms/TimeField';
import MissingScreen from '@Components/layout/MissingScreen';
import { MAX_LENGTH } from '@Constants/limits';
import { FORMS } from '@Constants/strings/common';
import { ROUTINES } from '@Constants/strings/routines';
import { TASK_EDITOR } from '@Constants/strings/tasks';
import { usePlanner } from '@Contexts/PlannerProvider';
import { usePlannerState } from '@Hooks/usePlannerState';
import { deleteRoutine, type RoutineInput } from '@Store/actions/routines';
import type { ScreenProps } from '@Types/navigation';
import type { Day } from '@Types/time';

import RepeatField from './Components/RepeatField';
import { useRoutineEditor } from './hooks/useRoutineEditor';

const checkEnd = (endDate: Day | null, { startDate }: RoutineInput): true | string =>
  !endDate || endDate >= startDate || ROUTINES.endsBeforeStart;

const RoutineEditor: FC<ScreenProps<'RoutineEditor'>> = ({ route }) => {
  const planner = usePlanner();
  const routineId = route.params?.routineId;
  const [routine] = useState(() =>
    planner.store.getState().routines.find(({ id }) => id === routineId),
  );
  const editor = useRoutineEditor(routine);
  const { control } = editor.form;
  const goalId = useWatch({ control, name: 'goalId' });
  const goal = usePlannerState((state) => state.goals.find(({ id }) => id === goalId));
  if (routineId && !routine) return <MissingScreen />;

  return (
    <EditorScreen
      title={routine ? ROUTINES.editRoutine : ROUTINES.newRoutine}
      color={goal?.color}
      editor={editor}
      beside={
        routine && (
          <DeleteButton
            message={ROUTINES.deleted}
            remove={() => deleteRoutine(planner, routine)}
            onDeleted={editor.leave}
          />
        )
      }
    >
      <TextField
        control={control}
        name="title"
        label={FORMS.title}
        rules={requiredText(FORMS.title, MAX_LENGTH.title)}
        placeholder={ROUTINES.titlePlaceholder}
        autoFocus={!routine}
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
      <RepeatField control={control} />
      <Controller
        control={control}
        name="startDate"
        rules={{ deps: 'endDate' }}
        render={({ field: { value, onChange } }) => (
          <DateField label={ROUTINES.startDate} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="endDate"
        rules={{ validate: checkEnd }}
        render={({ field: { value, onChange }, fieldState }) => (
          <DateField
            label={ROUTINES.endDate}
            placeholder={ROUTINES.noEnd}
            value={value}
            onChange={onChange}
            onClear={() => onChange(null)}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="reminderTime"
        render={({ field: { value, onChange } }) => (
          <TimeField
            label={TASK_EDITOR.reminder}
            placeholder={TASK_EDITOR.noReminder}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </EditorScreen>
  );
};

export default RoutineEditor;
