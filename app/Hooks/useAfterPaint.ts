import { useEffect, useState } from 'react';

import type { Unsubscribe } from '@Types/subscription';
import { breathe } from '@Utils/pacing';

export const afterPaint = (act: () => void): Unsubscribe => {
  let isWanted = true;
  requestAnimationFrame(async () => {
    await breathe();
    if (isWanted) act();
  });
  return () => void (isWanted = false);
};

/** Follows the value one painted frame behind, and is undefined for the first. */
export const useAfterPaint = <Value>(value: Value): Value | undefined => {
  const [painted, setPainted] = useState<Value>();
  useEffect(() => afterPaint(() => setPainted(value)), [value]);
  return painted;
};
