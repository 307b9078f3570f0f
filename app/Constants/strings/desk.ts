export const DESK = {
  updateReady: 'A new version is ready',
  update: 'Update',
  updateWaits: 'Dayrondo will update as soon as nothing is being edited',
  storageNotKept:
    'This browser may clear Dayrondo’s storage when space runs low, and no cloud is connected. Install the app, turn on sync, or keep a backup.',
  backUpNow: 'Back up now',
  shortcuts: 'Keyboard shortcuts',
} as const;

export const SHORTCUT_LIST = [
  [['N'], 'New task'],
  [['T'], 'Go to today'],
  [['1', '2', '3', '4'], 'Today, Calendar, Inbox, Stats'],
  [['/'], 'Search'],
  [['←', '→'], 'Another day; in Calendar and Stats, another month'],
  [['Shift', '←', '→'], 'Another month; in Calendar, another day'],
  [['↑', '↓'], 'Move between tasks'],
  [['Space'], 'Tick'],
  [['Enter'], 'Open a task, or save'],
  [['Esc'], 'Close'],
  [['Ctrl or ⌘', 'Z'], 'Undo'],
  [['?'], 'This list'],
] as const;
