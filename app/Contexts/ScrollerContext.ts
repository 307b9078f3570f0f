import { createContext, useContext } from 'react';

import type { Subscribe } from '@Types/subscription';

/** From the top of the window, in points. */
export interface Span {
  top: number;
  bottom: number;
}

/** What a scrolling area lets its content do. */
export interface Scroller {
  offset(): number;
  scrollBy(distance: number): void;
  /** The part of the area that neither the tab bar nor the keyboard covers. */
  clearSpan(): Promise<Span>;
  /** While locked, a finger does not scroll it. */
  setLocked(isLocked: boolean): void;
  /** The area or its content has changed size. */
  onResize: Subscribe<void>;
}

export const ScrollerContext = createContext<Scroller | null>(null);

export const useScroller = (): Scroller | null => useContext(ScrollerContext);
