import {createUser} from '../../server/test/support/builders.js';
import {expect, test} from '../support/fixtures.js';
import {getButton, openTab} from '../support/phone.js';

const PINK = 'rgb(236, 72, 153)';
const PINK_TINT = 'rgb(252, 229, 241)';

test('Acceptance check 1: a new manager creates her shop and a pink service', async ({
  server,
  openPhone,
}) => {
  const owner = await createUser(server);
  const page = await openPhone(owner);

  await getButton(page, /Set up my own shop/).click();
  await page.getByLabel('Your name').fill('Grace Tran');
  await page.getByLabel('Shop name').fill('Lotus Nails');
  await page.getByLabel('Coordinates').fill('(37.33548, −121.89303)');
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    '150 m',
  );
  await getButton(page, 'Create shop').click();
  await openTab(page, 'Manage');
  await getButton(page, /^Services/).click();
  await getButton(page, 'Add a service').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Gel Manicure');
  await page.getByRole('radio', {name: 'Pink'}).click();
  await getButton(page, 'Save').click();

  const chip = getButton(page, /Gel Manicure/).getByTestId('service-chip');
  await expect(chip).toHaveCSS('background-color', PINK_TINT);
  await expect(chip.locator('div').first()).toHaveCSS('background-color', PINK);
  expect((await owner.client.get('/me')).body.shop).toMatchObject({
    name: 'Lotus Nails',
    lat: 37.33548,
    lng: -121.89303,
    radiusM: 150,
    timeZone: 'America/Los_Angeles',
  });
});
