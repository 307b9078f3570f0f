import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createPlanner } from '@Store/planner';

import App from './App';
import { createPhoneDevice } from './platform/phone/device';
import { registerReminderEvents } from './platform/phone/reminders/events';
import { registerWidgetEvents } from './platform/phone/widget/events';

const planner = createPlanner(createPhoneDevice());

// The system may start this file for one of these alone, with no screen.
registerReminderEvents(planner);
registerWidgetEvents(planner);

registerRootComponent(() =>
  createElement(GestureHandlerRootView, null, createElement(App, { planner })),
);
