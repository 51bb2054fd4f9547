import {z} from 'zod';
import {defineRoute} from '../http/route.js';
import {idParamsSchema} from '../schemas/common.js';
import {
  dateRangeSchema,
  exportQuerySchema,
  staffTimesheetSchema,
  timesheetSchema,
} from '../schemas/timesheet.js';
import {exportTimesheet} from '../services/timesheets/timesheetExport.js';
import {
  getStaffTimesheet,
  getTimesheet,
} from '../services/timesheets/timesheets.js';

export const timesheetRoutes = [
  defineRoute(
    {
      operationId: 'getTimesheet',
      summary: 'Get totals per technician and the shifts that need attention',
      method: 'get',
      path: '/timesheets',
      access: 'manager',
      query: dateRangeSchema,
      response: timesheetSchema,
    },
    ({context, caller, query}) => getTimesheet(context, caller, query),
  ),
  defineRoute(
    {
      operationId: 'getStaffTimesheet',
      summary: "Get one technician's days and shifts",
      method: 'get',
      path: '/timesheets/staff/:id',
      access: 'manager',
      params: idParamsSchema,
      query: dateRangeSchema,
      response: staffTimesheetSchema,
    },
    ({context, caller, params, query}) =>
      getStaffTimesheet(context, caller, params.id, query),
  ),
  defineRoute(
    {
      operationId: 'exportTimesheet',
      summary: 'Export one CSV row per shift',
      method: 'get',
      path: '/timesheets/export',
      access: 'manager',
      query: exportQuerySchema,
      response: z.string(),
      contentType: 'text/csv',
    },
    ({context, caller, query: {language, ...range}}) =>
      exportTimesheet(context, caller, range, language),
  ),
];
