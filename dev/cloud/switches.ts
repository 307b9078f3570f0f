import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { CloudFolder } from '@Types/cloud';

const STORAGE_KEY = 'dayrondo-dev-cloud-switches';

export interface CloudSwitches {
  offline: boolean;
  signedOut: boolean;
  /** Writes find no room. */
  full: boolean;
  slow: boolean;
  /** The call does its work and then reports failure, as when a reply is lost. */
  failing: boolean;
  refusing: boolean;
  /** Narrows `slow`, `failing` and `refusing` to one kind of call. */
  only: keyof CloudFolder | null;
}

interface SwitchesState {
  devices: (CloudSwitches & { device: string })[];
}

const ALL_OFF: CloudSwitches = {
  offline: false,
  signedOut: false,
  full: false,
  slow: false,
  failing: false,
  refusing: false,
  only: null,
};

export const useCloudSwitches = create<SwitchesState>()(
  persist((): SwitchesState => ({ devices: [] }), { name: STORAGE_KEY }),
);

// The panel in one window may switch the device in another.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useCloudSwitches.persist.rehydrate();
});

export const switchesOf = (
  device: string,
  state: SwitchesState = useCloudSwitches.getState(),
): CloudSwitches => state.devices.find((entry) => entry.device === device) ?? ALL_OFF;

export const setCloudSwitches = (device: string, change: Partial<CloudSwitches>): void => {
  useCloudSwitches.setState((state) => ({
    devices: [
      ...state.devices.filter((entry) => entry.device !== device),
      { ...switchesOf(device, state), ...change, device },
    ],
  }));
};
