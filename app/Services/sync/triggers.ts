import { MINUTE_MS, SECOND_MS } from '@Constants/durations';
import type { Planner } from '@Store/planner';
import { waitIsOver } from '@Sync/cursor';
import type { Unsubscribe } from '@Types/subscription';
import type { Instant } from '@Types/time';
import { stopAll } from '@Utils/signal';

import type { CloudLink, Errand } from './cloudLink';

export const DEBOUNCE_MS = 1.5 * SECOND_MS;
export const POLL_MS = 3 * MINUTE_MS;
export const FIRST_RETRY_MS = 5 * SECOND_MS;

/** Asks the link for a pass now, and from then on whenever there is a reason. */
export const startTriggers = (planner: Planner, link: CloudLink): Unsubscribe => {
  const { clock, lifecycle } = planner.device;
  const { status } = link;
  const timers = new Map<Errand, ReturnType<typeof setTimeout>>();
  let triedAt: Instant | undefined;
  let retryAfter = FIRST_RETRY_MS;
  let needsClickHere = false;

  const ask = (errand: Errand): void => {
    clearTimeout(timers.get(errand));
    void link.run(errand);
  };
  const askAfter = (delay: number, errand: Errand): void => {
    clearTimeout(timers.get(errand));
    timers.set(
      errand,
      setTimeout(() => ask(errand), delay),
    );
  };
  const look = (): void => ask('look');

  const poll = (): void => {
    const { running, lastSyncAt } = status.note();
    const isDue = (since?: Instant): boolean => waitIsOver(since, POLL_MS, clock.now());
    if (lifecycle.isInFront() && !running && isDue(triedAt) && isDue(lastSyncAt ?? undefined))
      look();
  };

  const followOtherWindow = (): void => {
    const { running, hindrance } = status.note();
    if (running) ask('takeOver');
    // Access can lapse in one window while another still has it.
    else if (hindrance === 'needsClick' && !needsClickHere) look();
  };

  const subscriptions = [
    planner.onChange((cause) => {
      if (cause !== 'records' && cause !== 'otherWindow') return;
      if (!status.shown().connected) return;
      // In the background the app may be suspended before any timer fires.
      if (lifecycle.isInFront() || cause === 'otherWindow') askAfter(DEBOUNCE_MS, 'send');
      else ask('send');
    }),
    lifecycle.onForeground(look),
    lifecycle.onOnline(look),
    lifecycle.onBackground(() => ask('send')),
    clock.onMinute(poll),
    link.cloud.onAccessChange?.(() => {
      link.callOff();
      look();
    }),
    planner.store.subscribe((state, before) => {
      if (state.setAside > before.setAside && !status.note().running) askAfter(DEBOUNCE_MS, 'look');
    }),
    status.onOtherWindow(() => void status.reload().then(followOtherWindow, look)),
    link.onPass((report) => {
      triedAt = clock.now();
      needsClickHere = status.note().hindrance === 'needsClick';
      // A file that is on its way usually arrives within seconds.
      if (!report?.lateFiles) retryAfter = FIRST_RETRY_MS;
      else if (retryAfter < POLL_MS) {
        askAfter(retryAfter, 'look');
        retryAfter *= 2;
      }
    }),
  ];

  look();
  return () => {
    stopAll(subscriptions);
    timers.forEach((timer) => clearTimeout(timer));
  };
};
