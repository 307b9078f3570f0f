import type { Device } from '@Types/device';

import { createDesk } from '../platform/browser/desk';
import { createBrowserDevice } from '../platform/browser/device';
import { accountName, databaseName, deviceName } from './identity';
import { createStandInAiReport } from './standIns/aiReport';
import { createMovableClock } from './standIns/clock';
import { createStandInClouds } from './standIns/clouds';
import { createStandInNotifier } from './standIns/notifier';
import { createStandInWidgetHost } from './standIns/widgetHost';

const clock = createMovableClock();

/** The browser, with a stand-in for each part that needs an account, a permission or a phone. */
export const devDevice = {
  ...createBrowserDevice(databaseName),
  clock,
  // The dev server has no service worker.
  desk: { ...createDesk(), onUpdateReady: () => () => undefined },
  notifier: createStandInNotifier({ clock, memory: sessionStorage }),
  aiReport: createStandInAiReport(),
  clouds: createStandInClouds({ device: deviceName, account: accountName }),
  widget: createStandInWidgetHost({ memory: sessionStorage }),
} satisfies Device;
