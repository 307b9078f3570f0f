// Ways around the app for what stands outside any screen: the bar, the sidebar and shortcuts.
import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { SIDEBAR_PAGES } from '@Constants/destinations';
import type { StackParams, TabParams } from '@Types/navigation';
import type { Day } from '@Types/time';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Asking for the tab that is already on show takes it back to today. */
export const goToTab = (screen: keyof TabParams): void => {
  const merge = navigationRef.getCurrentRoute()?.name !== screen;
  navigationRef.navigate('Tabs', { screen, merge }, { pop: true });
};

export const goToToday = (): void =>
  navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });

/** The page takes the place of whatever stands over the tabs. */
export const goToPage = (name: (typeof SIDEBAR_PAGES)[number]['name']): void => {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const page = routes.find((route) => route.name === name) ?? { name };
  navigationRef.dispatch(
    CommonActions.reset({ index: 1, routes: [routes[0], page] as { name: string }[] }),
  );
};

/** A new task starts from the day and goal on show, and has no date when begun from the Inbox. */
export const startNewTask = (): void => {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const list = routes.filter(({ name }) => name !== 'TaskDetail').pop();
  const shown = list?.state?.routes[list.state.index ?? 0] ?? list;
  const { day, goalId } = (shown?.params ?? {}) as { day?: Day; goalId?: string };
  navigationRef.navigate('TaskEditor', { day: shown?.name === 'Inbox' ? 'inbox' : day, goalId });
};
