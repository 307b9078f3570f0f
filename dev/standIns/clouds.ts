import { SECOND_MS } from '@Constants/durations';
import type { Cloud, CloudFolder } from '@Types/cloud';
import { CloudError } from '@Utils/cloudError';
import { sameJson } from '@Utils/json';
import { sleep } from '@Utils/pacing';

import { aroundCalls } from '../../platform/clouds/aroundCalls';
import { createServedFolder } from '../cloud/servedFolder';
import { setCloudSwitches, switchesOf, useCloudSwitches } from '../cloud/switches';

const SLOW_CALL_MS = 3 * SECOND_MS;

interface StandInOptions {
  device: string;
  account: string;
}

const withSwitches = (device: string, folder: CloudFolder): CloudFolder =>
  aroundCalls(folder, async (run, call) => {
    const { offline, signedOut, full, slow, failing, refusing, only } = switchesOf(device);
    const chosen = only === null || only === call;
    if (signedOut) throw new CloudError('signedOut');
    if (offline) throw new CloudError('unreachable');
    if (slow && chosen) await sleep(SLOW_CALL_MS);
    if (refusing && chosen) throw new CloudError('refused');
    if (full && call === 'write') throw new CloudError('full');
    const result = await run();
    if (failing && chosen) throw new CloudError('unreachable');
    return result;
  });

export const createStandInClouds = ({ device, account }: StandInOptions): Cloud[] => {
  const signIn = async (): Promise<boolean> => {
    setCloudSwitches(device, { signedOut: false });
    return true;
  };

  return [
    {
      id: 'dev',
      wording: {
        name: 'Dev cloud',
        connect: 'Connect dev cloud',
        hint: 'A temporary directory on this computer, shared by the devices of one account.',
      },
      onByDefault: true,
      folder: withSwitches(device, createServedFolder(account)),
      connect: signIn,
      reconnect: signIn,
      disconnect: () => Promise.resolve(),
      onAccessChange: (listener) =>
        useCloudSwitches.subscribe((state, before) => {
          if (!sameJson(switchesOf(device, state), switchesOf(device, before))) listener();
        }),
    },
  ];
};
