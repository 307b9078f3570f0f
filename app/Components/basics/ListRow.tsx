import type { FC, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTone } from '@Contexts/ToneProvider';
import { themedStyles } from '@Hooks/themedStyles';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { LAYOUT } from './layoutStyles';
import Touchable, { type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A chevron unless given; null for nothing. */
  trailing?: ReactNode;
  isDanger?: boolean;
}

/** A rounded row of Settings or of a menu. */
const ListRow: FC<ListRowProps> = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDanger,
  style,
  ...props
}) => {
  const styles = useStyles();
  const theme = useTheme();
  const tone = useTone();
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {icon ? <Icon name={icon} size={22} color={isDanger ? theme.danger : tone.text} /> : leading}
      <View style={LAYOUT.fill}>
        <AppText color={isDanger ? theme.danger : undefined}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" quiet>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? (
        <Icon name="chevron-forward" size={17} color={theme.quiet} />
      ) : (
        trailing
      )}
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
}));

export default ListRow;
