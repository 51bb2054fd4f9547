import {
  createEmail,
  NEW_PASSWORD,
  PASSWORD,
  SHOP_REQUEST,
  WRONG_CODE,
} from '../support/accounts.js';
import {FIX_AT_SHOP} from '../support/builders.js';

// An outcome is the status of a success or the code of an error. The outcomes
// are written by hand and never derived from a route's declared access.

function expectPublic(outcome) {
  return {
    signedOut: outcome,
    noShop: outcome,
    technician: outcome,
    inactiveMember: outcome,
    inactiveShopManager: outcome,
    otherShopManager: outcome,
  };
}

function expectSignedIn(outcome) {
  return {
    ...expectPublic(outcome),
    signedOut: 'UNAUTHENTICATED',
    inactiveMember: 'MEMBERSHIP_INACTIVE',
  };
}

function expectMember(technician, otherShopManager = technician) {
  return {
    ...expectSignedIn(technician),
    noShop: 'NO_SHOP',
    inactiveShopManager: 'SHOP_INACTIVE',
    otherShopManager,
  };
}

function expectManager(otherShopManager) {
  return expectMember('FORBIDDEN', otherShopManager);
}

/** For a request that names one of the shop's ids in its path or body. */
const OWN_MANAGER_ONLY = expectManager('NOT_FOUND');

const SERVICE = {name: 'Pedicure', colorHex: '#14B8A6', durationMin: 40};
const DATE_RANGE = {from: '2027-01-09', to: '2027-01-09'};
const SHIFT_TIMES = {
  clockInAt: '2027-01-08T17:00:00Z',
  clockOutAt: '2027-01-08T18:00:00Z',
  breaks: [],
  reason: 'Forgot',
};

