import {screen} from '@testing-library/react-native';
import {buildClockedInBoard} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';

const phoneState = {notificationPermission: 'undetermined'};

async function queryPrompt() {
  await advanceTime(500);
  return screen.queryByText('Never miss a turn');
}

test('the permission is explained after clock-in, not before', async () => {
  const {sendBoard} = await renderApp({phoneState});
  expect(await queryPrompt()).toBeNull();

  await sendBoard(buildClockedInBoard({}, 2));

  expect(await queryPrompt()).toBeOnTheScreen();
});

test('accepting requests the permission and schedules the break reminders', async () => {
  const {phone} = await renderApp({board: buildClockedInBoard(), phoneState});

  await press('Turn on notifications');

  expect(phone.state.notificationPermission).toBe('granted');
  expect(phone.state.scheduledNotifications).toHaveLength(2);
  expect(await queryPrompt()).toBeNull();
});

test('"Not now" keeps the OS prompt unused and persists across a restart', async () => {
  const board = buildClockedInBoard();
  const {phone, storage} = await renderApp({board, phoneState});

  await press('Not now');
  screen.unmount();
  await renderApp({board, phoneState, storage});

  expect(phone.state.notificationPermission).toBe('undetermined');
  expect(await queryPrompt()).toBeNull();
});

test('a refused permission is not requested again', async () => {
  await renderApp({
    board: buildClockedInBoard(),
    phoneState: {notificationPermission: 'denied'},
  });

  expect(await queryPrompt()).toBeNull();
});
