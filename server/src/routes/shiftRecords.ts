import {defineRoute} from '../http/route.js';
import {idParamsSchema} from '../schemas/common.js';
import {
  addShiftSchema,
  correctShiftSchema,
  previewShiftSchema,
} from '../schemas/shiftCorrection.js';
import {shiftPreviewSchema, shiftRecordSchema} from '../schemas/timesheet.js';
import {currentShiftSchema} from '../schemas/today.js';
import {addShift, correctShift} from '../services/shifts/shiftCorrections.js';
import {previewShift} from '../services/shifts/shiftPreview.js';
import {getPermittedShift} from '../services/shifts/shiftRecords.js';
import {getCurrentShift} from '../services/timesheets/today.js';

export const shiftRecordRoutes = [
  // Precedes `/shifts/:id`, which would otherwise match this path.
  defineRoute(
    {
      operationId: 'getCurrentShift',
      summary: "Get the caller's open shift and her earlier minutes today",
      method: 'get',
      path: '/shifts/current',
      access: 'member',
      response: currentShiftSchema,
    },
    ({context, caller}) => getCurrentShift(context, caller),
  ),
  defineRoute(
    {
      operationId: 'getShift',
      summary: "Get the caller's shift, or any shift as a manager",
      method: 'get',
      path: '/shifts/:id',
      access: 'member',
      params: idParamsSchema,
      response: shiftRecordSchema,
    },
    ({context, caller, params}) =>
      getPermittedShift(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'correctShift',
      summary: "Replace a shift's times and breaks, keeping the originals",
      method: 'put',
      path: '/shifts/:id',
      access: 'manager',
      params: idParamsSchema,
      body: correctShiftSchema,
      response: shiftRecordSchema,
    },
    ({context, caller, params, body}) =>
      correctShift(context, caller, params.id, body),
  ),
  defineRoute(
    {
      operationId: 'addShift',
      summary: 'Add a missed shift',
      method: 'post',
      path: '/shifts',
      access: 'manager',
      body: addShiftSchema,
      response: shiftRecordSchema,
      status: 201,
    },
    ({context, caller, body}) => addShift(context, caller, body),
  ),
  defineRoute(
    {
      operationId: 'previewShift',
      summary: "Validate a shift's times and get its minutes, storing nothing",
      method: 'post',
      path: '/shifts/preview',
      access: 'manager',
      body: previewShiftSchema,
      response: shiftPreviewSchema,
    },
    ({context, caller, body}) => previewShift(context, caller, body),
  ),
];
