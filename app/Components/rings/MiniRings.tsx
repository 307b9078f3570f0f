import type { FC } from 'react';

import type { Tone } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import type { Tally } from '@Rules/rings';
import { arcPath, circlePath } from '@Utils/ringGeometry';

import { Path } from './drawing';

interface MiniRingsProps {
  /** Centres within the surrounding `Svg`. A cell with no tally gets a dot. */
  cells: readonly { x: number; y: number; tally: Tally | undefined }[];
  size: number;
  tone: Tone;
}

/** Any number of one goal's rings, drawn as just three paths. */
const MiniRings: FC<MiniRingsProps> = ({ cells, size, tone }) => {
  const stroke = Math.max(2, size * 0.16);
  const radius = (size - stroke) / 2;
  let dots = '';
  let tracks = '';
  let arcs = '';
  for (const { x, y, tally } of cells) {
    if (tally) {
      tracks += circlePath({ x, y, radius });
      arcs += arcPath(tally.done / tally.total, { x, y, radius, stroke });
    } else {
      dots += circlePath({ x, y, radius: stroke * 0.4 });
    }
  }
  return (
    <>
      <Path d={dots} fill={useTheme().quiet} opacity={0.6} />
      <Path d={tracks} fill="none" stroke={tone.track} strokeWidth={stroke} />
      <Path d={arcs} fill="none" stroke={tone.ring} strokeWidth={stroke} strokeLinecap="round" />
    </>
  );
};

export default MiniRings;
