import { HOUR_MS } from '@Constants/durations';
import { purgeOldDeletions } from '@Store/actions/deleted';
import type { Planner } from '@Store/planner';
import { waitIsOver } from '@Sync/cursor';
import type { Cloud, SyncControls } from '@Types/cloud';
import type { Unsubscribe } from '@Types/subscription';
import type { Instant } from '@Types/time';
import { stopAll } from '@Utils/signal';

import { type CloudLink, createCloudLink } from './cloudLink';
import { startTriggers } from './triggers';

const controlsFor = (links: readonly CloudLink[]): SyncControls => {
  const linkTo = ({ id }: Cloud): CloudLink => {
    const link = links.find(({ cloud }) => cloud.id === id);
    if (!link) throw new Error(`This device has no cloud named ${id}`);
    return link;
  };
  const connectedLinks = (): CloudLink[] => links.filter(({ status }) => status.shown().connected);
  return {
    syncNow: async () => {
      await Promise.all(links.map((link) => link.run('look')));
      // What came from one cloud goes on to the others.
      const connected = connectedLinks();
      if (connected.length < 2) return;
      const working = connected.filter(({ status }) => !status.note().hindrance);
      await Promise.all(working.map((link) => link.run('send')));
    },
    recount: async () => {
      // A store that fails here fails the next pass too, which reports it.
      await Promise.allSettled(connectedLinks().map((link) => link.recount()));
    },
    connect: (cloud) => linkTo(cloud).connect(() => cloud.connect()),
    reconnect: (cloud) => linkTo(cloud).connect(() => cloud.reconnect()),
    disconnect: (cloud) => linkTo(cloud).disconnect(),
    agreeToMerge: (cloud) => linkTo(cloud).run('agree'),
  };
};

/** Keeps the store in step with every connected cloud, and `state.clouds` in step with that. */
export const startSync = (planner: Planner): Unsubscribe => {
  const { store, device } = planner;
  const stops: Unsubscribe[] = [];
  let stage: 'waiting' | 'loading' | 'running' | 'stopped' = 'waiting';
  let purgedAt: Instant | undefined;

  const purge = async (): Promise<void> => {
    if (!waitIsOver(purgedAt, HOUR_MS, device.clock.now())) return;
    await purgeOldDeletions(planner);
    purgedAt = device.clock.now();
  };

  const publish = (): void => {
    if (stage !== 'running') return;
    store.setState({ clouds: links.map(({ status }) => status.shown()), syncControls });
  };

  const links = device.clouds.map((cloud) =>
    createCloudLink(planner, cloud, { onStatus: publish, onCaughtUp: purge }),
  );
  const syncControls = controlsFor(links);

  const beginWhenReady = async (): Promise<void> => {
    if (stage !== 'waiting' || store.getState().phase !== 'ready') return;
    stage = 'loading';
    // A note that can't be read fails again in the first pass, which reports it.
    await Promise.allSettled(links.map(({ status }) => status.reload()));
    if (stage !== 'loading') return;
    stage = 'running';
    publish();
    stops.push(...links.map((link) => startTriggers(planner, link)));
    // A purge that fails loses nothing, and the next launch tries again.
    if (!links.some(({ status }) => status.shown().connected)) await Promise.allSettled([purge()]);
  };

  stops.push(store.subscribe(beginWhenReady), ...links.map((link) => link.stop));
  void beginWhenReady();

  return () => {
    stage = 'stopped';
    stopAll(stops);
    store.setState({ clouds: [], syncControls: null });
  };
};
