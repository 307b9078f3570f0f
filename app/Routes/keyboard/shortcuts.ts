import { CommonActions } from '@react-navigation/native';

import { TABS } from '@Constants/destinations';
import type { Day } from '@Types/time';
import { addDays, addMonths, monthOf, openingDayOf } from '@Utils/days';

import { goToPage, goToTab, goToToday, listOnShow, navigationRef, startNewTask } from '../moves';
import { focusSearchField, focusTask } from './focusMoves';

const turn = (direction: 1 | -1, withShift: boolean, today: Day): boolean => {
  const { name = '', key, params } = listOnShow() ?? {};
  const { day = today, month = monthOf(day) } = params ?? {};
  if (!['Today', 'GoalDay', 'Calendar', 'Stats'].includes(name)) return false;

  const nextMonth = addMonths(month, direction);
  const byMonth = (name === 'Calendar') !== withShift;
  const nextDay = byMonth ? openingDayOf(nextMonth, today) : addDays(day, direction);
  const followsClock = nextDay === today && name !== 'GoalDay';
  const change =
    name === 'Stats' ? { month: nextMonth } : { day: followsClock ? undefined : nextDay };
  const state = navigationRef.getRootState();
  const target = name === 'GoalDay' ? state?.key : state?.routes[0]?.state?.key;
  navigationRef.dispatch({ ...CommonActions.setParams(change), source: key, target });
  return true;
};

/** What a bare key does. An action that gives false has left the key to the browser. */
export const shortcutFor = (
  { key, shiftKey }: KeyboardEvent,
  today: Day,
): (() => unknown) | undefined => {
  const tab = TABS[Number(key) - 1];
  if (tab) return () => goToTab(tab.name);
  const actions: Record<string, () => unknown> = {
    n: startNewTask,
    t: goToToday,
    '/': () => {
      goToPage('Search');
      focusSearchField();
    },
    arrowleft: () => turn(-1, shiftKey, today),
    arrowright: () => turn(1, shiftKey, today),
    arrowup: () => focusTask(-1),
    arrowdown: () => focusTask(1),
  };
  return actions[key.toLowerCase()];
};
