import { SCREEN_NAMES } from './strings/common';

export const TABS = [
  { name: 'Today', icon: 'today', label: SCREEN_NAMES.today },
  { name: 'Calendar', icon: 'calendar', label: SCREEN_NAMES.calendar },
  { name: 'Inbox', icon: 'file-tray', label: SCREEN_NAMES.inbox },
  { name: 'Stats', icon: 'stats-chart', label: SCREEN_NAMES.stats },
] as const;

export const PLANNING_PAGES = [
  { name: 'Goals', icon: 'flag', label: SCREEN_NAMES.goals },
  { name: 'Routines', icon: 'repeat', label: SCREEN_NAMES.routines },
  { name: 'DDays', icon: 'hourglass', label: SCREEN_NAMES.dDays },
] as const;

export const SIDEBAR_PAGES = [
  ...PLANNING_PAGES,
  { name: 'Search', icon: 'search', label: SCREEN_NAMES.search },
  { name: 'Settings', icon: 'settings', label: SCREEN_NAMES.settings },
] as const;
