import { type FC, useState } from 'react';
import { useController } from 'react-hook-form';

import EditorScreen from '@Components/forms/EditorScreen';
import TextField from '@Components/forms/TextField';
import { requiredText } from '@Components/forms/textRules';
import MissingScreen from '@Components/layout/MissingScreen';
import { MAX_LENGTH } from '@Constants/limits';
import { FORMS } from '@Constants/strings/common';
import { GOALS } from '@Constants/strings/goals';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useEditor } from '@Hooks/useEditor';
import { suggestedColor } from '@Rules/goals';
import { createGoal, editGoal, type GoalInput } from '@Store/actions/goals';
import type { ScreenProps } from '@Types/navigation';
import { changedFields } from '@Utils/json';

import ColorField from './Components/ColorField';

const GoalEditor: FC<ScreenProps<'GoalEditor'>> = ({ route }) => {
  const planner = usePlanner();
  const goalId = route.params?.goalId;
  const [goals] = useState(planner.store.getState().goals);
  const goal = goals.find(({ id }) => id === goalId);

  const editor = useEditor<GoalInput>(
    { name: goal?.name ?? '', color: goal?.color ?? suggestedColor(goals) },
    (values, opened) => {
      const input = { ...values, name: values.name.trim() };
      return goal
        ? editGoal(planner, goal, changedFields(opened, input))
        : createGoal(planner, input);
    },
  );
  const { control } = editor.form;
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  if (goalId && !goal) return <MissingScreen />;

  return (
    <EditorScreen title={goal ? GOALS.editGoal : FORMS.newGoal} color={color} editor={editor}>
      <TextField
        control={control}
        name="name"
        label={GOALS.name}
        rules={requiredText(GOALS.name, MAX_LENGTH.goalName)}
        placeholder={GOALS.namePlaceholder}
        autoFocus={!goal}
        onSubmitEditing={editor.submit}
      />
      <ColorField value={color} onChange={setColor} />
    </EditorScreen>
  );
};

export default GoalEditor;
