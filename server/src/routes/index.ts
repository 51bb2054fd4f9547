import type {Route} from '../http/route.js';
import {boardRoutes} from './board.js';
import {breakRoutes} from './breaks.js';
import {healthRoutes} from './health.js';
import {shiftRoutes} from './shifts.js';
import {turnRoutes} from './turns.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...boardRoutes,
  ...turnRoutes,
  ...shiftRoutes,
  ...breakRoutes,
];
