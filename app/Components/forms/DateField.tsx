import { type FC, type ReactNode, useState } from 'react';

import { useToday } from '@Hooks/useToday';
import type { Day } from '@Types/time';
import { fullDayName } from '@Utils/dayNames';

import Sheet from '../overlays/Sheet';
import DayChoices from '../pickers/DayChoices';
import Field, { type FieldProps } from './Field';
import PickerBox from './PickerBox';
import PickerButton from './PickerButton';

interface DateFieldProps extends FieldProps {
  value: Day | null;
  placeholder?: string;
  onChange(day: Day): void;
  onClear?(): void;
  /** Shortcuts, shown above the date. */
  children?: ReactNode;
}

const DateField: FC<DateFieldProps> = ({
  value,
  placeholder,
  onChange,
  onClear,
  children,
  ...field
}) => {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const choose = (day: Day): void => {
    setIsPicking(false);
    onChange(day);
  };
  return (
    <Field {...field}>
      {children}
      <PickerBox {...field} onClear={value ? onClear : undefined}>
        <PickerButton
          label={field.label}
          icon="calendar-outline"
          value={value && fullDayName(value, today)}
          placeholder={placeholder}
          onPress={() => setIsPicking(true)}
        />
      </PickerBox>
      {isPicking && (
        <Sheet title={field.label} onClose={() => setIsPicking(false)}>
          <DayChoices day={value} onChoose={choose} />
        </Sheet>
      )}
    </Field>
  );
};

export default DateField;
