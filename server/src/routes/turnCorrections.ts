import {defineRoute} from '../http/route.js';
import {creditAdjustmentSchema} from '../schemas/board.js';
import {idempotencyHeadersSchema, idParamsSchema} from '../schemas/common.js';
import {turnSchema} from '../schemas/turn.js';
import {
  adjustCreditSchema,
  changeTurnServiceSchema,
  reassignTurnSchema,
} from '../schemas/turnCorrection.js';
import {adjustCredit} from '../services/turns/creditAdjustments.js';
import {
  changeTurnService,
  reassignTurn,
  reopenTurn,
} from '../services/turns/turnCorrections.js';

const turnCorrectionContract = {
  method: 'post',
  access: 'manager',
  params: idParamsSchema,
  response: turnSchema,
} as const;

export const turnCorrectionRoutes = [
  defineRoute(
    {
      operationId: 'reassignTurn',
      summary:
        'Move an active turn, or one finished today, to another technician',
      path: '/turns/:id/reassign',
      body: reassignTurnSchema,
      ...turnCorrectionContract,
    },
    ({context, caller, params, body}) =>
      reassignTurn(context, caller, params.id, body.membershipId),
  ),
  defineRoute(
    {
      operationId: 'changeTurnService',
      summary: 'Change the service of an active turn, or of one finished today',
      path: '/turns/:id/change-service',
      body: changeTurnServiceSchema,
      ...turnCorrectionContract,
    },
    ({context, caller, params, body}) =>
      changeTurnService(context, caller, params.id, body.serviceId),
  ),
  defineRoute(
    {
      operationId: 'reopenTurn',
      summary: 'Undo a finish from today while the technician is free',
      path: '/turns/:id/reopen',
      ...turnCorrectionContract,
    },
    ({context, caller, params}) => reopenTurn(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: 'adjustCredit',
      summary: "Adjust a technician's turn credit for today",
      method: 'post',
      path: '/staff/:id/adjustments',
      access: 'manager',
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: adjustCreditSchema,
      response: creditAdjustmentSchema,
      status: 201,
    },
    ({context, caller, params, body, headers}) =>
      adjustCredit(
        context,
        caller,
        params.id,
        body,
        headers['idempotency-key'],
      ),
  ),
];
