import type {Route} from '../http/route.js';
import {accountRoutes} from './account.js';
import {authRoutes} from './auth.js';
import {boardRoutes} from './board.js';
import {breakRoutes} from './breaks.js';
import {deviceRoutes} from './devices.js';
import {healthRoutes} from './health.js';
import {historyRoutes} from './history.js';
import {serviceRoutes} from './services.js';
import {shiftRecordRoutes} from './shiftRecords.js';
import {shiftRoutes} from './shifts.js';
import {shopRoutes} from './shops.js';
import {staffRoutes} from './staff.js';
import {timesheetRoutes} from './timesheets.js';
import {todayRoutes} from './today.js';
import {turnCorrectionRoutes} from './turnCorrections.js';
import {turnRoutes} from './turns.js';
import {waitlistRoutes} from './waitlist.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...deviceRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...shopRoutes,
  ...serviceRoutes,
  ...staffRoutes,
  ...boardRoutes,
  ...turnRoutes,
  ...waitlistRoutes,
  ...turnCorrectionRoutes,
  ...historyRoutes,
  ...shiftRoutes,
  ...shiftRecordRoutes,
  ...breakRoutes,
  ...todayRoutes,
  ...timesheetRoutes,
];
