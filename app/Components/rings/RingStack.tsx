import { type FC, memo } from 'react';

import type { Tone } from '@Constants/theme';
import { useEased } from '@Hooks/useEased';
import { arcPath, circlePath, type RingShape } from '@Utils/ringGeometry';

import { Path, Svg } from './drawing';

interface ArcProps extends RingShape {
  subject: string;
  tone: Tone;
  fraction: number;
}

const Arc = memo(function Arc({ subject, tone, fraction, ...shape }: ArcProps) {
  const shown = useEased(fraction, subject);
  const pen = { fill: 'none', strokeWidth: shape.stroke };
  return (
    <>
      {shown < 1 && <Path {...pen} d={circlePath(shape)} stroke={tone.track} />}
      {shown > 0 && (
        <Path {...pen} d={arcPath(shown, shape)} stroke={tone.ring} strokeLinecap="round" />
      )}
    </>
  );
});

interface RingStackProps {
  /** Outermost first. A ring glides to a new fraction only while its `key` stays the same. */
  rings: readonly { key: string; tone: Tone; fraction: number }[];
  size: number;
  stroke: number;
}

/** Concentric rings. Decoration only: whatever holds them says what they show. */
const RingStack: FC<RingStackProps> = ({ rings, size, stroke }) => {
  const step = stroke + Math.min(1.5, stroke * 0.3);
  return (
    <Svg aria-hidden width={size} height={size}>
      {rings.map(({ key, tone, fraction }, index) => (
        <Arc
          key={index}
          subject={key}
          tone={tone}
          fraction={fraction}
          x={size / 2}
          y={size / 2}
          radius={(size - stroke) / 2 - index * step}
          stroke={stroke}
        />
      ))}
    </Svg>
  );
};

export default RingStack;
