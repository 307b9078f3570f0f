import type { FC } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SESSIONS } from '@Constants/strings/sessions';
import { useTextWidth } from '@Hooks/useTextWidth';

import { LAYOUT } from '../basics/layoutStyles';
import TextField from '../forms/TextField';
import { checkAmount, type SessionValues, UNITS } from './sessionValues';

interface LengthFieldsProps {
  control: Control<SessionValues>;
  autoFocus?: boolean;
  onChange?(): void;
  onSubmit(): void;
}

const LengthFields: FC<LengthFieldsProps> = ({ control, autoFocus, onChange, onSubmit }) => {
  const width = useTextWidth(72);
  return (
    <View style={LAYOUT.wrap}>
      {UNITS.map((unit) => (
        <View key={unit} style={[styles.unit, { width }]}>
          <TextField
            selectTextOnFocus
            inputMode="numeric"
            control={control}
            name={unit}
            label={SESSIONS.units[unit]}
            rules={{ validate: checkAmount, onChange }}
            autoFocus={autoFocus && unit === 'hours'}
            onSubmitEditing={onSubmit}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ unit: { flexGrow: 1 } });

export default LengthFields;
