import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import * as QuickActions from 'expo-quick-actions';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { SCREEN_NAMES } from '@Constants/strings/common';
import type { Shell } from '@Types/shell';

import { lifecycle } from '../lifecycle';

const NEW_TASK: QuickActions.Action = {
  id: 'new-task',
  title: SCREEN_NAMES.newTask,
  icon: Platform.OS === 'ios' ? 'add' : 'new_task',
};

export const createPhoneShell = (): Shell => {
  // On Android it comes as a link: see plugins/withShortcutLink.ts.
  let launchAction = Platform.OS === 'ios' ? QuickActions.initial : undefined;
  let uses24HourClock: boolean | undefined;
  lifecycle.onForeground(() => (uses24HourClock = undefined));

  return {
    uses24HourClock: () => (uses24HourClock ??= getCalendars()[0].uses24hourClock ?? true),
    hideSplash: () => void BootSplash.hide({ fade: true }),
    paintBackground: (color) => void setBackgroundColorAsync(color),
    celebrate: () => void notificationAsync(NotificationFeedbackType.Success),
    copyText: async (text) => void (await setStringAsync(text)),
    onNewTaskShortcut: (listener) => {
      void QuickActions.setItems([NEW_TASK]);
      if (launchAction?.id === NEW_TASK.id) listener();
      launchAction = undefined;
      const subscription = QuickActions.addListener(({ id }) => id === NEW_TASK.id && listener());
      return () => subscription.remove();
    },
  };
};
