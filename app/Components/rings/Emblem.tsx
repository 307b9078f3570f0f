import type { FC } from 'react';

import { EMBLEM_RINGS } from '@Constants/emblem';
import { useTheme } from '@Contexts/ThemeProvider';

import RingStack from './RingStack';

interface EmblemProps {
  size: number;
}

const Emblem: FC<EmblemProps> = ({ size }) => {
  const { goals } = useTheme();
  const rings = EMBLEM_RINGS.map(({ color, fraction }) => ({
    key: color,
    tone: goals[color],
    fraction,
  }));
  return <RingStack rings={rings} size={size} stroke={size / 10} />;
};

export default Emblem;
