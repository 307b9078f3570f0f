import type { FC } from 'react';
import { View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import DateField from '@Components/forms/DateField';
import { DATES, SCREEN_NAMES } from '@Constants/strings/common';
import { TASK_EDITOR } from '@Constants/strings/tasks';
import { useToday } from '@Hooks/useToday';
import type { Day } from '@Types/time';
import { addDays } from '@Utils/days';

interface TaskDateFieldProps {
  value: Day | null;
  onChange(day: Day | null): void;
}

const TaskDateField: FC<TaskDateFieldProps> = ({ value, onChange }) => {
  const today = useToday();
  const shortcuts = [
    [DATES.today, today],
    [DATES.tomorrow, addDays(today, 1)],
    [SCREEN_NAMES.inbox, null],
  ] as const;
  return (
    <DateField
      label={TASK_EDITOR.date}
      placeholder={TASK_EDITOR.noDate}
      value={value}
      onChange={onChange}
    >
      <View role="radiogroup" aria-label={TASK_EDITOR.date} style={LAYOUT.wrap}>
        {shortcuts.map(([label, day]) => (
          <Chip key={label} label={label} chosen={day === value} onPress={() => onChange(day)} />
        ))}
      </View>
    </DateField>
  );
};

export default TaskDateField;
