import {
  assignTurn,
  clockInTechnician,
  getRotationNames,
  requestTurnOperation,
} from '../server/test/support/builders.js';
import {
  countDevices,
  openSettingsRow,
  waitForDeviceRegistration,
} from './support/account.js';
import {expect, test} from './support/fixtures.js';
import {inspectScreen} from './support/inspectScreen.js';
import {getButton, getPhoneState, getSheet, openTab} from './support/phone.js';

async function getNotificationTitles(page) {
  return (await getPhoneState(page)).notifications.map(({title}) => title);
}

test('a cancellation replaces the assignment, and a tap from a cold start explains it', async ({
  shop,
  server,
  openPhone,
}) => {
  const technician = await clockInTechnician(shop, 'Mai');
  const page = await openPhone(technician);
  await waitForDeviceRegistration(server, technician);
  const turn = await assignTurn(shop, technician);
  await expect
    .poll(() => getNotificationTitles(page))
    .toEqual(["It's your turn"]);
  const [{payload}] = (await getPhoneState(page)).notifications;

  await requestTurnOperation(shop, turn, 'cancel').expect(200);
  await expect
    .poll(() => getNotificationTitles(page))
    .toContain('Your turn was cancelled');
  expect(await getNotificationTitles(page)).not.toContain("It's your turn");
  const startedPage = await openPhone(technician, {
    phoneState: {tappedNotification: payload},
  });

  await expect(getSheet(startedPage)).toContainText('This turn was cancelled');
});

test('with the permission refused, the banner and the haptic still fire', async ({
  shop,
  server,
  openPhone,
}) => {
  const technician = await clockInTechnician(shop, 'Mai');
  const page = await openPhone(technician, {
    phoneState: {
      notificationPermission: 'undetermined',
      notificationPromptAnswer: 'denied',
    },
  });
  await expect(getSheet(page)).toContainText('Never miss a turn');
  await inspectScreen(page, 'notifications-prompt');
  await getButton(page, 'Turn on notifications').click();
  await expect(getSheet(page)).toBeHidden();
  await openTab(page, 'Settings');
  await inspectScreen(page, 'settings-notifications-off');
  await waitForDeviceRegistration(server, technician);

  await assignTurn(shop, technician);

  await expect(page.getByTestId('turn-alert')).toContainText('Gel Manicure');
  expect(await getPhoneState(page)).toMatchObject({
    alertHapticCount: 1,
    notifications: [],
  });
});

test('a signed-out phone stays clocked in and gets nothing', async ({
  shop,
  server,
  openPhone,
}) => {
  const technician = await clockInTechnician(shop, 'Mai');
  const page = await openPhone(technician);
  await waitForDeviceRegistration(server, technician);

  await openSettingsRow(page, 'Sign out');
  await expect(getSheet(page)).toContainText('does not clock you out');
  await inspectScreen(page, 'settings-sign-out');
  await getButton(getSheet(page), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await assignTurn(shop, technician);

  expect(await getRotationNames(shop)).toEqual(['Mai']);
  expect(await countDevices(server, technician)).toBe(0);
  expect(await getPhoneState(page)).toMatchObject({
    alertHapticCount: 0,
    notifications: [],
    scheduledNotifications: [],
  });
});
