import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import type { Device } from '@Types/device';
import { createLocks } from '@Utils/queue';

import { lifecycle } from '../lifecycle';
import { systemClock } from '../systemClock';
import { createPhoneAiReport } from './aiReport';
import { createPhoneClouds } from './clouds';
import { createPhoneFileExchange } from './fileExchange';
import { createMmkvStorage } from './mmkvStorage';
import { createPhoneNotifier } from './reminders/notifier';
import { createPhoneShell } from './shell';
import { createPhoneWidgetHost } from './widget/host';

export const createPhoneDevice = (): Device => ({
  // By default MMKV throws a damaged file away whole.
  storage: createMmkvStorage(createMMKV({ id: 'dayrondo', recoveryStrategy: 'recover-on-error' })),
  clock: systemClock,
  lifecycle,
  exclusively: createLocks(),
  newId: randomUUID,
  notifier: createPhoneNotifier(),
  aiReport: createPhoneAiReport(),
  files: createPhoneFileExchange(),
  clouds: createPhoneClouds(),
  widget: createPhoneWidgetHost(),
  shell: createPhoneShell(),
});
