import type { FC } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { themedStyles } from '@Hooks/themedStyles';
import type { GoalColor } from '@Types/entities';

interface CardProps extends ViewProps {
  tint?: GoalColor;
}

const Card: FC<CardProps> = ({ tint, style, ...props }) => {
  const styles = useStyles();
  const { goals } = useTheme();
  return (
    <View {...props} style={[styles.card, tint && { backgroundColor: goals[tint].tint }, style]} />
  );
};

const useStyles = themedStyles((theme) => ({
  card: { gap: SIZE.gap, padding: 12, borderRadius: RADIUS.card, backgroundColor: theme.card },
}));

export default Card;
