import { Platform } from 'react-native';

import { createSignal } from '@Utils/signal';

import { createBrowserClouds } from '../../../platform/browser/clouds';
import { lazyCloud } from '../../../platform/clouds/lazyCloud';
import { createPhoneClouds } from '../../../platform/phone/clouds';
import { faultOf } from '../../support/clouds/outcomes';

jest.mock('react-native', () => ({ Platform: {} }));

const setClientIds = (...platforms) => {
  for (const platform of ['WEB', 'IOS', 'ANDROID']) {
    const id = platforms.includes(platform) ? 'id' : '';
    Object.assign(process.env, { [`EXPO_PUBLIC_GOOGLE_${platform}_CLIENT_ID`]: id });
  }
};
const offered = (clouds) => clouds.map(({ id, onByDefault }) => (onByDefault ? `${id}, on` : id));

it.each([
  ['ios', ['IOS'], ['icloud, on', 'drive']],
  ['ios', ['WEB', 'ANDROID'], ['icloud, on']],
  ['android', ['ANDROID'], ['drive']],
  ['android', ['WEB', 'IOS'], []],
])('%s with client ids for %j offers %j', (system, ids, clouds) => {
  Platform.OS = system;
  setClientIds(...ids);
  expect(offered(createPhoneClouds())).toEqual(clouds);
});

it('offers Drive in a browser with a client id, and a folder in one with the picker', () => {
  setClientIds('WEB');
  globalThis.window = {};
  expect(offered(createBrowserClouds())).toEqual(['drive']);
  setClientIds('IOS', 'ANDROID');
  globalThis.window = { showDirectoryPicker: jest.fn() };
  expect(offered(createBrowserClouds())).toEqual(['folder']);
});

it("loads a cloud's code at its first call, again if that fails, and passes its news on", async () => {
  const changes = createSignal();
  const load = jest
    .fn(async () => ({ folder: { list: async () => ['a'] }, onAccessChange: changes.subscribe }))
    .mockRejectedValueOnce(new Error('offline'));
  const cloud = lazyCloud({ id: 'lazy' }, load);
  const listener = jest.fn();
  cloud.onAccessChange(listener);
  expect(load).not.toHaveBeenCalled();

  expect(await faultOf(cloud.folder.list())).toBe('unreachable');
  expect(await Promise.all([cloud.folder.list(), cloud.folder.list()])).toEqual([['a'], ['a']]);
  expect(load).toHaveBeenCalledTimes(2);
  changes.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});
