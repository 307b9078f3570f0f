import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type FC, useState } from 'react';
import { Platform } from 'react-native';

import { HOUR_MS } from '@Constants/durations';
import { COMMON } from '@Constants/strings/common';
import { usePlanner } from '@Contexts/PlannerProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTimeName } from '@Hooks/useTimeName';
import type { TimeOfDay } from '@Types/time';
import { instantOf, timePart, wallTimeAt } from '@Utils/wallClock';

import Button from '../basics/Button';
import type { IconName } from '../basics/Icon';
import Dialog from '../overlays/Dialog';
import PickerButton from './PickerButton';

export interface TimeInputProps {
  label: string;
  icon?: IconName;
  value: TimeOfDay | null;
  placeholder?: string;
  onChange(time: TimeOfDay | null): void;
}

// The picker wants a whole date. No zone changed its clocks on this one, so every time exists.
const asDate = (time: TimeOfDay): Date => new Date(instantOf(`2020-01-15T${time}`));

const asTime = (date: Date): TimeOfDay => timePart(wallTimeAt(date.getTime()));

const TimeInput: FC<TimeInputProps> = ({
  label,
  icon = 'notifications-outline',
  value,
  placeholder,
  onChange,
}) => {
  const { clock, shell } = usePlanner().device;
  const { isDark } = useTheme();
  const timeName = useTimeName();
  const [draft, setDraft] = useState<Date | null>(null);

  const cancel = (): void => setDraft(null);
  const choose = (date: Date): void => {
    setDraft(null);
    onChange(asTime(date));
  };
  const open = (): void => {
    const nextHour = new Date(new Date(clock.now() + HOUR_MS).setMinutes(0));
    const first = asDate(value ?? asTime(nextHour));
    if (Platform.OS !== 'android') return setDraft(first);
    // As a component, Android's clock would jump back to its first value on every render.
    DateTimePickerAndroid.open({
      mode: 'time',
      value: first,
      is24Hour: shell.uses24HourClock(),
      onValueChange: (_event, date) => choose(date),
    });
  };

  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        value={value && timeName(value)}
        placeholder={placeholder}
        onPress={open}
      />
      {draft && (
        <Dialog title={label} onClose={cancel}>
          <DateTimePicker
            mode="time"
            display="spinner"
            value={draft}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button label={COMMON.done} onPress={() => choose(draft)} />
        </Dialog>
      )}
    </>
  );
};

export default TimeInput;
