import {screen} from '@testing-library/react-native';
import {press} from '../support/renderApp';
import {
  getField,
  openEditor,
  PREVIEW_ROUTE,
  SAVE_ROUTE,
  saveCorrection,
} from './editorSupport';
import {
  buildLunchBreak,
  buildPreview,
  buildFridayShift,
  pickValue,
  toInstant,
} from './support';

test('closing a forgotten shift uses its date and hides the later automatic breaks', async () => {
  const nightBreak = buildLunchBreak({
    id: 'night',
    startAt: toInstant('19:30'),
    endAt: toInstant('20:00'),
  });
  const {server} = await openEditor({
    shift: buildFridayShift({
      clockOutAt: null,
      breaks: [buildLunchBreak(), nightBreak],
    }),
  });
  server.respond(PREVIEW_ROUTE, buildPreview({droppedBreakIds: ['night']}));

  await pickValue('Clock-out: time', '17:30');

  expect(screen.queryByText('Break 2')).toBeNull();
  expect(
    screen.getByText(/1 automatic break after the clock-out/),
  ).toBeOnTheScreen();
  expect((await saveCorrection(server)).clockOutAt).toBe(toInstant('17:30'));
});

test('a break that the clock-out removes stays hidden while another is added', async () => {
  const {server} = await openEditor({
    shift: buildFridayShift({clockOutAt: null}),
  });
  server.respond(PREVIEW_ROUTE, buildPreview({droppedBreakIds: ['lunch']}));
  await pickValue('Clock-out: time', '13:00');

  await press('Add a break');

  expect(screen.queryByText('Started automatically')).toBeNull();
  expect(getField('Start of break 1').getByText('Set time')).toBeOnTheScreen();
});

test('closing a shift during an active turn says what to do', async () => {
  const {server} = await openEditor({
    shift: buildFridayShift({clockOutAt: null}),
  });
  server.respondWithError(SAVE_ROUTE, 409, 'FINISH_TURN_FIRST');
  await pickValue('Clock-out: time', '17:30');

  await saveCorrection(server);

  expect(screen.getByText(/cancel it on the Board first/)).toBeOnTheScreen();
});

test('a picked clock-out of an open shift can be withdrawn', async () => {
  const {server} = await openEditor({
    shift: buildFridayShift({clockOutAt: null}),
  });
  await pickValue('Clock-out: time', '17:30');

  await press('Keep the shift open');

  expect((await saveCorrection(server)).clockOutAt).toBeNull();
});
