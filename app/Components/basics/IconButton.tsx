import type { FC } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE } from '@Constants/theme';
import { themedStyles } from '@Hooks/themedStyles';

import Icon, { type IconName } from './Icon';
import { LAYOUT } from './layoutStyles';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
  size?: number;
  /** On a small rounded square, as in headers. */
  boxed?: boolean;
}

const IconButton: FC<IconButtonProps> = ({ icon, label, color, size, boxed, style, ...props }) => {
  const styles = useStyles();
  const glyph = <Icon name={icon} color={color} size={size ?? (boxed ? 18 : 22)} />;
  return (
    <Touchable aria-label={label} {...props} style={[LAYOUT.center, styles.target, style]}>
      {boxed ? <View style={[LAYOUT.center, styles.box]}>{glyph}</View> : glyph}
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  target: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.field },
  box: { width: 33, height: 33, borderRadius: 8, backgroundColor: theme.card },
}));

export default IconButton;
