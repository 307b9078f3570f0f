import type { SyncHindrance } from '@Types/cloud';

import { counted } from './common';

export const SYNC = {
  off: 'Sync is off',
  offLine: 'Records are on this device only',
  syncing: 'Syncing…',
  syncedJustNow: 'Synced just now',
  syncedAgo: (span: string) => `Synced ${span} ago`,
  minutes: (count: number) => `${count} min`,
  hours: (count: number) => `${count} h`,
  waiting: (count: number) =>
    count > 0 ? `${counted(count, 'change')} waiting` : 'No changes waiting',
  progress: (done: number, total: number) => `${done} of ${counted(total, 'file')}`,
  awaiting: (count: number) => `Waiting for ${counted(count, 'file')}`,
  awaitingLine:
    'The cloud has yet to download part of the folder. If this lasts, set the folder to stay downloaded on this device.',
  skipped: (count: number) =>
    `${counted(count, 'record')} in the folder could not be read and ${count === 1 ? 'was' : 'were'} skipped.`,
  needsUpdate: 'Update Dayrondo to sync',
  needsUpdateLine:
    'Another device uses a newer version. Its changes arrive once this app is updated.',
  syncNow: 'Sync now',
  reconnect: 'Reconnect',
  paused: (cloud: string) => `${cloud} is paused`,
  merge: 'Merge with this folder',
  disconnect: 'Disconnect',
  disconnectFrom: (cloud: string) => `Disconnect ${cloud}`,
  disconnectQuestion: (cloud: string) => `Disconnect ${cloud}?`,
  disconnectBody: 'Every record stays on this device and in the folder. They just stop syncing.',
  tryAgain: 'The browser blocked that window. Press the button once more.',
  couldNotConnect: 'Could not connect. Check the network and the account, then try again.',
  intro:
    'Your devices stay the same through a folder in your own cloud. Nothing passes through the developer.',
  noClouds:
    'No cloud can be reached from this version of the app. On a computer, Chrome and Edge can sync through a folder. A backup moves your records too.',
} as const;

export const HINDRANCES: Record<SyncHindrance, { status: string; reason: string }> = {
  unreachable: {
    status: 'Cloud unavailable',
    reason: 'The cloud can’t be reached. Your changes are kept and will be sent when it can.',
  },
  refused: {
    status: 'Cloud unavailable',
    reason: 'The cloud refused the request. Your changes are kept and will be tried again.',
  },
  full: {
    status: 'Cloud unavailable',
    reason: 'Your cloud storage is full. Free some space there and your changes will be sent.',
  },
  signedOut: {
    status: 'Signed out of cloud',
    reason:
      'This device is not signed in to the account. Sign in again, for iCloud in the system’s Settings.',
  },
  needsClick: {
    status: 'Reconnect to sync',
    reason: 'The browser needs a click before it gives access again.',
  },
  strangerFolder: {
    status: 'Is this your folder?',
    reason:
      'Nothing in it is known to this device: it may have been emptied, or be someone else’s. Merging copies your records into it, and its records here.',
  },
  deviceStorage: {
    status: 'Sync is stuck',
    reason: 'This device’s storage may be full. Free some space and sync again.',
  },
};
