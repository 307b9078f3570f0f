import {
  CommonActions,
  type NavigationAction,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';

import type { StackParams } from '@Types/navigation';

import { frameOf, type ScreenName } from './screens';

type State = StackNavigationState<StackParams>;

const SHOW_PAGE = 'SHOW_PAGE';

/** The page takes the place of whatever stands over the tabs. */
export const showPage = (name: ScreenName): NavigationAction => ({
  type: SHOW_PAGE,
  payload: { name },
});

/** Choosing another row of a list swaps the pane beside it, where a plain stack would pile them up. */
const routesKept = (
  { routes }: State,
  { type, source }: NavigationAction,
  name: string,
): State['routes'] => {
  if (type === SHOW_PAGE)
    return routes.filter((route) => ['Tabs', name].includes(route.name)).slice(0, 2);
  if (frameOf(name) !== 'pane') return routes;
  const stays = routes.map((route) => frameOf(route.name) !== 'pane' || route.key === source);
  return routes.slice(0, stays.lastIndexOf(true) + 1);
};

/**
 * The browser gains an entry when `history` grows, and goes back when it shrinks. Without it, a
 * move that closes screens on its way would erase the place that it came from. Such a move counts
 * as two steps, since React Navigation answers Back over a single one by closing the top screen.
 */
const historyAfter = (before: State, after: State, isOnward: boolean): unknown[] => {
  const keysOf = ({ routes }: State): string[] => routes.map(({ key }) => key);
  const history = before.history ?? keysOf(before);
  const closed = keysOf(before).filter((key) => !keysOf(after).includes(key));
  const opened = keysOf(after).filter((key) => !keysOf(before).includes(key));
  return isOnward && closed.length > 0
    ? [...history, closed[0], keysOf(after).pop()]
    : [...history.slice(0, history.length - closed.length), ...opened];
};

export const panedRouter = <Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<typeof stack> => ({
  getStateForAction: (state, action, options) => {
    const { name } = (action.payload ?? {}) as { name: keyof StackParams };
    const isOnward =
      ['NAVIGATE', SHOW_PAGE].includes(action.type) && state.routeNames.includes(name);
    const routes = isOnward ? routesKept(state, action, name) : state.routes;
    const next = stack.getStateForAction(
      routes === state.routes ? state : { ...state, routes, index: routes.length - 1 },
      action.type === SHOW_PAGE ? (CommonActions.navigate(name) as Action) : action,
      options,
    );
    // Back and Forward reset to an earlier state, which brings its own history.
    if (next?.stale !== false || next === state || action.type === 'RESET') return next;
    return { ...next, history: historyAfter(state, next, isOnward) };
  },
});
