import {readFileSync} from 'node:fs';
import {expect} from 'vitest';
import {
  createMember,
  createService,
  createShop,
  getBoard,
} from '../../support/builders.js';
import {test} from '../../support/fixtures.js';
import {createCommands} from './commands.js';

const RULES = {
  requestCountsAsTurn: false,
  appointmentCountsAsTurn: false,
  lateArrivalPolicy: 'start_at_minimum',
  maxConcurrentAutoBreaks: 2,
};

const SERVICES = [
  {name: 'gel', durationMin: 45, turnWeight: 1},
  {name: 'pedicure', durationMin: 50, turnWeight: 1},
  {name: 'dip', durationMin: 60, turnWeight: 1.5},
  {name: 'acrylic', durationMin: 75, turnWeight: 2},
  {name: 'polish', durationMin: 15, turnWeight: 0.5},
  {name: 'repair', durationMin: 10, turnWeight: 0},
];

const NAMES_WITH_PHONE =
  'Mai Linh Hana Kim Rosa Tina Amy Yen Thuy Vy Lan'.split(' ');

const EXCLUDED_SERVICES = {
  Hana: ['acrylic'],
  Kim: ['pedicure', 'polish'],
  Yen: ['acrylic', 'dip'],
};

const SCRIPT_LINES = readFileSync(
  new URL('script.txt', import.meta.url),
  'utf8',
)
  .split(/\r?\n/)
  .filter(line => line && !line.startsWith('#'));

async function createSalon(server) {
  const shop = await createShop(server, RULES);
  const services = {};
  for (const values of SERVICES) {
    services[values.name] = await createService(shop, values);
  }
  const {id} = await createMember(shop, 'Bich', {userId: null, email: null});
  const technicians = {Bich: {id}};
  for (const name of NAMES_WITH_PHONE) {
    const excludedServiceIds = (EXCLUDED_SERVICES[name] ?? []).map(
      service => services[service].id,
    );
    technicians[name] = await createMember(shop, name, {excludedServiceIds});
  }
  return {shop, commands: createCommands(shop, technicians, services)};
}

test('a scripted Saturday matches an independent model at every checkpoint', async ({
  server,
  clock,
}) => {
  const {shop, commands} = await createSalon(server);

  for (const line of SCRIPT_LINES) {
    const [time, command, ...commandArguments] = line.split(' ');
    clock.set(`2027-01-09T${time}-08:00`);
    try {
      await commands[command](...commandArguments);
    } catch (error) {
      throw new Error(`Script line failed: ${line}`, {cause: error});
    }
  }

  const {rotation, offDuty} = await getBoard(shop);
  const finishedTurns = [...rotation, ...offDuty].flatMap(
    record => record.finishedTurns,
  );
  expect(finishedTurns.length).toBeGreaterThanOrEqual(100);
});
