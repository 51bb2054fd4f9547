import {
  completeTurn,
  createMember,
  createService,
} from '../../server/test/support/builders.js';
import {
  clockIn,
  clockOut,
  jumpTo,
  toInstant,
} from '../../server/test/support/shifts.js';
import {expect, test} from '../support/fixtures.js';
import {inspectScreen} from '../support/inspectScreen.js';
import {openTab} from '../support/phone.js';

const PINK_TINT = 'rgb(252, 229, 241)';
const TEAL_TINT = 'rgb(222, 245, 243)';
const ORANGE_TINT = 'rgb(254, 235, 222)';

async function workFullDay(shop, technician) {
  const {clock} = shop.server;
  const pedicure = await createService(shop, {
    name: 'Spa Pedicure',
    colorHex: '#14B8A6',
  });
  const dipPowder = await createService(shop, {
    name: 'Dip Powder',
    colorHex: '#F97316',
  });

  function workTurn(time, service, customerLabel) {
    clock.set(toInstant(time));
    return completeTurn(shop, technician, {
      serviceId: service.id,
      customerLabel,
      durationMin: 50,
    });
  }

  clock.set(toInstant('08:00'));
  await clockIn(technician);
  await workTurn('08:20', shop.service, 'Amy');
  await workTurn('09:26', pedicure, 'Chair 2');
  await workTurn('10:43', dipPowder, 'Noor');
  await jumpTo(shop, '12:30');
  await technician.client.post('/breaks/start').expect(200);
  await jumpTo(shop, '13:01');
  await workTurn('13:46', shop.service, 'Jessica');
  await workTurn('14:53', pedicure, 'Chair 5');
  // The clock keeps running, so 16:00:00 could precede the clock-in's fraction of a second.
  clock.set(toInstant('16:00:30'));
  await clockOut(technician);
}

test('Acceptance check 11: Today sums a full day', async ({
  shop,
  openPhone,
}) => {
  const mai = await createMember(shop, 'Mai Nguyễn');
  await workFullDay(shop, mai);
  const page = await openPhone(mai);

  await openTab(page, 'Today');

  await expect(page.getByTestId('work-totals')).toHaveText(
    'Worked7 h 30 minBreaks30 minTurns5',
  );
  for (const [label, tint] of [
    ['Gel Manicure × 2', PINK_TINT],
    ['Spa Pedicure × 2', TEAL_TINT],
    ['Dip Powder × 1', ORANGE_TINT],
  ]) {
    const chip = page.getByTestId('service-chip').filter({hasText: label});
    await expect(chip).toHaveCSS('background-color', tint);
  }
  await inspectScreen(page, 'today-full-day');
});
