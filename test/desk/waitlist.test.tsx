import {screen} from '@testing-library/react-native';
import {
  buildAccount,
  buildBoard,
  buildEntry,
  buildOffDutyRecord,
  buildTurn,
  getInstant,
} from '../support/builders';
import {advanceTime, press, typeText} from '../support/renderApp';
import {buildCustomer, KIM, renderDesk} from './support';

const REQUEST_FOR_KIM = {
  source: 'customer_request',
  requestedMembershipId: 'kim',
  proposedMembershipId: null,
};

test('the time waited rises and the estimate falls', async () => {
  await renderDesk({
    waitlist: [
      buildCustomer({
        ...REQUEST_FOR_KIM,
        createdAt: getInstant(-4.9),
        expectedStartAt: getInstant(22.1),
      }),
    ],
  });

  await advanceTime(10_000);

  expect(screen.getByTestId('waiting-customer')).toHaveTextContent(
    /waiting 5 min · wants Kim.*~22 min/,
  );
});

test.each([
  ["Amy isn't clocked in.", 'amy'],
  ['No one clocked in does this service.', null],
])(
  'a customer with no estimate shows "%s"',
  async (text, requestedMembershipId) => {
    await renderDesk({
      offDuty: [buildOffDutyRecord()],
      waitlist: [
        buildCustomer({
          requestedMembershipId,
          proposedMembershipId: null,
          expectedStartAt: null,
        }),
      ],
    });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a technician sees only the number of waiting customers', async () => {
  await renderDesk(
    {
      waitlist: [
        buildCustomer(),
        buildCustomer({id: 'sam', ...REQUEST_FOR_KIM}),
      ],
    },
    {account: buildAccount()},
  );

  expect(screen.getByText('2 customers waiting')).toBeOnTheScreen();
  expect(screen.queryByTestId('waiting-customer')).toBeNull();
});

test('a double tap does not assign the next customer', async () => {
  const sam = buildCustomer({
    id: 'sam',
    customerLabel: 'Sam',
    proposedMembershipId: 'kim',
  });
  const {server} = await renderDesk({waitlist: [buildCustomer(), sam]});
  let resolveAssignment;
  server.respond(
    'POST /waitlist/priya/assign',
    new Promise(resolve => (resolveAssignment = resolve)),
  );

  await press('Assign Priya to Mai');
  resolveAssignment(buildTurn());
  await advanceTime(100);

  expect(
    screen.getByRole('button', {name: 'Assign Sam to Kim'}),
  ).toBeDisabled();
  await advanceTime(1500);
  expect(screen.getByRole('button', {name: 'Assign Sam to Kim'})).toBeEnabled();
});

test('a customer whom another manager assigned is reported', async () => {
  const {server} = await renderDesk({waitlist: [buildCustomer()]});
  server.respondWithError(
    'POST /waitlist/priya/assign',
    409,
    'WAITLIST_ENTRY_CLOSED',
  );

  await press('Assign Priya to Mai');

  expect(
    screen.getByText('This customer is no longer on the waiting list.'),
  ).toBeOnTheScreen();
});

test('a request needs a technician', async () => {
  const {server} = await renderDesk();
  await press('Add');
  await press(/Gel Manicure/, 'radio');
  await press('Request', 'radio');

  await press('Add to waiting list');

  expect(
    screen.getByText('Choose who the customer asked for.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /waitlist')).toEqual([]);
});

test('the missing technician is no longer reported for a walk-in', async () => {
  await renderDesk();
  await press('Add');
  await press(/Gel Manicure/, 'radio');
  await press('Request', 'radio');
  await press('Add to waiting list');

  await press('Walk-in', 'radio');

  expect(screen.queryByText('Choose who the customer asked for.')).toBeNull();
});

test('a request that is changed to a walk-in loses its technician', async () => {
  const {server} = await renderDesk({
    waitlist: [buildCustomer(REQUEST_FOR_KIM)],
  });
  server.respond('PATCH /waitlist/priya', buildCustomer());
  await press(/^Priya/);
  await press('Walk-in', 'radio');

  await press('Save');

  expect(server.getRequests('PATCH /waitlist/priya')[0].body).toMatchObject({
    source: 'walk_in',
    requestedMembershipId: null,
  });
});

test('a retry after a timeout keeps the input and the idempotency key', async () => {
  const {server} = await renderDesk();
  await press('Add');
  await press(/Gel Manicure/, 'radio');
  typeText('Customer (optional)', 'Priya');
  await press('Add to waiting list');
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await press('Add to waiting list');

  const [first, second] = server.getRequests('POST /waitlist');
  expect(second.body.customerLabel).toBe('Priya');
  expect(second.headers['idempotency-key']).toBe(
    first.headers['idempotency-key'],
  );
});

test('removing an edited customer asks once, by name', async () => {
  const {server} = await renderDesk({waitlist: [buildCustomer()]});
  server.respond('DELETE /waitlist/priya', '', 204);
  await press(/^Priya/);
  typeText('Note (optional)', 'Left');
  await press('Remove from waiting list');
  expect(
    screen.getByText('Remove Priya from the waiting list?'),
  ).toBeOnTheScreen();

  await press('Remove');

  expect(server.getRequests('DELETE /waitlist/priya')).toHaveLength(1);
  expect(screen.queryByText('Waiting customer')).toBeNull();
});

test('a chosen technician who becomes busy cannot be confirmed', async () => {
  const waitlist = [buildCustomer()];
  const {sendBoard} = await renderDesk({waitlist});
  await press(/^Priya/);
  await press('Assign now');
  await press(/Kim Pham/, 'radio');

  await sendBoard(
    buildBoard({
      version: 2,
      waitlist,
      rotation: [buildEntry(), buildEntry({...KIM, status: 'busy'})],
    }),
  );

  expect(
    screen.getByRole('button', {name: 'Choose a technician'}),
  ).toBeDisabled();
});

test("an edit sends only the changed fields, so another manager's edit survives", async () => {
  const {server} = await renderDesk({waitlist: [buildCustomer()]});
  await press(/^Priya/);
  typeText('Customer (optional)', 'Priya S');

  await press('Save');

  expect(server.getRequests('PATCH /waitlist/priya')[0].body).toEqual({
    customerLabel: 'Priya S',
  });
});

test('an open customer who leaves the list cannot be assigned', async () => {
  const {sendBoard} = await renderDesk({waitlist: [buildCustomer()]});
  await press(/^Priya/);

  await sendBoard(buildBoard({version: 2, rotation: [buildEntry()]}));

  expect(screen.getByRole('button', {name: 'Assign now'})).toBeDisabled();
});

test('Assign now preselects the proposed technician', async () => {
  await renderDesk({waitlist: [buildCustomer()]});
  await press(/^Priya/);

  await press('Assign now');

  expect(screen.getByRole('radio', {name: /Mai Nguyễn/})).toBeChecked();
});
