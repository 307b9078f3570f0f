import { useEffect, useState } from 'react';

import { breathe } from '@Utils/pacing';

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
  const isLoaded = total !== undefined;
  const isLast = isLoaded && count + ROWS_PER_FRAME >= total;

  useEffect(() => {
    if (!isLoaded || count === Infinity) return undefined;
    let isWanted = true;
    requestAnimationFrame(async () => {
      await breathe();
      if (isWanted) setDrawn({ subject, count: isLast ? Infinity : count + ROWS_PER_FRAME });
    });
    return () => void (isWanted = false);
  }, [subject, count, isLoaded, isLast]);

  return count;
};
