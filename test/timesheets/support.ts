import {act, screen} from '@testing-library/react-native';
import {buildBoard, buildManagerAccount, NOW} from '../support/builders';
import {
  advanceTime,
  createServer,
  press,
  renderApp,
} from '../support/renderApp';

/** Converts a Los Angeles time in January 2027 to an instant. */
export function toInstant(time, date = '2027-01-08') {
  return new Date(`${date}T${time}-08:00`).toISOString();
}

export function buildLunchBreak(values = {}) {
  return {
    id: 'lunch',
    kind: 'auto',
    startAt: toInstant('14:00:20'),
    endAt: toInstant('14:30:20'),
    ...values,
  };
}

/** Mai's shift of Friday, 09:00:20 to 17:00:45. */
export function buildFridayShift(values = {}) {
  return {
    id: 'shift',
    membershipId: 'mai',
    displayName: 'Mai Nguyễn',
    date: '2027-01-08',
    clockInAt: toInstant('09:00:20'),
    clockOutAt: toInstant('17:00:45'),
    breaks: [buildLunchBreak()],
    workedMin: 450,
    breakMin: 30,
    turnCount: 5,
    attentionReason: null,
    corrections: [],
    revision: 'first',
    ...values,
  };
}

export function buildPreview(values = {}) {
  return {
    workedMin: 450,
    breakMin: 30,
    attentionReason: null,
    droppedBreakIds: [],
    shortenedBreakIds: [],
    ...values,
  };
}

/** Scripts a shop whose only shift is `shift`, and opens Timesheets as its manager. */
export async function openTimesheets({
  shift = buildFridayShift(),
  timeZone = 'America/Los_Angeles',
  prepareServer,
  phoneState,
} = {}) {
  const account = buildManagerAccount({timeZone});
  const server = createServer({account, board: buildBoard()});
  const {membershipId, displayName, date, workedMin, breakMin, turnCount} =
    shift;
  const totals = {workedMin, breakMin, turnCount};
  const row = {
    membershipId,
    displayName,
    isActive: true,
    ...totals,
    days: [{date, ...totals, shifts: [shift]}],
  };
  server.respond('GET /timesheets', ({params}) => ({
    ...params,
    ...totals,
    serverTime: NOW,
    attentionShifts: shift.attentionReason ? [shift] : [],
    staff: [row],
  }));
  server.respond('GET /timesheets/staff/mai', ({params}) => ({
    ...params,
    ...row,
    serverTime: NOW,
  }));
  server.respond('GET /shifts/shift', shift);
  server.respond('POST /shifts/preview', buildPreview());
  server.respond('PUT /shifts/shift', {...shift, revision: 'saved'});
  server.respond('POST /shifts', shift, 201);
  prepareServer?.(server);

  const app = await renderApp({server, phoneState});
  await press(/Manage|Quản lý/, 'tab');
  await press(/Timesheets|Bảng công/);
  return app;
}

/** Presses the button whose name starts with `label` and confirms `value` in its picker. */
export async function pickValue(label, value) {
  await press(new RegExp(`^${label}, `));
  const picker = screen.getByTestId(
    value.includes(':') ? 'time-picker' : 'date-picker',
  );
  act(() => picker.props.onChange(value));
  await advanceTime(100);
}
