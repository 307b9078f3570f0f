import { type FC, useMemo, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { type Scroller, ScrollerContext } from '@Contexts/ScrollerContext';
import { createSignal } from '@Utils/signal';

import { spanOf } from './spanOf';
import { useScrollLock } from './useScrollLock';

interface ScrollAreaProps extends ScrollViewProps {
  /** How much of its foot lies under something else, such as the tab bar. */
  coveredFoot?: number;
}

/** A scroll view that its content can steer, through `useScroller`. */
const ScrollArea: FC<ScrollAreaProps> = ({ coveredFoot = 0, ...props }) => {
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [resizes] = useState(() => createSignal<void>());
  const [isDisabled, setLocked] = useScrollLock();
  const scroller = useMemo(
    (): Scroller => ({
      offset: () => offset.current,
      scrollBy: (distance) =>
        view.current?.scrollTo({ y: Math.max(0, offset.current + distance), animated: false }),
      clearSpan: async () => {
        const { top, bottom } = await spanOf(view.current?.getNativeScrollRef());
        return { top, bottom: bottom - coveredFoot };
      },
      setLocked,
      onResize: resizes.subscribe,
    }),
    [coveredFoot, resizes, setLocked],
  );

  return (
    <ScrollerContext value={scroller}>
      <ScrollView
        ref={view}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!isDisabled}
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        onLayout={() => resizes.emit()}
        onContentSizeChange={() => resizes.emit()}
        {...props}
      />
    </ScrollerContext>
  );
};

export default ScrollArea;
