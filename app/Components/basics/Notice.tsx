import type { FC, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@Contexts/ThemeProvider';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import { LAYOUT } from './layoutStyles';

export interface NoticeProps {
  message: string;
  isProblem?: boolean;
  /** What the user can do about it. */
  children?: ReactNode;
}

const Notice: FC<NoticeProps> = ({ message, isProblem, children }) => {
  const theme = useTheme();
  return (
    <Card>
      <View role={isProblem ? 'alert' : 'status'} style={LAYOUT.row}>
        <Icon
          name={isProblem ? 'alert-circle-outline' : 'information-circle-outline'}
          size={22}
          color={isProblem ? theme.danger : theme.accent.text}
        />
        <AppText variant="label" style={LAYOUT.fill}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

export default Notice;
