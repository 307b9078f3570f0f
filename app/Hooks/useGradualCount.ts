import { useEffect, useState } from 'react';

import { afterPaint } from './useAfterPaint';

const ROWS_PER_FRAME = 12;

/**
 * How many rows to draw: `first` at once, then a few more after each frame, so that a long list
 * shows early and never freezes. Infinity once all are drawn. A new `subject` starts over.
 */
export const useGradualCount = (
  subject: string,
  first: number,
  total: number | undefined,
): number => {
  const [drawn, setDrawn] = useState({ subject, count: first });
  const count = drawn.subject === subject ? drawn.count : first;
  if (drawn.subject !== subject) setDrawn({ subject, count });
  const isLoaded = total !== undefined;
  const isLast = isLoaded && count + ROWS_PER_FRAME >= total;

  useEffect(() => {
    if (!isLoaded || count === Infinity) return undefined;
    return afterPaint(() =>
      setDrawn({ subject, count: isLast ? Infinity : count + ROWS_PER_FRAME }),
    );
  }, [subject, count, isLoaded, isLast]);

  return count;
};
