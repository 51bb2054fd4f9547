import {screen} from '@testing-library/react-native';
import {
  buildBoard,
  buildEntry,
  buildService,
  getInstant,
} from '../support/builders';
import {press, typeText} from '../support/renderApp';
import {buildMember, GRACE, renderManageTab} from './support';

const NO_PHONE = {userId: null, hasAccount: false, email: null};

function buildInvitee(values = {}) {
  return buildMember({
    userId: null,
    hasAccount: false,
    status: 'invited',
    inviteCode: 'K7M4QX',
    inviteExpiresAt: getInstant(7 * 24 * 60),
    ...values,
  });
}

async function openStaff(otherStaff = [], board = {}) {
  const app = await renderManageTab({otherStaff, board});
  await press(/^Staff/);
  return app;
}

async function openMember(member = buildMember(), board = {}) {
  const app = await openStaff([member], board);
  await press(/Mai Nguyễn/);
  return app;
}

test("a member's status follows the live board", async () => {
  const {sendBoard} = await openStaff([buildMember()]);

  await sendBoard(
    buildBoard({version: 2, rotation: [buildEntry({status: 'busy'})]}),
  );

  expect(screen.getByRole('button', {name: /Mai/})).toHaveTextContent(/Busy/);
});

test('a new invite shows its code and shares it with the email', async () => {
  const {server, phone} = await openStaff();
  server.respond('POST /staff', buildInvitee(), 201);
  await press('Add a technician');
  typeText('Name', 'Mai Nguyễn');
  typeText('Email', 'mai@example.com');

  await press('Get invite code');
  await press('Share code');

  expect(screen.getByLabelText('K 7 M 4 Q X')).toBeOnTheScreen();
  expect(screen.getByText(/until Jan 16.+2:41\sPM/)).toBeOnTheScreen();
  expect(phone.state.sharedItems[0].text).toMatch(
    /Lotus Nails.+mai@example.com.+K7M4QX/,
  );
});

test('switching to "No phone" ignores an invalid email', async () => {
  const {server} = await openStaff();
  await press('Add a technician');
  typeText('Name', 'Bich');
  typeText('Email', 'bich@');
  await press('Get invite code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Check the email/);

  await press('No phone', 'radio');
  await press('Add to staff');

  expect(server.getRequestBodies('POST /staff')).toEqual([
    {displayName: 'Bich'},
  ]);
});

test('a technician with no phone is invited later', async () => {
  const {server} = await openMember(buildMember(NO_PHONE));
  server.respond(
    'POST /staff/mai/invite-code',
    buildInvitee({status: 'active'}),
  );

  await press(/Invite to the app/);
  typeText('Email', 'mai@example.com');
  await press('Get invite code');

  expect(server.getRequestBodies('POST /staff/mai/invite-code')).toEqual([
    {email: 'mai@example.com'},
  ]);
  expect(screen.getByLabelText('K 7 M 4 Q X')).toBeOnTheScreen();
});

test('an expired code cannot be shown, only reissued', async () => {
  const {server} = await openMember(
    buildInvitee({inviteExpiresAt: getInstant(-1)}),
  );
  server.respond(
    'POST /staff/mai/invite-code',
    buildInvitee({inviteCode: 'ABC234'}),
  );
  expect(screen.getByText('Code expired')).toBeOnTheScreen();
  expect(screen.queryByText('Show invite code')).toBeNull();

  await press(/Get a new code/);

  expect(screen.getByLabelText('A B C 2 3 4')).toBeOnTheScreen();
});

test.each([
  ['Make manager', {}, {role: 'manager'}],
  ['Make technician', {role: 'manager'}, {role: 'technician'}],
  ['Deactivate', {}, {status: 'inactive'}],
  ['Reactivate', {status: 'inactive'}, {status: 'active'}],
])(
  '"%s" is sent only after a confirmation that names her',
  async (label, values, expectedBody) => {
    const {server} = await openMember(buildMember(values));

    await press(new RegExp(`^${label}`));
    expect(screen.getByText(/Mai Nguyễn.*\?$/)).toBeOnTheScreen();
    expect(server.getRequestBodies('PATCH /staff/mai')).toEqual([]);
    await press(label);

    expect(server.getRequestBodies('PATCH /staff/mai')).toEqual([expectedBody]);
  },
);

test.each([
  ['Remove from shop', buildMember(), 'DELETE /staff/mai'],
  ['Withdraw invite', buildInvitee(), 'DELETE /staff/mai/invite-code'],
])('"%s" returns to the staff list', async (label, member, route) => {
  const {server} = await openMember(member);
  server.respond(route, '', 204);

  await press(new RegExp(`^${label}`));
  await press(label);

  expect(server.getRequests(route)).toHaveLength(1);
  expect(screen.getByText('Working here')).toBeOnTheScreen();
});

test('the last manager is told why she cannot become a technician', async () => {
  const {server} = await openStaff();
  server.respondWithError('PATCH /staff/grace', 409, 'LAST_MANAGER');
  await press(/Grace Tran/);

  await press(/^Make technician/);
  await press('Make technician');

  expect(screen.getByText(/The shop needs a manager/)).toBeOnTheScreen();
});

test('a manager cannot deactivate or remove herself', async () => {
  await openStaff();

  await press(/Grace Tran/);

  expect(screen.getByText('Access')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Deactivate|Remove from shop)$/)).toBeNull();
});

test("a sign-in code is shown with its expiry in the shop's time", async () => {
  const {server} = await openMember();
  server.respond('POST /staff/mai/sign-in-code', {
    signInCode: 'ABC234',
    expiresAt: getInstant(15),
  });

  await press(/Get a sign-in code/);

  expect(screen.getByLabelText('A B C 2 3 4')).toBeOnTheScreen();
  expect(screen.getByText(/until 2:56\sPM/)).toBeOnTheScreen();
});

test('renaming sends the new name', async () => {
  const {server} = await openMember();
  await press('Change name');

  typeText('Name', 'Mai N.');
  await press('Save');

  expect(server.getRequestBodies('PATCH /staff/mai')).toEqual([
    {displayName: 'Mai N.'},
  ]);
});

test('unticking a skill excludes it and keeps the exclusion of an archived service', async () => {
  const {server} = await openMember(
    buildMember({excludedServiceIds: ['wax']}),
    {
      services: [
        buildService(),
        buildService({id: 'wax', name: 'Wax', archived: true}),
      ],
    },
  );
  await press(/Does every service/);

  await press('Gel Manicure', 'checkbox');
  await press('Save');

  expect(server.getRequestBodies('PATCH /staff/mai')).toEqual([
    {excludedServiceIds: ['gel', 'wax']},
  ]);
});

test('a member whom another manager removes is shown as removed', async () => {
  const {server, sendBoard} = await openMember();
  server.respond('GET /staff', [GRACE]);

  await sendBoard(buildBoard({version: 2}));

  expect(screen.getByText('No longer on your staff')).toBeOnTheScreen();
});
