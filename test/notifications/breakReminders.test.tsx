import {
  buildAccount,
  buildBoard,
  buildBusyBoard,
  buildClockedInBoard,
  getInstant,
} from '../support/builders';
import {buildPush} from '../support/pushes';
import {renderApp} from '../support/renderApp';

const ON_BREAK = {
  status: 'on_break',
  autoBreakDueAt: null,
  openBreak: {
    kind: 'auto',
    startAt: getInstant(-18),
    scheduledEndAt: getInstant(12),
  },
};

function getSchedule(phone) {
  return phone.state.scheduledNotifications.map(({title, delayMs}) => [
    title,
    Math.round(delayMs / 60_000),
  ]);
}

test("the automatic break is scheduled by the server's clock", async () => {
  const {phone} = await renderApp({board: buildClockedInBoard()});

  expect(getSchedule(phone)).toEqual([
    ['Time for your break', 240],
    ['Your break is over', 270],
  ]);
});

test('during a break only its end is scheduled', async () => {
  const {phone, sendBoard} = await renderApp({board: buildClockedInBoard()});

  await sendBoard(buildClockedInBoard(ON_BREAK, 2));

  expect(getSchedule(phone)).toEqual([['Your break is over', 12]]);
});

test.each([
  ['a turn', buildBusyBoard()],
  ['a clock-out', buildBoard({version: 2})],
])('%s cancels the reminders', async (_, board) => {
  const {phone, sendBoard} = await renderApp({board: buildClockedInBoard()});

  await sendBoard(board);

  expect(getSchedule(phone)).toEqual([]);
});

test("a reminder is later than the server's deadline, so the push can cancel it", async () => {
  const {phone, sendMessage} = await renderApp({
    board: buildClockedInBoard(ON_BREAK),
  });
  const [{delayMs}] = phone.state.scheduledNotifications;

  await sendMessage(buildPush({type: 'break.ended'}));

  expect(delayMs).toBeGreaterThan(12 * 60_000 + 5000);
  expect(getSchedule(phone)).toEqual([]);
  expect(phone.state.notifications).toHaveLength(1);
});

test('no start is predicted in a shop that limits simultaneous breaks', async () => {
  const {phone} = await renderApp({
    account: buildAccount({shop: {maxConcurrentAutoBreaks: 1}}),
    board: buildClockedInBoard(),
  });

  expect(getSchedule(phone)).toEqual([]);
});

test('Android schedules nothing, because its connection stays open', async () => {
  const {phone} = await renderApp({
    board: buildClockedInBoard(),
    phoneState: {platform: 'android'},
  });

  expect(getSchedule(phone)).toEqual([]);
});