/** Returns `[outcome per caller, request]` for each route. The arguments are ids of the shop under test. */
export function buildExpectations({
  membershipId,
  serviceId,
  turnId,
  shiftId,
  waitlistEntryId,
} = {}) {
  const staff = {id: membershipId};
  const turn = {id: turnId};
  const entry = {id: waitlistEntryId};
  const createCredentials = () => ({email: createEmail(), password: PASSWORD});
  return {
    'GET /health': [expectPublic(200)],
    'POST /auth/register': [expectPublic(201), {createBody: createCredentials}],
    'POST /auth/login': [
      expectPublic('INVALID_CREDENTIALS'),
      {createBody: createCredentials},
    ],
    'POST /auth/reset-password': [
      expectPublic('INVALID_SIGN_IN_CODE'),
      {
        createBody: () => ({
          email: createEmail(),
          signInCode: WRONG_CODE,
          newPassword: NEW_PASSWORD,
        }),
      },
    ],

    'POST /auth/logout': [expectSignedIn(204)],
    'POST /auth/change-password': [
      expectSignedIn('INVALID_CREDENTIALS'),
      {body: {currentPassword: 'wrong', newPassword: NEW_PASSWORD}},
    ],
    'GET /me': [expectSignedIn(200)],
    'DELETE /me': [
      expectSignedIn('INVALID_CREDENTIALS'),
      {body: {password: 'wrong'}},
    ],
    'POST /join': [
      expectSignedIn('INVALID_INVITE_CODE'),
      {body: {inviteCode: WRONG_CODE}},
    ],
    'POST /shops': [
      {...expectSignedIn('ALREADY_IN_SHOP'), noShop: 201},
      {body: SHOP_REQUEST},
    ],
    'GET /time-zones': [expectSignedIn(200)],

    'POST /devices': [
      expectMember(204),
      {body: {token: 'phone', platform: 'ios'}},
    ],
    'GET /board': [expectMember(200)],
    'GET /history': [expectMember(200)],
    'GET /today': [expectMember(200)],
    'GET /services': [expectMember(200)],
    'GET /shifts/current': [expectMember(200)],
    'POST /shifts/clock-in': [expectMember(200), {body: FIX_AT_SHOP}],
    'POST /shifts/clock-out': [expectMember(200)],
    'POST /breaks/start': [expectMember('NOT_CLOCKED_IN')],
    'POST /breaks/end': [expectMember(200)],
    'GET /turns/:id': [expectMember(200, 'NOT_FOUND'), turn],

    // The turn and the shift belong to another technician than the caller.
    'POST /turns/:id/start': [OWN_MANAGER_ONLY, turn],
    'POST /turns/:id/finish': [OWN_MANAGER_ONLY, turn],
    'GET /shifts/:id': [OWN_MANAGER_ONLY, {id: shiftId}],

    'PATCH /shop': [expectManager(200), {body: {name: 'Sen'}}],
    'POST /services': [expectManager(201), {body: SERVICE}],
    'POST /services/batch': [expectManager(201), {body: {services: [SERVICE]}}],
    'PATCH /services/:id': [OWN_MANAGER_ONLY, {id: serviceId, body: SERVICE}],

    'GET /staff': [expectManager(200)],
    'POST /staff': [expectManager(201), {body: {displayName: 'Hoa'}}],
    'PATCH /staff/:id': [OWN_MANAGER_ONLY, {...staff, body: {role: 'manager'}}],
    'DELETE /staff/:id': [OWN_MANAGER_ONLY, staff],
    'POST /staff/:id/invite-code': [OWN_MANAGER_ONLY, staff],
    'DELETE /staff/:id/invite-code': [OWN_MANAGER_ONLY, staff],
    'POST /staff/:id/sign-in-code': [OWN_MANAGER_ONLY, staff],
    'POST /staff/:id/clock-in': [
      OWN_MANAGER_ONLY,
      {...staff, body: {fix: FIX_AT_SHOP}},
    ],
    'POST /staff/:id/clock-out': [OWN_MANAGER_ONLY, staff],
    'POST /staff/:id/breaks/start': [OWN_MANAGER_ONLY, staff],
    'POST /staff/:id/breaks/end': [OWN_MANAGER_ONLY, staff],
    'POST /staff/:id/adjustments': [
      OWN_MANAGER_ONLY,
      {...staff, body: {amount: 1, reason: 'Late'}},
    ],

    'POST /rotation/move': [
      OWN_MANAGER_ONLY,
      {body: {membershipId, targetPosition: 1}},
    ],
    'POST /turns': [OWN_MANAGER_ONLY, {body: {membershipId, serviceId}}],
    'POST /turns/:id/cancel': [OWN_MANAGER_ONLY, turn],
    'POST /turns/:id/reopen': [OWN_MANAGER_ONLY, turn],
    'POST /turns/:id/reassign': [
      OWN_MANAGER_ONLY,
      {...turn, body: {membershipId}},
    ],
    'POST /turns/:id/change-service': [
      OWN_MANAGER_ONLY,
      {...turn, body: {serviceId}},
    ],

    'POST /waitlist': [OWN_MANAGER_ONLY, {body: {serviceId}}],
    'PATCH /waitlist/:id': [OWN_MANAGER_ONLY, {...entry, body: {note: 'Red'}}],
    'DELETE /waitlist/:id': [OWN_MANAGER_ONLY, entry],
    'POST /waitlist/:id/assign': [
      OWN_MANAGER_ONLY,
      {...entry, body: {membershipId}},
    ],

    'POST /shifts': [OWN_MANAGER_ONLY, {body: {membershipId, ...SHIFT_TIMES}}],
    'POST /shifts/preview': [
      OWN_MANAGER_ONLY,
      {body: {membershipId, ...SHIFT_TIMES}},
    ],
    'PUT /shifts/:id': [
      OWN_MANAGER_ONLY,
      {id: shiftId, body: {revision: 'stale', ...SHIFT_TIMES}},
    ],
    'GET /timesheets': [expectManager(200), {query: DATE_RANGE}],
    'GET /timesheets/export': [expectManager(200), {query: DATE_RANGE}],
    'GET /timesheets/staff/:id': [
      OWN_MANAGER_ONLY,
      {...staff, query: DATE_RANGE},
    ],
  };
}
