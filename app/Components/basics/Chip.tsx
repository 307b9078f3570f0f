import type { FC, ReactNode } from 'react';

import { RADIUS, SIZE } from '@Constants/theme';
import { useTone } from '@Contexts/ToneProvider';
import { themedStyles } from '@Hooks/themedStyles';

import AppText from './AppText';
import { LAYOUT } from './layoutStyles';
import Touchable, { type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Left out for a chip that is a plain button. */
  chosen?: boolean;
  leading?: ReactNode;
}

const Chip: FC<ChipProps> = ({ label, chosen, leading, style, ...props }) => {
  const styles = useStyles();
  const tone = useTone();
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      {...props}
      style={[styles.chip, chosen && { borderColor: tone.ring, backgroundColor: tone.tint }, style]}
    >
      {leading}
      <AppText style={LAYOUT.shrink}>{label}</AppText>
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    maxWidth: '100%',
    minHeight: SIZE.target,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.card + 7,
    borderWidth: 1.5,
    borderColor: theme.card,
    backgroundColor: theme.card,
  },
}));

export default Chip;
