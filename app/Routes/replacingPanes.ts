import {
  type NavigationAction,
  type Router,
  StackActions,
  type StackNavigationState,
} from '@react-navigation/native';

import type { StackParams } from '@Types/navigation';

import { frameOf } from './screens';

/** Choosing another row of a list swaps the pane beside it, where a plain stack would pile them up. */
export const replacingPanes = <Action extends NavigationAction>(
  stack: Router<StackNavigationState<StackParams>, Action>,
): Partial<typeof stack> => ({
  getStateForAction: (state, action, options) => {
    const { name } = (action.payload ?? {}) as { name?: keyof StackParams };
    const opensPane =
      action.type === 'NAVIGATE' &&
      name &&
      state.routeNames.includes(name) &&
      frameOf(name) === 'pane';
    const panes = [...state.routes]
      .reverse()
      .findIndex((route) => frameOf(route.name) !== 'pane' || route.key === action.source);
    if (!opensPane || panes < 1) return stack.getStateForAction(state, action, options);
    const withoutPanes = stack.getStateForAction(state, StackActions.pop(panes) as Action, options);
    return stack.getStateForAction(withoutPanes as typeof state, action, options);
  },
});
