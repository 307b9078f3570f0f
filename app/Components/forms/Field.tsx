import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';

import AppText from '../basics/AppText';
import { LAYOUT } from '../basics/layoutStyles';
import { useKeptInView } from '../layout/useKeptInView';

export interface FieldProps {
  label: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  isKeptInView?: boolean;
  children: ReactNode;
}

const Field: FC<FieldFrameProps> = ({ label, error, isKeptInView = false, children }) => {
  const view = useKeptInView(isKeptInView);
  const { danger } = useTheme();
  return (
    <View ref={view} collapsable={false} style={[LAYOUT.stack, styles.field]}>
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
