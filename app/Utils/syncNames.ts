import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { counted } from '@Constants/strings/common';
import { HINDRANCES, SYNC } from '@Constants/strings/sync';
import type { CloudStatus } from '@Types/cloud';
import type { Instant } from '@Types/time';

import { sumOf } from './lists';

const lastSyncName = (lastSyncAt: Instant, now: Instant): string => {
  const since = now - lastSyncAt;
  if (since < MINUTE_MS) return SYNC.syncedJustNow;
  if (since < HOUR_MS) return SYNC.syncedAgo(SYNC.minutes(Math.floor(since / MINUTE_MS)));
  if (since < DAY_MS) return SYNC.syncedAgo(SYNC.hours(Math.floor(since / HOUR_MS)));
  return SYNC.syncedAgo(counted(Math.floor(since / DAY_MS), 'day'));
};

export interface SyncSummary {
  status: string;
  icon: 'cloud-outline' | 'cloud-offline-outline' | 'cloud-done-outline' | 'sync-outline';
  isProblem?: boolean;
}

/** One line for any number of clouds: the one that is worst off speaks. */
export const summarizeSync = (clouds: readonly CloudStatus[], now: Instant): SyncSummary => {
  const connected = clouds.filter((cloud) => cloud.connected);
  if (connected.length === 0) return { status: SYNC.off, icon: 'cloud-outline' };

  const hindrance = connected.find((cloud) => cloud.hindrance)?.hindrance;
  if (hindrance || connected.some((cloud) => cloud.needsUpdate)) {
    const status = hindrance ? HINDRANCES[hindrance].status : SYNC.needsUpdate;
    return { status, icon: 'cloud-offline-outline', isProblem: true };
  }
  const awaited = sumOf(connected, ({ awaitedFiles }) => awaitedFiles);
  if (awaited > 0) return { status: SYNC.awaiting(awaited), icon: 'sync-outline' };
  if (connected.some(({ state, lastSyncAt }) => state === 'syncing' || lastSyncAt === null)) {
    return { status: SYNC.syncing, icon: 'sync-outline' };
  }
  const oldest = Math.min(...connected.map(({ lastSyncAt }) => lastSyncAt ?? 0));
  return { status: lastSyncName(oldest, now), icon: 'cloud-done-outline' };
};
