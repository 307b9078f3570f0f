import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { SIZE } from '@Constants/theme';
import { useScroller } from '@Contexts/ScrollerContext';

import { spanOf } from './spanOf';

/** Scrolls a view clear of the keyboard and the tab bar, also as rows arrive above it. */
export const useKeptInView = (isWanted: boolean): RefObject<View | null> => {
  const view = useRef<View>(null);
  const scroller = useScroller();
  useEffect(() => {
    if (!isWanted || !scroller) return undefined;
    const reveal = async (): Promise<void> => {
      const [own, clear] = await Promise.all([spanOf(view.current), scroller.clearSpan()]);
      const distance = Math.min(own.bottom + SIZE.gap - clear.bottom, own.top - clear.top);
      if (distance > 0) scroller.scrollBy(distance);
    };
    void reveal();
    return scroller.onResize(() => void reveal());
  }, [isWanted, scroller]);
  return view;
};
