import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect} from 'vitest';
import {runAdminCommand} from '../../src/cli/adminCommands.js';
import {getAccount, requestPasswordReset} from '../support/accounts.js';
import {expectError} from '../support/assertions.js';
import {createMember, createShop} from '../support/builders.js';
import {test} from '../support/fixtures.js';
import {openLiveClient} from '../support/liveClient.js';

test("list-shops prints a shop's id, status, name and managers", async ({
  context,
  shop,
}) => {
  await createMember(shop, 'Mai');

  const output = await runAdminCommand(context, ['list-shops']);

  expect(output.split('\n')).toContain(
    `${shop.id}\tactive\tLotus Nails\t${shop.manager.email}`,
  );
});

test('list-shops replaces control characters in a name', async ({
  context,
  server,
}) => {
  await createShop(server, {name: 'Sen\n\x1b[2JNails'});

  expect(await runAdminCommand(context, ['list-shops'])).toContain(
    'Sen  [2JNails',
  );
});

test('deactivate-shop refuses the board and shows in the account', async ({
  context,
  shop,
}) => {
  await runAdminCommand(context, ['deactivate-shop', shop.id]);

  await expectError(shop.manager.client.get('/board'), 403, 'SHOP_INACTIVE');
  expect((await getAccount(shop.manager)).shop.active).toBe(false);
});

test("deactivate-shop closes the shop's sockets", async ({
  context,
  server,
  shop,
}) => {
  const liveClient = await openLiveClient(server, shop.manager);

  await runAdminCommand(context, ['deactivate-shop', shop.id]);

  expect(await liveClient.waitForClose()).toBe(4401);
});

test('activate-shop restores access', async ({context, server}) => {
  const shop = await createShop(server, {active: false});

  await runAdminCommand(context, ['activate-shop', shop.id]);

  await shop.manager.client.get('/board').expect(200);
});

test("sign-in-code prints a code that resets the manager's password", async ({
  context,
  server,
  shop,
}) => {
  const {email} = shop.manager;

  const output = await runAdminCommand(context, [
    'sign-in-code',
    email.toUpperCase(),
  ]);

  await requestPasswordReset(
    server,
    email,
    output.match(/: (\w{6}) /)[1],
  ).expect(200);
});

test('sign-in-code refuses a technician', async ({context, shop}) => {
  const {email} = await createMember(shop, 'Mai');

  await expect(
    runAdminCommand(context, ['sign-in-code', email]),
  ).rejects.toThrow('No active manager');
});

test.for([
  [[], 'Usage:'],
  [['activate-shop'], 'Expected one valid SHOP_ID'],
  [['activate-shop', 'Lotus'], 'Expected one valid SHOP_ID'],
  [['activate-shop', '00000000-0000-4000-8000-000000000000'], 'does not exist'],
])(
  'the arguments %j fail with %j',
  async ([commandArguments, message], {context}) => {
    await expect(runAdminCommand(context, commandArguments)).rejects.toThrow(
      message,
    );
  },
);

test('the entry point runs a command against DATABASE_URL and exits', async ({
  databaseUrl,
  shop,
}) => {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/admin.ts', 'deactivate-shop', shop.id],
    {env: {...process.env, DATABASE_URL: databaseUrl}},
  );

  expect(stdout).toBe(`${shop.id}\tinactive\tLotus Nails\n`);
});
