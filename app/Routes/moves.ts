// Ways around the app for what stands outside any screen: the bar, the sidebar and shortcuts.
import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { SIDEBAR_PAGES } from '@Constants/destinations';
import type { StackParams, TabParams } from '@Types/navigation';
import type { Day, Month } from '@Types/time';

import { showPage } from './panedRouter';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Asking for the tab that is already on show takes it back to today. */
export const goToTab = (screen: keyof TabParams): void => {
  const merge = navigationRef.getCurrentRoute()?.name !== screen;
  if (navigationRef.getRootState()?.index) {
    navigationRef.navigate('Tabs', { screen, merge }, { pop: true });
  } else {
    // Going by way of the stack would render every navigator twice.
    navigationRef.dispatch(CommonActions.navigate(screen, undefined, { merge }));
  }
};

export const goToToday = (): void =>
  navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });

export const goToPage = (name: (typeof SIDEBAR_PAGES)[number]['name']): void =>
  navigationRef.dispatch(showPage(name));

interface ListOnShow {
  name: string;
  key?: string;
  params?: { day?: Day; month?: Month; goalId?: string };
}

/** The screen in front, looking past a task's detail to the list that it was opened from. */
export const listOnShow = (): ListOnShow | undefined => {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const list = routes.filter(({ name }) => name !== 'TaskDetail').pop();
  return list?.state?.routes[list.state.index ?? 0] ?? list;
};

/** A new task starts from the day and goal on show, and has no date when begun from the Inbox. */
export const startNewTask = (): void => {
  const { name, params } = listOnShow() ?? {};
  if (name === 'TaskEditor') return;
  const day = name === 'Inbox' ? 'inbox' : params?.day;
  navigationRef.navigate('TaskEditor', { day, goalId: params?.goalId });
};
