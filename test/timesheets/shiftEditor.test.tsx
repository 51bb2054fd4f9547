import {screen} from '@testing-library/react-native';
import {buildBoard} from '../support/builders';
import {press, typeText} from '../support/renderApp';
import {
  getField,
  openEditor,
  PREVIEW_ROUTE,
  SAVE_ROUTE,
  saveCorrection,
} from './editorSupport';
import {buildPreview, buildFridayShift, pickValue, toInstant} from './support';

/** Both times are 1:30 AM in New York, before and after the clocks go back. */
const DST_TIMES = {
  clockInAt: '2026-11-01T05:30:00.000Z',
  clockOutAt: '2026-11-01T06:30:00.000Z',
};
const DST_OPTIONS = {
  timeZone: 'America/New_York',
  shift: buildFridayShift({
    ...DST_TIMES,
    date: '2026-11-01',
    breaks: [],
    workedMin: 60,
  }),
};

test('untouched times in a repeated hour are sent unchanged', async () => {
  const {server} = await openEditor(DST_OPTIONS);

  expect(await saveCorrection(server)).toMatchObject(DST_TIMES);
});

test('confirming the shown time in the picker changes nothing', async () => {
  const {server} = await openEditor();

  await pickValue('Clock-out: time', '17:00');

  expect((await saveCorrection(server)).clockOutAt).toBe(toInstant('17:00:45'));
});

test('the other occurrence of a repeated time can be chosen', async () => {
  const {server} = await openEditor(DST_OPTIONS);

  await pickValue('Clock-out: time', '01:45');
  await press('First', 'radio');

  expect((await saveCorrection(server)).clockOutAt).toBe(
    '2026-11-01T05:45:00.000Z',
  );
});

test('an edit sends the other times with their seconds', async () => {
  const {server} = await openEditor();

  await pickValue('Clock-in: time', '08:45');

  expect(await saveCorrection(server)).toEqual({
    revision: 'first',
    clockInAt: toInstant('08:45'),
    clockOutAt: toInstant('17:00:45'),
    breaks: [
      {
        id: 'lunch',
        startAt: toInstant('14:00:20'),
        endAt: toInstant('14:30:20'),
      },
    ],
    reason: 'Checked with Mai',
  });
  expect(screen.getByText('Shift corrected')).toBeOnTheScreen();
});

test("the preview shows the server's minutes for the edited times", async () => {
  const {server} = await openEditor();
  server.respond(PREVIEW_ROUTE, buildPreview({workedMin: 465}));

  await pickValue('Clock-in: time', '08:45');

  expect(server.getRequests(PREVIEW_ROUTE).at(-1).body).toMatchObject({
    shiftId: 'shift',
    clockInAt: toInstant('08:45'),
  });
  expect(screen.getByText('7 h 45 min worked')).toBeOnTheScreen();
});

test('a failed preview shows no outdated hours', async () => {
  const {server} = await openEditor();
  server.disconnect(PREVIEW_ROUTE);

  await pickValue('Clock-in: time', '08:45');

  expect(
    screen.getByText("The hours can't be shown right now."),
  ).toBeOnTheScreen();
});

test('a reason is required', async () => {
  const {server} = await openEditor();
  typeText('Reason', '  ');

  await press('Save correction');

  expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('a removed break is omitted', async () => {
  const {server} = await openEditor();

  await press('Remove break 1');

  expect((await saveCorrection(server)).breaks).toEqual([]);
});

test("an added break has the shop's break length", async () => {
  const {server} = await openEditor();

  await press('Add a break');
  await pickValue('Start of break 2: time', '11:00');

  expect((await saveCorrection(server)).breaks[1]).toEqual({
    startAt: toInstant('11:00'),
    endAt: toInstant('11:30'),
  });
});

test.each([
  ['TIMES_REVERSED', 'clockOutAt', 'Clock-out', /end must be after the start/],
  ['TIME_IN_FUTURE', 'clockInAt', 'Clock-in', /hasn't happened yet/],
  [
    'BREAK_OUTSIDE_SHIFT',
    'breaks.0.endAt',
    'End of break 1',
    /inside the shift/,
  ],
])(
  '%s from the preview is shown beside %s',
  async (code, path, label, message) => {
    const {server} = await openEditor();
    server.respondWithError(PREVIEW_ROUTE, 422, code, {
      fields: {[path]: 'invalid'},
    });

    await pickValue('Clock-in: time', '18:00');

    expect(getField(label).getByText(message)).toBeOnTheScreen();
  },
);

test('an overlap that only the save finds is shown until the next edit', async () => {
  const {server} = await openEditor();
  server.respondWithError(SAVE_ROUTE, 409, 'SHIFT_OVERLAP', {
    fields: {clockInAt: 'invalid'},
  });

  await saveCorrection(server);
  expect(
    getField('Clock-in').getByText(/overlap another shift/),
  ).toBeOnTheScreen();

  await pickValue('Clock-in: time', '10:00');
  expect(screen.queryByText(/overlap another shift/)).toBeNull();
});

test('SHIFT_CHANGED keeps the edits and applies them to the new revision', async () => {
  const {server} = await openEditor();
  const changedShift = buildFridayShift({
    revision: 'second',
    clockOutAt: toInstant('18:00'),
  });
  await pickValue('Clock-in: time', '08:45');
  server.respondWithError(SAVE_ROUTE, 409, 'SHIFT_CHANGED');
  server.respond('GET /shifts/shift', changedShift);

  await saveCorrection(server);
  expect(screen.getByText(/This shift just changed/)).toBeOnTheScreen();
  await press('Save correction');

  expect(server.getRequests(SAVE_ROUTE)[1].body).toMatchObject({
    revision: 'second',
    clockInAt: toInstant('08:45'),
    clockOutAt: toInstant('18:00'),
    reason: 'Checked with Mai',
  });
});

test('a change that arrives during an edit is reported', async () => {
  const {server, sendBoard} = await openEditor();
  await pickValue('Clock-in: time', '08:45');
  server.respond('GET /shifts/shift', buildFridayShift({revision: 'second'}));

  await sendBoard(buildBoard({version: 2}));

  expect(screen.getByText(/This shift just changed/)).toBeOnTheScreen();
});

test('a save without a connection keeps the form', async () => {
  const {server} = await openEditor();
  server.disconnect(SAVE_ROUTE);

  await saveCorrection(server);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Checked with Mai',
  );
});

test('going back after an edit asks first', async () => {
  await openEditor();
  await pickValue('Clock-in: time', '08:45');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
