import { MINUTE_MS } from '@Constants/durations';
import type { Clock } from '@Types/device';

export const systemClock: Clock = {
  now: () => Date.now(),
  onMinute: (listener) => {
    const wait = (): ReturnType<typeof setTimeout> =>
      setTimeout(
        () => {
          timer = wait();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    let timer = wait();
    return () => clearTimeout(timer);
  },
};
