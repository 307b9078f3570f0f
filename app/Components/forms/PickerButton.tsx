import type { FC } from 'react';
import { Keyboard } from 'react-native';

import { useTone } from '@Contexts/ToneProvider';

import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';
import { useFieldStyles } from './fieldStyles';

interface PickerButtonProps {
  label: string;
  icon: IconName;
  value: string | null;
  placeholder?: string;
  onPress(): void;
}

const PickerButton: FC<PickerButtonProps> = ({ label, icon, value, placeholder, onPress }) => {
  const open = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={open}
      style={useFieldStyles().content}
    >
      <Icon name={icon} color={useTone().text} />
      <AppText quiet={value === null} style={LAYOUT.fill}>
        {value ?? placeholder}
      </AppText>
    </Touchable>
  );
};

export default PickerButton;
