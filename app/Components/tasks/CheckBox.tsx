import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import { useTone } from '@Contexts/ToneProvider';

import Icon from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import Touchable from '../basics/Touchable';

interface CheckBoxProps {
  label: string;
  checked: boolean;
  onPress(): unknown;
}

const CheckBox: FC<CheckBoxProps> = ({ label, checked, onPress }) => {
  const tone = useTone();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[LAYOUT.center, styles.target]}
    >
      <View
        style={[
          LAYOUT.center,
          styles.box,
          { borderColor: tone.ring },
          checked && { backgroundColor: tone.ring },
        ]}
      >
        {checked && <Icon name="checkmark" size={18} color={tone.onFill} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.field },
  box: { width: 24, height: 24, borderRadius: 7, borderWidth: 2 },
});

export default CheckBox;
