import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPlanner } from '@Store/planner';

import App from './App';
import { createBrowserDevice } from './platform/browser/device';

const planner = createPlanner(createBrowserDevice());

registerRootComponent(() => createElement(App, { planner }));
