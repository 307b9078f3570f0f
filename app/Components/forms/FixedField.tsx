import type { FC } from 'react';
import { View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';

import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import { LAYOUT } from '../basics/layoutStyles';
import Field from './Field';
import { useFieldStyles } from './fieldStyles';
import PickerBox from './PickerBox';

interface FixedFieldProps {
  label: string;
  icon: IconName;
  text: string;
}

/** A field that can't be changed here. */
const FixedField: FC<FixedFieldProps> = ({ label, icon, text }) => (
  <Field label={label}>
    <PickerBox label={label}>
      <View style={useFieldStyles().content}>
        <Icon name={icon} color={useTheme().quiet} />
        <AppText quiet style={LAYOUT.fill}>
          {text}
        </AppText>
      </View>
    </PickerBox>
  </Field>
);

export default FixedField;
