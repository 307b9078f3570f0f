import type { CSSProperties, FC } from 'react';
import { View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';
import { isTimeOfDay } from '@Utils/wallClock';

import Icon from '../basics/Icon';
import { typeStyle } from '../basics/typography';
import { useFieldStyles } from './fieldStyles';
import type { TimeInputProps } from './TimeInput';

const BARE: CSSProperties = {
  ...(typeStyle(16.5) as CSSProperties),
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  border: 'none',
  background: 'none',
};

const TimeInput: FC<TimeInputProps> = ({
  label,
  icon = 'notifications-outline',
  value,
  onChange,
}) => {
  const theme = useTheme();
  return (
    <View style={useFieldStyles().content}>
      <Icon name={icon} color={useTone().text} />
      <input
        type="time"
        aria-label={label}
        value={value ?? ''}
        onChange={({ target }) => onChange(isTimeOfDay(target.value) ? target.value : null)}
        // A half-typed time counts as none, so it must not be left looking like one.
        onBlur={({ target }) => target.validity.badInput && (target.value = '')}
        style={{ ...BARE, color: value ? theme.text : theme.quiet }}
      />
    </View>
  );
};

export default TimeInput;
