import {setAppState} from '../support/appState';
import {
  buildAccount,
  buildBoard,
  buildBusyBoard,
  buildClockedInBoard,
  getInstant,
} from '../support/builders';
import {renderApp} from '../support/renderApp';

function renderOnAndroid(board) {
  return renderApp({board, phoneState: {platform: 'android'}});
}

test.each([
  ["You're next", buildClockedInBoard()],
  ['2 ahead of you', buildClockedInBoard({position: 3})],
  ["It's your turn", buildBusyBoard()],
  ['With a customer', buildBusyBoard({status: 'in_progress'})],
  [
    expect.stringMatching(/^On break until 2:53\sPM$/),
    buildClockedInBoard({
      status: 'on_break',
      openBreak: {startAt: getInstant(-18), scheduledEndAt: getInstant(12)},
    }),
  ],
])('the service shows %s', async (title, board) => {
  const {phone} = await renderOnAndroid(board);

  expect(phone.state.backgroundConnection).toEqual({
    title,
    body: 'Clocked in at Lotus Nails',
  });
});

test('the service is not started from the background, but on return', async () => {
  const {phone, sendBoard} = await renderOnAndroid(buildBoard());
  await setAppState('background');

  await sendBoard(buildClockedInBoard({}, 2));
  expect(phone.state.backgroundConnection).toBeNull();

  await setAppState('active');
  expect(phone.state.backgroundConnection.title).toBe("You're next");
});

test('a running service is updated from the background', async () => {
  const {phone, sendBoard} = await renderOnAndroid(buildClockedInBoard());
  await setAppState('background');

  await sendBoard(buildClockedInBoard({position: 2}, 2));

  expect(phone.state.backgroundConnection.title).toBe('1 ahead of you');
});

test('the service shows no outdated position while offline', async () => {
  const {phone, setOnline} = await renderOnAndroid(buildClockedInBoard());

  await setOnline(false);

  expect(phone.state.backgroundConnection.title).toBe('Reconnecting…');
});

test('the service stops at clock-out', async () => {
  const {phone, sendBoard} = await renderOnAndroid(buildClockedInBoard());

  await sendBoard(buildBoard({version: 2}));

  expect(phone.state.backgroundConnection).toBeNull();
});

test('the service stops when the shop becomes inactive', async () => {
  const {phone, server, sendMessage} = await renderOnAndroid(
    buildClockedInBoard(),
  );
  server.respond('GET /me', buildAccount({shop: {active: false}}));

  await sendMessage({type: 'account.changed'});

  expect(phone.state.backgroundConnection).toBeNull();
});
