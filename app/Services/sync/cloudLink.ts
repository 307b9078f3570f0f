// One cloud as one window sees it: when a pass is needed, and connecting and disconnecting.
import type { Planner } from '@Store/planner';
import type { PassReport } from '@Sync/pass';
import type { Cloud } from '@Types/cloud';
import type { Subscribe } from '@Types/subscription';
import { createSignal } from '@Utils/signal';

import { guardedFolder } from './guardedFolder';
import { passSetupFor } from './passSetup';
import { runReportedPass } from './reportedPass';
import { createSharedStatus, type SharedStatus } from './sharedStatus';

/**
 * Why a pass is asked for. `send`: only if changes wait. `look`: also for other devices' changes.
 * `takeOver`: only if another window closed in the middle of one. `agree`: with the user's word
 * that the folder is theirs.
 */
export type Errand = 'send' | 'look' | 'takeOver' | 'agree';

export interface CloudLink {
  cloud: Cloud;
  status: SharedStatus;
  /** Never rejects: what goes wrong shows in the status. */
  run(errand: Errand): Promise<void>;
  recount(): Promise<void>;
  /** Reports each pass that this window has run; undefined for one that did not finish. */
  onPass: Subscribe<PassReport | undefined>;
  /** Ends the pass under way. One that began on one folder must never go on in another. */
  callOff(): void;
  /** `ask` is called at once, while the tap still counts. Resolves before the first pass ends. */
  connect(ask: () => Promise<boolean>): Promise<void>;
  disconnect(): Promise<void>;
  stop(): void;
}

interface LinkListener {
  onStatus(): void;
  /** Awaited when the device knows all that this cloud can tell it. */
  onCaughtUp(): Promise<void>;
}

export const createCloudLink = (
  planner: Planner,
  cloud: Cloud,
  listener: LinkListener,
): CloudLink => {
  const { device } = planner;
  const lock = `sync/${cloud.id}`;
  const setup = passSetupFor(planner, cloud);
  const passes = createSignal<PassReport | undefined>();
  let current = new AbortController();
  let queued: { errands: Set<Errand>; done: Promise<void> } | undefined;
  let passesWhenAsked = 0;
  let stopped = false;
  let resume: (() => void) | undefined;

  const status = createSharedStatus(planner, cloud, () => {
    if (!status.shown().connected) current.abort();
    listener.onStatus();
  });

  const isNeeded = (errands: ReadonlySet<Errand>): boolean => {
    const note = status.note();
    // This window holds the lock, so a pass still marked as running was cut off.
    if (note.running || errands.has('agree')) return true;
    const lookedSince = note.passes > passesWhenAsked && !note.hindrance;
    if (errands.has('look') && !lookedSince) return true;
    return note.waiting > 0 && (errands.has('send') || errands.has('look'));
  };

  const recount = async (): Promise<void> =>
    status.share({ waiting: await setup.ledger.countWaiting() });

  const attend = async (errands: ReadonlySet<Errand>): Promise<void> => {
    if (stopped || resume) return;
    current = new AbortController();
    const folder = guardedFolder(cloud.folder, current.signal);
    await status.reload();
    if (!status.shown().connected) return;
    await recount();
    if (!isNeeded(errands)) return;

    const report = await runReportedPass({ ...setup, folder }, status, errands.has('agree'));
    passes.emit(report);
    const { hindrance, lastSyncAt } = status.note();
    const neverHadAccount = hindrance === 'signedOut' && lastSyncAt === null;
    if ((report?.awaitedFiles === 0 && !hindrance) || neverHadAccount) await listener.onCaughtUp();
  };

  // Whatever is asked for while a pass is under way shares the one after it.
  const run: CloudLink['run'] = (errand) => {
    if (errand === 'look') passesWhenAsked = status.note().passes;
    if (!queued) {
      const errands = new Set<Errand>();
      const leaveQueue = (): void => {
        if (queued?.errands === errands) queued = undefined;
      };
      const turn = device.exclusively(lock, () => {
        leaveQueue();
        return attend(errands);
      });
      const done = turn.catch(() => {
        leaveQueue();
        status.show({ running: false, progress: null, hindrance: 'deviceStorage' });
      });
      queued = { errands, done };
    }
    queued.errands.add(errand);
    return queued.done;
  };

  const pause = (): void => {
    current.abort();
    if (resume) return;
    const over = new Promise<void>((resolve) => (resume = resolve));
    void device.exclusively(lock, () => over);
  };

  return {
    cloud,
    status,
    run,
    recount,
    onPass: passes.subscribe,
    callOff: () => current.abort(),
    connect: async (ask) => {
      // The answer may be another folder, so no window runs a pass until it is known.
      pause();
      try {
        if (await ask()) {
          // The answer to another question may have ended the pause.
          pause();
          setup.hints.strange.clear();
          await status.share({ connected: true, hindrance: null, running: true });
        }
      } finally {
        // Any answer ends it, since an earlier sign-in window may be left open for good.
        resume?.();
        resume = undefined;
        void run('look');
      }
    },
    disconnect: async () => {
      await status.share({ connected: false, hindrance: null, lastSyncAt: null });
      await cloud.disconnect();
    },
    stop: () => {
      stopped = true;
      current.abort();
    },
  };
};
