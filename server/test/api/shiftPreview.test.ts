import {expect} from 'vitest';
import {expectError} from '../support/assertions.js';
import {createMember} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {
  addShift,
  advanceTo,
  clockIn,
  correctShift,
  FRIDAY,
  getOpenShift,
  getShift,
  jumpTo,
  SUNDAY,
  toInstant,
  toInterval,
} from '../support/shifts.js';

function requestPreview(shop, {id, ...shift}, changes = {}) {
  return shop.manager.client
    .post('/shifts/preview')
    .send({...shift, shiftId: id, ...changes});
}

/** The shift starts on Saturday at 15:00:40 and has automatic breaks from 20:00:40 and 01:30:40. */
async function createForgottenShift(shop) {
  const mai = await createMember(shop, 'Mai');
  await jumpTo(shop, '15:00:40');
  await clockIn(mai);
  await advanceTo(shop, '03:00', SUNDAY);
  return getOpenShift(mai);
}

test('a preview gives the minutes that the correction stores', async ({
  shop,
}) => {
  const shift = await createForgottenShift(shop);
  const changes = {clockOutAt: toInstant('21:00')};

  const {body: preview} = await requestPreview(shop, shift, changes).expect(
    200,
  );

  const expectedMinutes = {workedMin: 329, breakMin: 30, attentionReason: null};
  expect(preview).toMatchObject(expectedMinutes);
  expect(await correctShift(shop, shift, changes)).toMatchObject(
    expectedMinutes,
  );
});

test('a preview names the automatic breaks that the clock-out truncates', async ({
  shop,
}) => {
  const shift = await createForgottenShift(shop);

  const {body} = await requestPreview(shop, shift, {
    clockOutAt: toInstant('20:10'),
  }).expect(200);

  expect(body).toMatchObject({
    shortenedBreakIds: [shift.breaks[0].id],
    droppedBreakIds: [shift.breaks[1].id],
  });
});

test('a preview stores nothing', async ({shop}) => {
  const shift = await addShift(shop, await createMember(shop, 'Mai'));

  await requestPreview(shop, shift, {
    breaks: [toInterval('12:00', '12:30', FRIDAY)],
  }).expect(200);

  expect(await getShift(shop, shift)).toEqual(shift);
});

test('a preview of a new shift reports an overlap and its field', async ({
  shop,
}) => {
  const shift = await addShift(shop, await createMember(shop, 'Mai'));

  const {body} = await requestPreview(shop, shift, {shiftId: undefined}).expect(
    409,
  );

  expect(body).toMatchObject({
    code: 'SHIFT_OVERLAP',
    fields: {clockInAt: 'invalid'},
  });
});

test("a preview refuses another member's shiftId", async ({shop}) => {
  const shift = await addShift(shop, await createMember(shop, 'Mai'));

  const request = requestPreview(shop, shift, {membershipId: shop.manager.id});

  await expectError(request, 404, 'NOT_FOUND');
});
