import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import type { StackParams } from '@Types/navigation';
import { isDay, isMonth } from '@Utils/days';

import { SCREENS } from './screens';

const PARAM_CHECKS: Record<string, (value: unknown, screen: string) => boolean> = {
  day: (value, screen) => isDay(value) || (screen === 'TaskEditor' && value === 'inbox'),
  month: isMonth,
  year: (value) => isMonth(`${String(value)}-01`),
};

type State = ReturnType<typeof getStateFromPath>;

const isSound = (state: State): boolean => {
  const route = state && findFocusedRoute(state);
  const params: Record<string, unknown> = { ...route?.params };
  return Object.entries(PARAM_CHECKS).every(
    ([name, check]) => route && (params[name] === undefined || check(params[name], route.name)),
  );
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['dayrondo://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: { path: 'day/:day?', alias: [''] },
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
    // A page of Settings opens with Settings behind it.
    if (!/^\/?settings\/\w/.test(path)) return state;
    return { routes: [{ name: 'Tabs' }, { name: 'Settings' }, ...state.routes.slice(-1)] };
  },
};
