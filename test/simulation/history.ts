import { DAY_MS, HOUR_MS, SECOND_MS } from '@Constants/durations';
import { FOLDER_LIMITS } from '@Sync/passContext';
import { keyOf } from '@Sync/record';

import { lostWithFile, settleAndCheck } from './checks';
import { createDiary } from './diary';
import { createFaultyCloud } from './faultyCloud';
import { createRandom } from './random';
import { createSimulatedDevice } from './simulatedDevice';
import { USER_ACTIONS } from './userActions';

const START = Date.UTC(2027, 0, 8, 9);
const MOST_DEVICES = 4;

// With files this small, a short history fills, settles and compacts them as years of use would.
const SMALL_LIMITS = { recordsPerFile: 3, unsettledFiles: 3 };

const wrongTime = (random) =>
  random.pick([-1, 1]) * random.pick([0, 90 * SECOND_MS, 5 * HOUR_MS, 2 * DAY_MS, 40 * DAY_MS]);

const createWorld = (seed, tally) => {
  const random = createRandom(seed);
  const touched = [];
  let texts = 0;
  const world = {
    random,
    time: START,
    devices: [],
    clouds: [],
    diary: createDiary(),
    limits: random.chance(0.8) ? SMALL_LIMITS : FOLDER_LIMITS,
    faultRate: random.pick([0.01, 0.05, 0.15]),
    clocksWereRight: random.chance(0.4),
    mayHavePurged: false,
    writes: 0,
    faultsFound: [],
    count: (event) => (tally[event] = (tally[event] ?? 0) + 1),

    advance: (milliseconds) => {
      world.time += milliseconds;
      world.mayHavePurged ||=
        world.time - START > 25 * DAY_MS ||
        world.devices.some(({ skew }) => Math.abs(skew) > 2 * DAY_MS);
      for (const device of world.devices) device.tick();
    },

    act: ({ planner }) => {
      world.count('user actions');
      world.advance(random.between(2, 40) * SECOND_MS);
      const scene = {
        planner,
        random,
        touched,
        diary: world.diary,
        newText: () => `글 ${++texts}`,
      };
      return random.weighted(USER_ACTIONS)(scene);
    },

    /** What happens while a device waits for its cloud. */
    meanwhile: async (waiting) => {
      if (!random.chance(world.faultRate / 2)) return;
      const device = random.pick(world.devices);
      if (device !== waiting && !device.syncing) await device.sync();
      else if (!device.isDoomed()) await world.act(device);
    },

    onRemoved: (removed, remaining) => {
      world.count('files removed');
      for (const key of lostWithFile(removed, remaining).map(keyOf)) {
        if (!world.diary.wasRestored(key)) world.faultsFound.push(`A removal lost ${key}`);
      }
    },
  };
  return world;
};

const crashDuring = (world, device) => {
  const { random } = world;
  if (random.chance(0.3)) {
    device.crashAfter(random.below(8));
    return device.survive(() => world.act(device));
  }
  if (world.time >= device.offlineUntil) device.crashAfter(random.below(50));
  return device.sync();
};

const clone = async (world, { clouds, skew, disk }) => {
  if (world.devices.length === MOST_DEVICES) return;
  world.count('clones');
  await createSimulatedDevice(world, { clouds, skew, disk: new Map(disk) });
};

const goAwayFor45Days = async (world, away) => {
  world.count('45-day absences');
  away.offlineUntil = world.time + 45 * DAY_MS;
  for (const days of [14, 17, 2, 12]) {
    for (const device of world.devices) await device.sync();
    await world.act(world.random.pick(world.devices));
    world.advance(days * DAY_MS);
  }
};

const setClock = (world, device) => {
  if (!world.clocksWereRight) device.skew = wrongTime(world.random);
  world.advance(0);
};

const wipe = (world) => {
  world.count('wipes');
  world.random.pick(world.clouds).wipe();
};

const EVENTS = [
  [50, (world, device) => world.act(device)],
  [32, (_world, device) => device.sync()],
  [6, (world) => world.advance(world.random.between(1, 30) * HOUR_MS)],
  [6, crashDuring],
  [2, (_world, device) => device.launch()],
  [2, setClock],
  [1.5, (world) => world.random.pick(world.clouds).repeatFile()],
  [1, clone],
  [1, wipe],
  [0.6, goAwayFor45Days],
];

/** Plays one random history and rejects if anything went wrong. `tally` counts what it contained. */
export const runHistory = async (seed, tally = {}) => {
  const world = createWorld(seed, tally);
  const { random, clouds } = world;
  for (const id of random.chance(0.2) ? ['first', 'second'] : ['first']) {
    clouds.push(createFaultyCloud(world, id));
  }
  for (let count = random.between(2, MOST_DEVICES); count > 0; count--) {
    await createSimulatedDevice(world, {
      // The first device relays between the clouds.
      clouds: world.devices.length === 0 || random.chance(0.3) ? clouds : [random.pick(clouds)],
      skew: world.clocksWereRight ? 0 : wrongTime(random),
    });
  }
  world.advance(0);

  try {
    for (let steps = random.between(25, 60); steps > 0; steps--) {
      await random.weighted(EVENTS)(world, random.pick(world.devices));
    }
    await settleAndCheck(world);
  } catch (error) {
    throw new Error(`History ${seed}: ${error.message}`, { cause: error });
  }
};
