import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Linking } from 'react-native';

import type { StackParams } from '@Types/navigation';
import { isDay, isMonth } from '@Utils/days';

import { SCREENS } from './screens';

const PARAM_CHECKS: Record<string, (value: unknown, screen: string) => boolean> = {
  day: (value, screen) => isDay(value) || (screen === 'TaskEditor' && value === 'inbox'),
  month: isMonth,
  year: (value) => isMonth(`${String(value)}-01`),
};

type State = ReturnType<typeof getStateFromPath>;

/** What a page of Settings or Stats has behind it when it is opened by its address. */
const BEHIND: Record<string, NonNullable<State>['routes']> = {
  settings: [{ name: 'Tabs' }, { name: 'Settings' }],
  stats: [{ name: 'Tabs', state: { routes: [{ name: 'Stats' }] } }],
};

const isSound = (state: State): boolean => {
  const route = state && findFocusedRoute(state);
  const params: Record<string, unknown> = { ...route?.params };
  return Object.entries(PARAM_CHECKS).every(
    ([name, check]) => route && (params[name] === undefined || check(params[name], route.name)),
  );
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['dayrondo://'],
  // The default gives up after 150 ms, which a slow Android start can take.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: { path: 'day/:day?', alias: ['', 'index.html'] },
          Calendar: 'calendar',
          Inbox: 'inbox',
          Stats: 'stats',
        },
      },
      ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
    },
  },
  getPathFromState: (state, config) =>
    getPathFromState(state, config)
      .replace(/(^\/day)?\/?(?=\?|$)/, '')
      .replace(/^\/?/, '/'),
  getStateFromPath: (path, config) => {
    const state = getStateFromPath(path, config);
    if (!state || !isSound(state))
      return { routes: [{ name: 'Tabs' }, { name: 'NotFound', path }] };
    const [, section] = /^\/?(settings|stats)\/\w/.exec(path) ?? [];
    const behind = BEHIND[section ?? ''];
    return behind ? { routes: [...behind, ...state.routes.slice(-1)] } : state;
  },
};
