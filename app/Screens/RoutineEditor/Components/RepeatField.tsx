import type { FC } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import Field from '@Components/forms/Field';
import { ROUTINES } from '@Constants/strings/routines';
import type { RoutineInput } from '@Store/actions/routines';

import WeekdayBoxes from './WeekdayBoxes';

const REPEATS = ['daily', 'weekdays'] as const;

interface RepeatFieldProps {
  control: Control<RoutineInput>;
}

const checkWeekdays = (weekdays: unknown[], { repeat }: RoutineInput): true | string =>
  repeat === 'daily' || weekdays.length > 0 || ROUTINES.chooseWeekday;

const RepeatField: FC<RepeatFieldProps> = ({ control }) => {
  const {
    field: { value: repeat, onChange: setRepeat },
  } = useController({ control, name: 'repeat', rules: { deps: 'weekdays' } });
  const {
    field: { value: weekdays, onChange: setWeekdays },
    fieldState: { error },
  } = useController({ control, name: 'weekdays', rules: { validate: checkWeekdays } });

  return (
    <Field label={ROUTINES.repeat} error={error?.message}>
      <View role="radiogroup" aria-label={ROUTINES.repeat} style={LAYOUT.wrap}>
        {REPEATS.map((choice) => (
          <Chip
            key={choice}
            label={ROUTINES.repeats[choice]}
            chosen={choice === repeat}
            onPress={() => setRepeat(choice)}
          />
        ))}
      </View>
      {repeat === 'weekdays' && <WeekdayBoxes value={weekdays} onChange={setWeekdays} />}
    </Field>
  );
};

export default RepeatField;
