// Doubles for the native halves that the real phone entry reaches.
import { NativeModules } from 'react-native';

import { createMemoryMmkv } from '../../support/memoryMmkv';

const mockMmkv = createMemoryMmkv();
const mockNotifications = new Map();
const mockRedrawAt = jest.fn();
const mockHideSplash = jest.fn();

export const native = {
  mmkv: mockMmkv,
  hideSplash: mockHideSplash,
  notifications: mockNotifications,
  appGroups: new Map(),
  reloadIosWidget: jest.fn(),
  redrawAt: mockRedrawAt,
  androidWidgets: [],
  androidDrawings: new Map(),
};

jest.mock('../../../modules/widget-alarm/widgetAlarm', () => ({ redrawWidgetAt: mockRedrawAt }));
jest.mock('react-native-mmkv', () => ({ createMMKV: () => mockMmkv }));
jest.mock('react-native-bootsplash', () => ({ hide: mockHideSplash }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@notifee/react-native', () => {
  const library = jest.requireActual('@notifee/react-native/jest-mock');
  Object.assign(library.default, {
    createTriggerNotification: async (notification) => {
      mockNotifications.set(notification.id, { notification });
      return notification.id;
    },
    cancelNotification: async (id) => void mockNotifications.delete(id),
    getTriggerNotifications: async () => [...mockNotifications.values()],
  });
  return library;
});

globalThis.expo.modules.ExtensionStorage = {
  get: (key, group) => native.appGroups.get(`${group}/${key}`) ?? null,
  setString: (key, text, group) => native.appGroups.set(`${group}/${key}`, text),
  reloadWidget: native.reloadIosWidget,
};

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => native.androidWidgets.filter((one) => one.widgetName === name),
  drawWidgetById: (drawing, _name, id) => native.androidDrawings.set(id, drawing),
};
