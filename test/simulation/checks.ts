import assert from 'node:assert/strict';

import { DAY_MS } from '@Constants/durations';
import { merge } from '@Sync/merge';
import { isDeleted, keyOf, travellingForm } from '@Sync/record';
import { canonicalJson, sameJson } from '@Utils/json';
import { compare } from '@Utils/lists';

import { createSimulatedDevice } from './simulatedDevice';

const ROUNDS_TO_FALL_QUIET = 6;

const recordsOn = async ({ planner: { repository } }) =>
  (await repository.read({ shelves: repository.shelvesIn('sent') }))
    .map(({ record }) => travellingForm(record))
    .sort((a, b) => compare(keyOf(a), keyOf(b)));

const tasksShownOn = async ({ planner }, days) => {
  const lists = await Promise.all(days.map((day) => planner.read((views) => views.tasksOn(day))));
  return [...lists.flat(), ...(await planner.read((views) => views.inbox()))];
};

/** Records of a removed file that told something which no remaining file tells. */
export const lostWithFile = (removed, remaining) =>
  removed.filter((record) => {
    const copies = remaining.filter(({ id }) => id === record.id);
    if (copies.length === 0) return true;
    const kept = copies.reduce((a, b) => merge(a, b));
    return !sameJson(travellingForm(merge(kept, record)), travellingForm(kept));
  });

const syncUntilQuiet = async (world) => {
  for (let round = 0; round < ROUNDS_TO_FALL_QUIET; round++) {
    const writesBefore = world.writes;
    for (const device of world.devices) await device.sync();
    if (world.writes === writesBefore) return;
  }
  assert.fail('Endless writing');
};

/** Ends the faults, lets the devices sync, and holds the result against what the users did. */
export const settleAndCheck = async (world) => {
  world.faultRate = 0;
  for (const device of world.devices) Object.assign(device, { offlineUntil: 0, skew: 0 });
  world.advance(0);
  await syncUntilQuiet(world);
  // Long enough for emptied files to go, so that the newcomer gets only what is left for good.
  world.advance(1.1 * DAY_MS);
  await syncUntilQuiet(world);
  const newcomer = await createSimulatedDevice(world, {
    clouds: [world.random.pick(world.clouds)],
  });
  await newcomer.sync();
  assert.equal(world.faultsFound[0], undefined, world.faultsFound[0]);

  const [records, ...others] = await Promise.all(world.devices.map(recordsOn));
  others.forEach((other, index) => {
    if (sameJson(records, other)) return;
    const texts = [records, other].map((side) => side.map(canonicalJson));
    const odd = texts.flatMap((side, own) => side.filter((text) => !texts[1 - own].includes(text)));
    assert.fail(`Divergence between devices 0 and ${index + 1}:\n${odd.join('\n')}`);
  });
  world.diary.check(records, world);

  const days = [...new Set(records.flatMap(({ data }) => data.date ?? data.routineDate ?? []))];
  const [shown, ...shownElsewhere] = await Promise.all(
    world.devices.map((device) => tasksShownOn(device, days)),
  );
  assert(
    shownElsewhere.every((other) => sameJson(shown, other)),
    'Divergence on screen',
  );
  const places = shown.map((task) =>
    task.routineId ? task.routineId + task.routineDate : task.id,
  );
  assert.equal(new Set(places).size, places.length, 'Duplicate task');
  const deleted = records.filter(isDeleted).map(({ id }) => id);
  assert(!shown.some(({ id }) => deleted.includes(id)), 'A deleted task shows');
};
