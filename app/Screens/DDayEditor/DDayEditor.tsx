import { type FC, useState } from 'react';
import { useController } from 'react-hook-form';

import AppText from '@Components/basics/AppText';
import Card from '@Components/basics/Card';
import DateField from '@Components/forms/DateField';
import DeleteButton from '@Components/forms/DeleteButton';
import EditorScreen from '@Components/forms/EditorScreen';
import TextField from '@Components/forms/TextField';
import { requiredText } from '@Components/forms/textRules';
import MissingScreen from '@Components/layout/MissingScreen';
import { MAX_LENGTH } from '@Constants/limits';
import { FORMS } from '@Constants/strings/common';
import { D_DAYS } from '@Constants/strings/dDays';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTone } from '@Contexts/ToneProvider';
import { useEditor } from '@Hooks/useEditor';
import { useToday } from '@Hooks/useToday';
import { dDayLabel } from '@Rules/dDays';
import { createDDay, type DDayInput, deleteDDay, editDDay } from '@Store/actions/dDays';
import type { ScreenProps } from '@Types/navigation';
import { distanceName } from '@Utils/dayNames';
import { changedFields } from '@Utils/json';

import PinnedSwitch from './Components/PinnedSwitch';
import { styles } from './styles';

const DDayEditor: FC<ScreenProps<'DDayEditor'>> = ({ route }) => {
  const planner = usePlanner();
  const today = useToday();
  const tone = useTone();
  const dDayId = route.params?.dDayId;
  const [dDay] = useState(() => planner.store.getState().dDays.find(({ id }) => id === dDayId));

  const editor = useEditor<DDayInput>(
    {
      title: dDay?.title ?? '',
      targetDate: dDay?.targetDate ?? today,
      pinned: dDay?.pinned ?? true,
    },
    (values, opened) => {
      const input = { ...values, title: values.title.trim() };
      return dDay
        ? editDDay(planner, dDay, changedFields(opened, input))
        : createDDay(planner, input);
    },
  );
  const { control } = editor.form;
  const { value: targetDate, onChange: setTargetDate } = useController({
    control,
    name: 'targetDate',
  }).field;
  const { value: pinned, onChange: setPinned } = useController({ control, name: 'pinned' }).field;
  if (dDayId && !dDay) return <MissingScreen />;

  return (
    <EditorScreen
      title={dDay ? D_DAYS.editDDay : D_DAYS.newDDay}
      editor={editor}
      beside={
        dDay && (
          <DeleteButton
            message={D_DAYS.deleted}
            remove={() => deleteDDay(planner, dDay)}
            onDeleted={editor.leave}
          />
        )
      }
    >
      <Card style={styles.preview}>
        <AppText color={tone.text} style={styles.count}>
          {dDayLabel(targetDate, today)}
        </AppText>
        <AppText variant="caption" quiet>
          {distanceName(targetDate, today)}
        </AppText>
      </Card>
      <TextField
        control={control}
        name="title"
        label={FORMS.title}
        rules={requiredText(FORMS.title, MAX_LENGTH.dDayTitle)}
        placeholder={D_DAYS.titlePlaceholder}
        autoFocus={!dDay}
        onSubmitEditing={editor.submit}
      />
      <DateField label={D_DAYS.targetDate} value={targetDate} onChange={setTargetDate} />
      <PinnedSwitch value={pinned} onChange={setPinned} />
    </EditorScreen>
  );
};

export default DDayEditor;
