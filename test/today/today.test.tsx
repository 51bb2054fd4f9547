import {fireEvent, screen} from '@testing-library/react-native';
import {buildBoard, getInstant} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';
import {buildBreak, buildShift, buildToday} from '../support/shiftBuilders';

const TODAY = 'GET /today';

const SUNDAY_BOARD = buildBoard({version: 2, businessDate: '2027-01-10'});

async function openToday({summary = {}, ...options} = {}) {
  const app = await renderApp(options);
  app.server.respond(TODAY, ({params}) =>
    buildToday({date: params.date, ...summary}),
  );
  await press('Today', 'tab');
  return {
    ...app,
    getLastDate: () => app.server.getRequests(TODAY).at(-1).params.date,
  };
}

async function pickDate(date) {
  fireEvent(screen.getByTestId('date-picker'), 'change', date);
  await advanceTime(100);
}

test('an open shift adds a minute to the day and the week without a response', async () => {
  const {server} = await openToday();
  server.disconnect(TODAY);
  server.disconnect('GET /board');
  expect(screen.getByTestId('work-totals')).toHaveTextContent(
    /^Worked1 h 00 min/,
  );

  await advanceTime(60_000);

  expect(screen.getByTestId('work-totals')).toHaveTextContent(
    /^Worked1 h 01 min/,
  );
  expect(screen.getByTestId('week-total')).toHaveTextContent(
    'This weekJan 4 – Jan 10 · 9 turns10 h 01 min',
  );
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('a day that fails to load can be retried', async () => {
  const {server} = await openToday();
  server.disconnect(TODAY);
  await press('Friday, January 8', 'radio');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  server.respond(TODAY, buildToday({shifts: []}));

  await press('Retry');

  expect(screen.getByText('No shifts on this day')).toBeOnTheScreen();
});

test('an empty current day leads to Clock', async () => {
  await openToday({summary: {shifts: []}});

  await press('Go to Clock');

  expect(screen.getByRole('button', {name: 'Clock In'})).toBeOnTheScreen();
});

test('a shift that needs attention is flagged', async () => {
  const shifts = [buildShift({attentionReason: 'open_from_earlier_date'})];
  await openToday({summary: {shifts}});

  expect(screen.getByText(/This shift is still open/)).toBeOnTheScreen();
});

test('a correction shows its reason and only the values that changed', async () => {
  const keptBreak = buildBreak({
    id: 'kept',
    startAt: getInstant(-50),
    endAt: getInstant(-45),
  });
  const removedBreak = buildBreak({
    startAt: getInstant(-40),
    endAt: getInstant(-30),
  });
  const clockInAt = getInstant(-60);
  const correction = {
    id: 'correction',
    correctedByName: 'Grace Tran',
    reason: 'Left early',
    before: {
      clockInAt,
      clockOutAt: null,
      breaks: [keptBreak, removedBreak],
      workedMin: 45,
    },
    after: {
      clockInAt,
      clockOutAt: getInstant(-20),
      breaks: [keptBreak],
      workedMin: 35,
    },
  };
  await openToday({
    summary: {shifts: [buildShift({corrections: [correction]})]},
  });

  expect(screen.getByText('Corrected by Grace Tran')).toBeOnTheScreen();
  expect(screen.getByText('“Left early”')).toBeOnTheScreen();
  const [clockOut, removal, worked, ...otherChanges] =
    screen.getAllByLabelText(/: was /);
  expect(clockOut).toHaveTextContent('Clock-outNone2:21 PM');
  expect(removal).toHaveTextContent('Break2:01 – 2:11 PMNone');
  expect(worked).toHaveTextContent('Worked45 min35 min');
  expect(otherChanges).toEqual([]);
});

describe("at the shop's midnight", () => {
  test('the current day moves to the new date', async () => {
    const {sendBoard, getLastDate} = await openToday();
    await press('Friday, January 8', 'radio');
    await press('Saturday, January 9', 'radio');

    await sendBoard(SUNDAY_BOARD);

    expect(getLastDate()).toBe('2027-01-10');
  });

  test('an earlier day stays selected', async () => {
    const {sendBoard} = await openToday();
    await press('Friday, January 8', 'radio');

    await sendBoard(SUNDAY_BOARD);

    expect(
      screen.getByRole('radio', {name: 'Friday, January 8'}),
    ).toBeChecked();
    expect(screen.getByText('2 days ago')).toBeOnTheScreen();
  });

  test('a day that leaves the strip is deselected', async () => {
    const {sendBoard, getLastDate} = await openToday();
    await press('Sunday, December 27', 'radio');

    await sendBoard(SUNDAY_BOARD);

    expect(getLastDate()).toBe('2027-01-10');
  });
});

describe('the date picker', () => {
  const inlineViews = {pickerPresentation: 'inline'};

  test("covers the shop's last 14 days, whatever the phone's date", async () => {
    await openToday();

    await press('Choose a day');

    expect(screen.getByTestId('date-picker').props).toMatchObject({
      value: '2027-01-09',
      minimumDate: '2026-12-27',
      maximumDate: '2027-01-09',
    });
  });

  test('as a dialog requests the picked date unchanged and closes', async () => {
    const {getLastDate} = await openToday();
    await press('Choose a day');

    await pickDate('2027-01-05');

    expect(getLastDate()).toBe('2027-01-05');
    expect(screen.queryByTestId('date-picker')).toBeNull();
  });

  test('inline commits only with Done', async () => {
    const {getLastDate} = await openToday({views: inlineViews});
    await press('Choose a day');
    await pickDate('2027-01-05');
    expect(getLastDate()).toBe('2027-01-09');

    await press('Done');

    expect(getLastDate()).toBe('2027-01-05');
  });

  test('inline discards a date when it is closed', async () => {
    await openToday({views: inlineViews});
    await press('Choose a day');
    await pickDate('2027-01-05');

    await press('Close');
    await press('Choose a day');

    expect(screen.getByTestId('date-picker').props.value).toBe('2027-01-09');
  });
});
