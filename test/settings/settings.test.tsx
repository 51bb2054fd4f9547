import {fireEvent, screen} from '@testing-library/react-native';
import appConfig from '../../app.json';
import {setAppState} from '../support/appState';
import {buildBoard, buildClockedInBoard} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';

async function openSettings(options?) {
  const app = await renderApp(options);
  await press('Settings', 'tab');
  return app;
}

test('Settings shows the account, the shop and the version', async () => {
  await openSettings();

  expect(screen.getByText('mai@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Technician · 120 Main St')).toBeOnTheScreen();
  expect(
    screen.getByText(`Turnbloom version ${appConfig.expo.version}`),
  ).toBeOnTheScreen();
});

test.each([
  ['ios', /A locked iPhone can get break reminders, but not new turns/],
  ['android', /turns reach this phone even when it's locked/],
])(
  'Settings states what a locked %s phone receives',
  async (platform, text) => {
    await openSettings({phoneState: {platform}});

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a refused permission links to the OS settings and is rechecked on return', async () => {
  const {phone, updatePhone} = await openSettings({
    phoneState: {notificationPermission: 'denied'},
  });

  await press('Open Settings');
  await updatePhone({notificationPermission: 'granted'});
  await setAppState('active');

  expect(phone.state.openedSettings).toEqual(['notifications']);
  expect(screen.getByText('On')).toBeOnTheScreen();
});

test('an undetermined permission is requested from Settings', async () => {
  const {phone} = await openSettings({
    phoneState: {notificationPermission: 'undetermined'},
  });

  await press('Turn on notifications');

  expect(phone.state.notificationPermission).toBe('granted');
});

test.each([
  ['ios', ['shift']],
  ['android', []],
])(
  'by default a clocked-in %s phone has the keep-awake tags %j',
  async (platform, tags) => {
    const {phone} = await renderApp({
      board: buildClockedInBoard(),
      phoneState: {platform},
    });

    expect(phone.state.keepAwakeTags).toEqual(tags);
  },
);

test('the screen can sleep after clock-out', async () => {
  const {phone, sendBoard} = await renderApp({board: buildClockedInBoard()});

  await sendBoard(buildBoard({version: 2}));

  expect(phone.state.keepAwakeTags).toEqual([]);
});

test('the keep-awake choice persists across a restart', async () => {
  const board = buildClockedInBoard();
  const {storage} = await openSettings({board});

  fireEvent(
    screen.getByLabelText('Keep screen on while clocked in'),
    'valueChange',
    false,
  );
  await advanceTime(100);
  screen.unmount();
  const {phone} = await renderApp({board, storage});

  expect(phone.state.keepAwakeTags).toEqual([]);
});

test("a chosen language overrides the phone's, across a restart", async () => {
  const {storage} = await openSettings();

  await press(/^Language/);
  await press('Tiếng Việt', 'radio');
  screen.unmount();
  await renderApp({storage});

  expect(screen.getByRole('tab', {name: 'Cài đặt'})).toBeOnTheScreen();
});

test("the phone's language can be chosen again", async () => {
  await openSettings();
  await press(/^Language/);
  await press('Español', 'radio');

  await press(/^Idioma/);
  await press('Idioma del teléfono', 'radio');

  expect(screen.getByRole('tab', {name: 'Settings'})).toBeOnTheScreen();
});
