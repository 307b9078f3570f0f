import { type Deferred, deferred, partsOf } from '@Components/basics/deferred';
import NotLoadedScreen from '@Components/layout/NotLoadedScreen';
import { SCREEN_NAMES } from '@Constants/strings/common';
import type { Frame } from '@Contexts/PaneContext';
import type { ScreenProps, StackParams } from '@Types/navigation';

export type ScreenName = Exclude<keyof StackParams, 'Tabs'>;

interface ScreenEntry<Props> {
  /** Its address in a browser, and its deep link on a phone. */
  path: string;
  title: string;
  /** How a wide window shows it. `alone` is a page without the sidebar. */
  frame: Frame | 'alone';
  component: Deferred<Props>;
}

type Load<Props extends object> = Parameters<typeof deferred<Props>>[0];

export const deferredScreen = <Props extends object>(load: Load<Props>): Deferred<Props> =>
  deferred(load, undefined, NotLoadedScreen);

const entry = <Props extends object>(
  frame: ScreenEntry<Props>['frame'],
  path: string,
  title: keyof typeof SCREEN_NAMES,
  load: Load<Props>,
): ScreenEntry<Props> => ({
  frame,
  path,
  title: SCREEN_NAMES[title],
  component: deferredScreen(load),
});

const spreadsheetScreen = partsOf(() => import('./spreadsheetScreens'));

/** Every screen that opens over the tabs. */
export const SCREENS: { [Name in ScreenName]: ScreenEntry<ScreenProps<Name>> } = {
  GoalDay: entry('pane', 'day/:day/goal/:goalId', 'goal', () => import('@Screens/GoalDay/GoalDay')),
  TaskDetail: entry('pane', 'task/:taskId', 'task', () => import('@Screens/TaskDetail/TaskDetail')),
  TaskEditor: entry(
    'dialog',
    'edit/task/:taskId?',
    'task',
    () => import('@Screens/TaskEditor/TaskEditor'),
  ),
  Goals: entry('page', 'goals', 'goals', () => import('@Screens/Goals/Goals')),
  GoalEditor: entry(
    'dialog',
    'edit/goal/:goalId?',
    'goal',
    () => import('@Screens/GoalEditor/GoalEditor'),
  ),
  Routines: entry('page', 'routines', 'routines', () => import('@Screens/Routines/Routines')),
  RoutineEditor: entry(
    'dialog',
    'edit/routine/:routineId?',
    'routine',
    () => import('@Screens/RoutineEditor/RoutineEditor'),
  ),
  DDays: entry('page', 'd-days', 'dDays', () => import('@Screens/DDays/DDays')),
  DDayEditor: entry(
    'dialog',
    'edit/d-day/:dDayId?',
    'dDay',
    () => import('@Screens/DDayEditor/DDayEditor'),
  ),
  Report: entry('pane', 'stats/report/:month', 'report', () => import('@Screens/Report/Report')),
  GoalYear: entry('page', 'stats/goal/:goalId', 'year', () => import('@Screens/GoalYear/GoalYear')),
  Search: entry('page', 'search', 'search', () => import('@Screens/Search/Search')),
  Settings: entry('page', 'settings', 'settings', () => import('@Screens/Settings/Settings')),
  Sync: entry('pane', 'settings/sync', 'sync', () => import('@Screens/Sync/Sync')),
  Export: entry('pane', 'settings/export', 'export', spreadsheetScreen('Export')),
  Restore: entry('pane', 'settings/restore', 'restore', () => import('@Screens/Restore/Restore')),
  Import: entry('pane', 'settings/import', 'import', spreadsheetScreen('Import')),
  RecentlyDeleted: entry(
    'pane',
    'settings/deleted',
    'recentlyDeleted',
    () => import('@Screens/RecentlyDeleted/RecentlyDeleted'),
  ),
  Privacy: entry('pane', 'settings/privacy', 'privacy', () => import('@Screens/Privacy/Privacy')),
  Widget: entry('alone', 'widget', 'widget', () => import('@Screens/Widget/Widget')),
  NotFound: entry('page', '*', 'notFound', () => import('@Components/layout/MissingScreen')),
};

export const frameOf = (name: string): Frame | 'alone' =>
  name === 'Tabs' ? 'page' : SCREENS[name as ScreenName].frame;
