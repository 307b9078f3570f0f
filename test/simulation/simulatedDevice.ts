import { passSetupFor } from '@Services/sync/passSetup';
import { purgeOldDeletions } from '@Store/actions/deleted';
import { createPlanner } from '@Store/planner';
import { runPass } from '@Sync/pass';
import { CloudError } from '@Utils/cloudError';
import { createSignal } from '@Utils/signal';

import { createMmkvStorage } from '../../platform/phone/mmkvStorage';
import { createMemoryMmkv } from '../support/memoryMmkv';

class Crash extends Error {}

/** The real store and engine over a disk that can die at any write, and a clock that can be wrong. */
export const createSimulatedDevice = async (world, { clouds, skew = 0, disk = new Map() }) => {
  const mmkv = createMemoryMmkv(disk);
  const ticks = createSignal();
  let writesLeft = Infinity;
  let setups;

  mmkv.beforeWrite = () => {
    if (writesLeft-- <= 0) throw new Crash();
  };

  const device = {
    number: world.devices.length,
    clouds,
    skew,
    disk,
    planner: undefined,
    offlineUntil: 0,
    syncing: false,
    tick: ticks.emit,
    crashAfter: (writes) => (writesLeft = writes),
    isDoomed: () => writesLeft !== Infinity,
    crash: () => {
      throw new Crash();
    },

    launch: async () => {
      writesLeft = Infinity;
      device.planner?.close();
      device.planner = createPlanner({
        storage: createMmkvStorage(mmkv),
        clock: { now: () => world.time + device.skew, onMinute: ticks.subscribe },
        lifecycle: { onForeground: () => () => undefined },
        newId: world.random.uuid,
      });
      setups = clouds.map(({ id, folderFor }) => ({
        ...passSetupFor(device.planner, { id, folder: folderFor(device) }),
        limits: world.limits,
      }));
      await device.planner.read(() => true);
    },

    /** Runs the work, and launches the app again if it crashes. */
    survive: async (work) => {
      try {
        await work();
        writesLeft = Infinity;
      } catch (error) {
        if (!(error instanceof Crash)) throw error;
        world.count('crashes');
        await device.launch();
      }
    },

    sync: async () => {
      if (world.time < device.offlineUntil) return;
      device.syncing = true;
      await device.survive(async () => {
        for (const setup of setups) {
          try {
            if ((await runPass(setup)).strangerFolder) await runPass(setup, true);
            await purgeOldDeletions(device.planner);
          } catch (error) {
            if (!(error instanceof CloudError)) throw error;
          }
        }
      });
      device.syncing = false;
    },
  };

  await device.launch();
  world.devices.push(device);
  return device;
};
