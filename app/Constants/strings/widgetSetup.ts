import { APP_NAME } from './common';

const HOLD = 'Touch and hold an empty part of the home screen.';

export const WIDGET_SETUP = {
  window: { title: 'Widget', subtitle: 'Open today’s tasks in a small window' },
  blocked: 'The window was blocked – allow pop-ups for this site and try again.',
  phone: { title: 'Widget', subtitle: 'Tick tasks off from the home screen' },
  howTo: 'Add the widget',
  iosSteps: [
    HOLD,
    'Tap Edit, then Add Widget. On iOS 17, tap +.',
    `Find ${APP_NAME} and choose small, for 4 tasks, or medium, for 8.`,
  ],
  androidSteps: [
    HOLD,
    `Tap Widgets and find ${APP_NAME}.`,
    'Drag it into place. It shows 8 tasks, or 4 when you make it narrow.',
  ],
} as const;
