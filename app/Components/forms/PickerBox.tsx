import type { FC, ReactNode } from 'react';
import { View } from 'react-native';

import { COMMON } from '@Constants/strings/common';
import { useTheme } from '@Contexts/ThemeProvider';

import IconButton from '../basics/IconButton';
import type { FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';

interface PickerBoxProps extends FieldProps {
  /** Given while there is a value that may be removed. */
  onClear?(): void;
  children: ReactNode;
}

/** The filled box around a date or a time. */
const PickerBox: FC<PickerBoxProps> = ({ label, error, onClear, children }) => {
  const styles = useFieldStyles();
  const { quiet } = useTheme();
  return (
    <View style={[styles.box, styles.row, error !== undefined && styles.wrong]}>
      {children}
      {onClear && (
        <IconButton
          icon="close-circle"
          size={19}
          color={quiet}
          label={COMMON.clear(label)}
          onPress={onClear}
        />
      )}
    </View>
  );
};

export default PickerBox;
