import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPlanner } from '@Store/planner';

import App from '../App';
import { devDevice } from './device';
import DevPanel from './panel/DevPanel';

const planner = createPlanner(devDevice);

registerRootComponent(() => createElement(App, { planner }, createElement(DevPanel)));
