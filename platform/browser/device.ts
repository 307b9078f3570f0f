import { randomUUID } from 'expo-crypto';

import type { Device } from '@Types/device';

import { lifecycle } from '../lifecycle';
import { systemClock } from '../systemClock';
import { createBrowserAiReport } from './aiReport';
import { createBrowserClouds } from './clouds';
import { createDesk } from './desk';
import { createBrowserFileExchange } from './fileExchange';
import { createIndexedDbStorage } from './indexedDbStorage';
import { createBrowserNotifier } from './notifier';
import { createBrowserShell } from './shell';
import { createBrowserWidgetHost } from './widgetHost';

export const createBrowserDevice = (databaseName = 'dayrondo'): Device => ({
  storage: createIndexedDbStorage(databaseName),
  clock: systemClock,
  lifecycle,
  exclusively: (lock, work) => navigator.locks.request(lock, work),
  newId: randomUUID,
  notifier: createBrowserNotifier(),
  aiReport: createBrowserAiReport(),
  files: createBrowserFileExchange(),
  clouds: createBrowserClouds(),
  widget: createBrowserWidgetHost(),
  shell: createBrowserShell(),
  desk: createDesk(),
});
