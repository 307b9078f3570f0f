import { HOUR_MS } from '@Constants/durations';
import { CloudError } from '@Utils/cloudError';

const recordsIn = (bytes) => JSON.parse(new TextDecoder().decode(bytes)).records;

/**
 * One cloud's folder. While `world.faultRate` is above zero it misbehaves in every way that a real
 * one is known to, and users and other devices may act in the middle of any call.
 */
export const createFaultyCloud = (world, id) => {
  const { random } = world;
  const files = new Map();
  const namesUsed = new Set();
  const removed = [];
  const fault = (weight = 1) => random.chance(world.faultRate * weight);
  const torn = (bytes) => bytes.subarray(0, random.below(bytes.length));

  const land = (name, bytes, records) => {
    const lateBy = () => (fault(3) ? random.below(30 * HOUR_MS) : 0);
    const delays = Array.from({ length: 5 }, () => ({ listed: lateBy(), readable: lateBy() }));
    files.set(name, { bytes, records, delays, landedAt: world.time });
  };

  const has = (file, stage, device) =>
    world.faultRate === 0 || world.time >= file.landedAt + file.delays[device.number][stage];

  const folderFor = (device) => {
    const call = async (work) => {
      await world.meanwhile(device);
      if (fault(0.3)) throw new CloudError('unreachable');
      return work();
    };
    return {
      list: () =>
        call(() => {
          const names = [...files.keys()].filter((name) => has(files.get(name), 'listed', device));
          return fault() ? [...names, ...names].reverse() : names;
        }),
      read: (name) =>
        call(() => {
          const file = files.get(name);
          if (!file || !has(file, 'readable', device)) return null;
          return fault() ? torn(file.bytes) : file.bytes;
        }),
      write: (name, bytes) =>
        call(() => {
          if (namesUsed.has(name)) world.faultsFound.push(`${name} was written twice`);
          namesUsed.add(name);
          world.writes++;
          if (fault(0.7)) land(name, torn(bytes), []);
          else land(name, bytes, recordsIn(bytes));
          if (fault(0.5)) device.crash();
          if (fault()) throw new CloudError('unreachable');
        }),
      remove: (name) =>
        call(() => {
          const file = files.get(name);
          if (!file || fault()) return;
          files.delete(name);
          removed.push([name, file]);
          world.onRemoved(
            file.records,
            [...files.values()].flatMap(({ records }) => records),
          );
        }),
    };
  };

  return {
    id,
    files,
    folderFor,
    wipe: () => files.clear(),
    /** An old file turns up again, under its own name or as a copy. */
    repeatFile: () => {
      const [name, file] = random.pick([...removed, ...files]) ?? [];
      if (file) land(files.has(name) ? `${random.uuid()}-1.json` : name, file.bytes, file.records);
    },
  };
};
