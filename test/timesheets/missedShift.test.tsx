import {press, typeText} from '../support/renderApp';
import {getField} from './editorSupport';
import {openTimesheets, pickValue, toInstant} from './support';

async function openNewShift() {
  const app = await openTimesheets();
  await press(/Mai Nguyễn/);
  await press('Add a missed shift');
  return app;
}

test('a missed shift is not sent without its clock-out', async () => {
  const {server} = await openNewShift();
  await pickValue('Clock-in: time', '09:00');
  typeText('Reason', 'Phone was dead');

  await press('Add shift');

  expect(
    getField('Clock-out').getByText('Set a time to continue.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /shifts')).toEqual([]);
});

test("a missed shift's clock-out starts on the date of its clock-in", async () => {
  const {server} = await openNewShift();
  await pickValue('Clock-in: date', '2027-01-05');
  await pickValue('Clock-in: time', '09:00');
  await pickValue('Clock-out: time', '17:00');
  typeText('Reason', 'Phone was dead');

  await press('Add shift');

  expect(server.getRequests('POST /shifts')[0].body).toEqual({
    membershipId: 'mai',
    clockInAt: toInstant('09:00', '2027-01-05'),
    clockOutAt: toInstant('17:00', '2027-01-05'),
    breaks: [],
    reason: 'Phone was dead',
  });
});
