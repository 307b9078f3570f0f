import { type FC, memo } from 'react';
import { View } from 'react-native';

import { RINGS_PER_DATE } from '@Constants/limits';
import { RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { themedStyles } from '@Hooks/themedStyles';
import type { Ring } from '@Types/entities';
import type { Day } from '@Types/time';

import AppText from '../basics/AppText';
import { typeStyle } from '../basics/typography';
import { ringName } from './ringName';
import RingStack from './RingStack';

const More = memo(function More({ count }: { count: number }) {
  return <AppText style={useStyles().more}>{`+${count}`}</AppText>;
});

interface DayRingsProps {
  day: Day;
  rings: readonly Ring[];
  size: number;
}

/** A day's first four rings, and "+n" for the goals beyond them. */
const DayRings: FC<DayRingsProps> = ({ day, rings, size }) => {
  const { goals } = useTheme();
  if (rings.length === 0) return <View style={{ width: size, height: size }} />;

  const drawn = rings.slice(0, RINGS_PER_DATE).map(({ goal, done, total }) => ({
    key: day + goal.id,
    tone: goals[goal.color],
    fraction: done / total,
  }));
  const more = rings.length - drawn.length;
  return (
    <View role="img" aria-label={rings.map(ringName).join('; ')}>
      <RingStack rings={drawn} size={size} stroke={size * 0.078} />
      {more > 0 && <More count={more} />}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  more: {
    ...typeStyle(10, 'bold'),
    position: 'absolute',
    right: -5,
    bottom: -2,
    paddingHorizontal: 3,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    color: theme.background,
    backgroundColor: theme.text,
  },
}));

export default DayRings;
