import { APP_NAME } from './common';

export const NOTIFICATIONS = {
  title: 'Notifications',
  allow: 'Allow notifications',
  openSettings: 'Open system settings',
  allowAlarms: 'Allow exact alarms',
  settingsNotOpened: 'The system settings could not be opened',
  states: {
    on: { status: 'On', advice: `Reminders ring even while ${APP_NAME} is closed.` },
    needsAppOpen: {
      status: `On while ${APP_NAME} is open`,
      advice: `In a browser, reminders ring only while ${APP_NAME} is open. A tab in the background will do.`,
    },
    mayBeLate: {
      status: 'On, but reminders may be late',
      advice: `Android can hold a reminder back until you allow ${APP_NAME} to set alarms.`,
    },
    undecided: {
      status: 'Not allowed yet',
      advice: 'Reminders can ring once you allow notifications.',
    },
    denied: {
      status: 'Off',
      advice: 'Your reminders are kept. They will ring once notifications are allowed.',
    },
    unsupported: {
      status: 'Not available in this browser',
      advice: 'Your reminders are kept, and ring on any other device that you sync with.',
    },
  },
  unblockInBrowser:
    'To allow them, open the site settings beside your browser’s address bar and turn Notifications on.',
} as const;
