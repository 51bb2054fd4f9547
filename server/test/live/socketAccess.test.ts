import {describe, expect} from 'vitest';
import {sendNotification} from '../../src/db/notifications.js';
import {createMember, createShop, createUser} from '../support/builders.js';
import {waitUntil} from '../support/concurrency.js';
import {test} from '../support/fixtures.js';
import {getUpgradeRefusal, openLiveClient} from '../support/liveClient.js';
import {lockRow, waitForLockWait} from '../support/locks.js';

describe('an upgrade', () => {
  test.for([
    '/live',
    '/live?token=',
    '/live?token=unknown',
    '/live?token=%00%ff%',
  ])('to %s gets 401', async (path, {server}) => {
    expect(await getUpgradeRefusal(server, path)).toMatchObject({
      status: 401,
      body: {code: 'UNAUTHENTICATED'},
    });
  });

  test('to another path gets 404', async ({server, shop}) => {
    const path = `/board?token=${shop.manager.token}`;

    expect(await getUpgradeRefusal(server, path)).toMatchObject({
      status: 404,
      body: {code: 'NOT_FOUND'},
    });
  });

  test('by a user with no shop gets NO_SHOP', async ({server}) => {
    const {token} = await createUser(server);

    expect(
      await getUpgradeRefusal(server, `/live?token=${token}`),
    ).toMatchObject({status: 403, body: {code: 'NO_SHOP'}});
  });

  test('in an inactive shop gets SHOP_INACTIVE', async ({server}) => {
    const {manager} = await createShop(server, {active: false});

    expect(
      await getUpgradeRefusal(server, `/live?token=${manager.token}`),
    ).toMatchObject({status: 403, body: {code: 'SHOP_INACTIVE'}});
  });

  test('beyond 20 sockets of a session gets 429', async ({server, shop}) => {
    const {manager} = shop;
    await Promise.all(
      Array.from({length: 20}, () => openLiveClient(server, manager)),
    );

    expect(
      await getUpgradeRefusal(server, `/live?token=${manager.token}`),
    ).toMatchObject({status: 429, body: {code: 'RATE_LIMITED'}});
  });

  test('succeeds again after one of 20 sockets closes', async ({
    server,
    shop,
  }) => {
    const [client] = await Promise.all(
      Array.from({length: 20}, () => openLiveClient(server, shop.manager)),
    );

    client.socket.close();

    const {socket} = await waitUntil(() =>
      openLiveClient(server, shop.manager).catch(() => null),
    );
    expect(socket.readyState).toBe(socket.OPEN);
  });

  test('that races a revocation is closed with 4401', async ({
    server,
    shop,
    context,
    clock,
  }) => {
    const {userId} = shop.manager;
    // After an idle hour, authentication reads the session and then waits to update it.
    clock.advanceMinutes(61);
    const transaction = await lockRow(context, 'sessions', 'userId', userId);
    const pendingClient = openLiveClient(server, shop.manager);
    await waitForLockWait(context);

    await transaction
      .updateTable('sessions')
      .set({revokedAt: clock.now()})
      .where('userId', '=', userId)
      .execute();
    await transaction.commit().execute();

    expect(await (await pendingClient).waitForClose()).toBe(4401);
  });

  test('logs no token', async ({server, shop, log}) => {
    const {token} = shop.manager;
    const client = await openLiveClient(server, shop.manager);
    client.socket.send('x'.repeat(2000));
    await client.waitForClose();
    await getUpgradeRefusal(server, `/other?token=${token}`);
    await shop.manager.client.get(`/live?token=${token}`).expect(404);

    expect(log.lines).not.toEqual([]);
    expect(log.lines.join('')).not.toContain(token);
  });
});

describe('an open socket', () => {
  test('is closed with 4401 on sign-out', async ({server, shop}) => {
    const client = await openLiveClient(server, shop.manager);

    await shop.manager.client.post('/auth/logout').expect(204);

    expect(await client.waitForClose()).toBe(4401);
  });

  test('is closed with 4401 on deactivation', async ({server, shop}) => {
    const mai = await createMember(shop, 'Mai');
    const client = await openLiveClient(server, mai);

    await shop.manager.client
      .patch(`/staff/${mai.id}`)
      .send({status: 'inactive'})
      .expect(200);

    expect(await client.waitForClose()).toBe(4401);
  });

  test('is closed with 4401 when the shop becomes inactive', async ({
    server,
    shop,
    context: {db},
  }) => {
    const client = await openLiveClient(server, shop.manager);

    await db
      .updateTable('shops')
      .set({active: false})
      .where('id', '=', shop.id)
      .execute();
    await sendNotification(db, {kind: 'shop', shopId: shop.id});

    expect(await client.waitForClose()).toBe(4401);
  });

  test('gets account.changed when the role changes', async ({server, shop}) => {
    const mai = await createMember(shop, 'Mai');
    const client = await openLiveClient(server, mai);

    await shop.manager.client
      .patch(`/staff/${mai.id}`)
      .send({role: 'manager'})
      .expect(200);

    expect(await client.waitForMessage('account.changed')).toEqual({
      type: 'account.changed',
    });
  });

  test('gets account.changed when the shop settings change', async ({
    server,
    shop,
  }) => {
    const client = await openLiveClient(
      server,
      await createMember(shop, 'Mai'),
    );

    await shop.manager.client.patch('/shop').send({name: 'Iris'}).expect(200);

    expect(await client.waitForMessage('account.changed')).toEqual({
      type: 'account.changed',
    });
  });
});
