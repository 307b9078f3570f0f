import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';

import AppText from '../basics/AppText';
import { LAYOUT } from '../basics/layoutStyles';

export interface FieldProps {
  label: string;
  error?: string;
}

const Field: FC<FieldProps & { children: ReactNode }> = ({ label, error, children }) => {
  const { danger } = useTheme();
  return (
    <View style={[LAYOUT.stack, styles.field]}>
      <AppText>{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="label" color={danger}>
          {error}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { marginBottom: 10 } });

export default Field;
