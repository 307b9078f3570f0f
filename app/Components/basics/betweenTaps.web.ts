import { breathe } from '@Utils/pacing';

/** A finger's click comes a moment after it is lifted. */
const CLICK_MS = 100;

let press: Promise<void> | undefined;
let release: (() => void) | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

const noteDown = (): void => {
  clearTimeout(timer);
  press ??= new Promise((resolve) => (release = resolve));
};

const noteUp = (): void => {
  clearTimeout(timer);
  timer = setTimeout(() => {
    press = undefined;
    release?.();
  }, CLICK_MS);
};

/** Holds a result back until a press has ended, also one that had to wait while a chunk was run. */
export const betweenTaps = async <Result>(arrival: Promise<Result>): Promise<Result> => {
  // Adding the same listener again does nothing.
  addEventListener('pointerdown', noteDown, true);
  addEventListener('pointerup', noteUp, true);
  addEventListener('pointercancel', noteUp, true);
  const result = await arrival;
  await breathe();
  await press;
  return result;
};
