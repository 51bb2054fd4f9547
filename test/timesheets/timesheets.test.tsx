import {screen} from '@testing-library/react-native';
import {getWeek} from '../../src/screens/timesheets/dateRange';
import {buildBoard} from '../support/builders';
import {press} from '../support/renderApp';
import {
  buildFridayShift,
  openTimesheets,
  pickValue,
  toInstant,
} from './support';

function getLastRange(server) {
  return server.getRequests('GET /timesheets').at(-1).params;
}

test.each(['2026-12-28', '2027-01-03'])(
  '%s is in the week from Monday to Sunday',
  date => {
    expect(getWeek(date)).toEqual({from: '2026-12-28', to: '2027-01-03'});
  },
);

test("this week follows the server's clock, not the phone's", async () => {
  const {server} = await openTimesheets();

  expect(getLastRange(server)).toEqual({from: '2027-01-04', to: '2027-01-10'});
  expect(screen.getByRole('button', {name: /Mai Nguyễn/})).toHaveTextContent(
    /7 h 30 min.*Breaks 30 min · 5 turns/,
  );
});

test('last week requests the previous Monday to Sunday', async () => {
  const {server} = await openTimesheets();

  await press('Last week', 'radio');

  expect(getLastRange(server)).toEqual({from: '2026-12-28', to: '2027-01-03'});
});

test('a range of 93 days is requested', async () => {
  const {server} = await openTimesheets();
  await press('Dates', 'radio');

  await pickValue('From', '2026-10-09');

  expect(getLastRange(server)).toEqual({from: '2026-10-09', to: '2027-01-09'});
});

test.each([
  ['From', '2026-10-08', "That's 94 days. Choose 93 days or fewer."],
  ['To', '2026-12-01', /The last day is before the first/],
])('%s %s is explained and not requested', async (label, date, message) => {
  const {server} = await openTimesheets();
  await press('Dates', 'radio');

  await pickValue(label, date);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(Object.values(getLastRange(server))).not.toContain(date);
  expect(screen.queryByTestId('timesheet-total')).toBeNull();
  expect(screen.getByRole('button', {name: 'Export CSV'})).toBeDisabled();
});

test('a failed load offers Retry', async () => {
  const {server} = await openTimesheets({
    prepareServer: scripted => scripted.disconnect('GET /timesheets'),
  });

  await press('Retry');

  expect(server.getRequests('GET /timesheets')).toHaveLength(2);
});

test('a change in the shop refetches the timesheet', async () => {
  const {server, sendBoard} = await openTimesheets();

  await sendBoard(buildBoard({version: 2}));

  expect(server.getRequests('GET /timesheets')).toHaveLength(2);
});

test("the export has the chosen range and the user's language", async () => {
  const {server, phone} = await openTimesheets({
    phoneState: {languageTags: ['vi-VN']},
  });
  server.respond('GET /timesheets/export', 'Thợ,Ngày\r\n');
  await press('Tuần trước', 'radio');

  await press('Xuất tệp CSV');

  expect(server.getRequests('GET /timesheets/export')[0].params).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
    language: 'vi',
  });
  expect(phone.state.sharedItems).toEqual([
    {fileName: 'bang-cong_2026-12-28_2027-01-03.csv', text: 'Thợ,Ngày\r\n'},
  ]);
});

test('a failed export is reported and shares nothing', async () => {
  const {phone} = await openTimesheets();

  await press('Export CSV');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(phone.state.sharedItems).toEqual([]);
});

test('a failure of the share sheet is reported', async () => {
  const {server, phone} = await openTimesheets();
  server.respond('GET /timesheets/export', 'Technician,Date\r\n');
  const unsubscribe = phone.subscribe(() => {
    unsubscribe();
    throw new Error('No space is left on the device.');
  });

  await press('Export CSV');

  expect(screen.getByText(/The file couldn't be shared/)).toBeOnTheScreen();
});

test("a technician's timesheet shows a correction's author, reason and original time", async () => {
  const after = buildFridayShift();
  const correction = {
    id: 'correction',
    correctedByName: 'Grace Tran',
    createdAt: toInstant('18:00'),
    reason: 'Opened the shop',
    before: {...after, clockInAt: toInstant('09:15'), workedMin: 435},
    after,
  };
  await openTimesheets({shift: buildFridayShift({corrections: [correction]})});

  await press(/Mai Nguyễn/);

  expect(screen.getByText(/Corrected by Grace Tran/)).toBeOnTheScreen();
  expect(screen.getByText(/Opened the shop/)).toBeOnTheScreen();
  expect(screen.getByText(/9:15\sAM/)).toBeOnTheScreen();
});
