import type { FC } from 'react';

import Field, { type FieldProps } from './Field';
import PickerBox from './PickerBox';
import TimeInput, { type TimeInputProps } from './TimeInput';

interface TimeFieldProps extends FieldProps, TimeInputProps {
  isRequired?: boolean;
}

const TimeField: FC<TimeFieldProps> = ({ error, isRequired, ...input }) => (
  <Field label={input.label} error={error}>
    <PickerBox
      label={input.label}
      error={error}
      onClear={input.value && !isRequired ? () => input.onChange(null) : undefined}
    >
      <TimeInput {...input} />
    </PickerBox>
  </Field>
);

export default TimeField;
