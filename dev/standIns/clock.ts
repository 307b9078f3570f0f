import type { Clock } from '@Types/device';
import { createSignal, stopAll } from '@Utils/signal';

import { systemClock } from '../../platform/systemClock';

const OFFSET_KEY = 'dev-clock-offset';

export interface MovableClock extends Clock {
  move(milliseconds: number): void;
  reset(): void;
}

/** Runs like the real clock, ahead of it or behind, and stays so across a reload. */
export const createMovableClock = (): MovableClock => {
  const moves = createSignal();
  let offset = Number(sessionStorage.getItem(OFFSET_KEY));
  const setOffset = (milliseconds: number): void => {
    offset = milliseconds;
    sessionStorage.setItem(OFFSET_KEY, String(offset));
    moves.emit();
  };
  return {
    now: () => systemClock.now() + offset,
    onMinute: (listener) => {
      const stops = [systemClock.onMinute(listener), moves.subscribe(listener)];
      return () => stopAll(stops);
    },
    move: (milliseconds) => setOffset(offset + milliseconds),
    reset: () => setOffset(0),
  };
};
