import {expect} from 'vitest';
import {createSession} from '../../src/services/sessions.js';
import {
  assignTurn,
  clockInTechnician,
  clockInTechnicians,
  createClient,
} from '../support/builders.js';
import {getPushes, registerDevice} from '../support/devices.js';
import {test} from '../support/fixtures.js';

const ASSIGNED = {type: 'turn.assigned'};

test('a new token replaces the previous token of the session', async ({
  shop,
  context,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const oldToken = await registerDevice(mai);
  const newToken = await registerDevice(mai);

  await assignTurn(shop, mai);

  expect(await getPushes(context, oldToken)).toEqual([]);
  expect(await getPushes(context, newToken)).toMatchObject([ASSIGNED]);
});

test('a token moves to the user who registered it last', async ({
  shop,
  context,
}) => {
  const [mai, linh] = await clockInTechnicians(shop, ['Mai', 'Linh']);
  const deviceToken = await registerDevice(linh);
  await registerDevice(mai, deviceToken);

  await assignTurn(shop, linh);
  const turn = await assignTurn(shop, mai);

  expect(await getPushes(context, deviceToken)).toMatchObject([
    {turnId: turn.id},
  ]);
});

test('each device of a technician gets the push', async ({
  server,
  shop,
  context,
  clock,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  const sessionToken = await createSession(context.db, mai.userId, clock.now());
  const phoneToken = await registerDevice(mai);
  const tabletToken = await registerDevice({
    client: createClient(server, sessionToken),
  });

  await assignTurn(shop, mai);

  expect(await getPushes(context, phoneToken)).toMatchObject([ASSIGNED]);
  expect(await getPushes(context, tabletToken)).toMatchObject([ASSIGNED]);
});

test('concurrent registrations of one session leave one token', async ({
  shop,
  context,
}) => {
  const mai = await clockInTechnician(shop, 'Mai');
  await Promise.all(Array.from({length: 10}, () => registerDevice(mai)));

  await assignTurn(shop, mai);
  await context.backgroundTasks.waitUntilIdle();

  expect(context.pushSender.messages).toHaveLength(1);
});
