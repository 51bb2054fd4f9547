import {screen} from '@testing-library/react-native';
import {
  buildBusyBoard,
  buildClockedInBoard,
  buildTurn,
} from '../support/builders';
import {ASSIGNED_PAYLOAD} from '../support/pushes';
import {
  advanceTime,
  createServer,
  press,
  renderApp,
} from '../support/renderApp';

const BREAK_PAYLOAD = {type: 'break.started', kind: 'auto', lengthMin: 30};

test('a tap that started the app opens My Turn', async () => {
  await renderApp({
    board: buildBusyBoard(),
    phoneState: {tappedNotification: ASSIGNED_PAYLOAD},
  });
  await advanceTime(500);

  expect(screen.getByRole('heading', {name: 'My Turn'})).toBeOnTheScreen();
});

test('a tap on a turn that was cancelled meanwhile says so', async () => {
  const server = createServer({board: buildClockedInBoard()});
  server.respond('GET /turns/turn', buildTurn({status: 'cancelled'}));
  const {updatePhone} = await renderApp({server});

  await updatePhone({tappedNotification: ASSIGNED_PAYLOAD});
  await advanceTime(500);

  expect(screen.getByText('This turn was cancelled')).toBeOnTheScreen();
});

test('a tap on a break that started the app opens Clock', async () => {
  await renderApp({
    board: buildClockedInBoard(),
    phoneState: {tappedNotification: BREAK_PAYLOAD},
  });

  expect(screen.getByRole('tab', {name: 'Clock'})).toBeSelected();
});

test.each(['rotation.next', 'break.ended'])(
  'a tap on %s opens the Board from any screen',
  async type => {
    const {updatePhone} = await renderApp({board: buildClockedInBoard()});
    await press('Settings', 'tab');
    await press('Change password');

    await updatePhone({tappedNotification: {type}});

    expect(screen.getByRole('tab', {name: 'Board'})).toBeSelected();
  },
);
