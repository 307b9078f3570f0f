import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';
import { useTextWidth } from '@Hooks/useTextWidth';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { LAYOUT } from './layoutStyles';
import Touchable, { type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: 'filled' | 'plain' | 'danger' | 'link';
  icon?: IconName;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  isBusy?: boolean;
}

const Button: FC<ButtonProps> = ({
  label,
  kind = 'filled',
  icon,
  grow,
  isBusy,
  style,
  ...props
}) => {
  const theme = useTheme();
  const tone = useTone();
  const { backgroundColor, color } = {
    filled: { backgroundColor: tone.fill, color: tone.onFill },
    plain: { backgroundColor: theme.card, color: theme.text },
    danger: { backgroundColor: theme.card, color: theme.danger },
    link: { backgroundColor: undefined, color: tone.text },
  }[kind];
  const minWidth = useTextWidth(90);
  const isLink = kind === 'link';

  return (
    <Touchable
      aria-busy={isBusy}
      {...props}
      style={[
        styles.button,
        isLink && styles.link,
        grow && [styles.grow, { minWidth }],
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={isLink ? 16 : 20} />}
      <AppText variant={isLink ? 'label' : 'strong'} color={color} centered style={LAYOUT.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SIZE.gap,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  link: { minHeight: SIZE.target, paddingHorizontal: 10, gap: 5 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

export default Button;
