import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Subscribe } from '@Types/subscription';

export const ACTION = { open: 'default', done: 'done' } as const;

let openTask: ((taskId: string) => void) | undefined;
let tappedBeforeLaunch: string | undefined;

export const reportTap = (taskId: string): void => {
  if (openTask) openTask(taskId);
  else tappedBeforeLaunch = taskId;
};

export const onTap: Subscribe<string> = (listener) => {
  openTask = listener;
  if (tappedBeforeLaunch) listener(tappedBeforeLaunch);
  tappedBeforeLaunch = undefined;
  // iOS reports the tap that started the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => {
      const taskId = initial?.pressAction?.id === ACTION.open && initial.notification.id;
      if (taskId) reportTap(taskId);
    });
  }
  return () => {
    if (openTask === listener) openTask = undefined;
  };
};
