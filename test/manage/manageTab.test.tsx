import {screen} from '@testing-library/react-native';
import {buildBoard, buildEntry, buildManagerAccount} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {buildMember, GRACE_RECORD, renderManageTab} from './support';

test('a technician has no Manage tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Board'})).toBeOnTheScreen();
  expect(screen.queryByRole('tab', {name: 'Manage'})).toBeNull();
});

test('a new shop has one of three steps done', async () => {
  await renderManageTab({board: {services: []}});

  expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
});

test('the checklist remains while the manager is the only member', async () => {
  await renderManageTab();

  expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
});

test('an invite completes the checklist before it is accepted', async () => {
  await renderManageTab({otherStaff: [buildMember({status: 'invited'})]});

  expect(screen.getByText('1 person · 1 invited')).toBeOnTheScreen();
  expect(screen.queryByText('Get ready to open')).toBeNull();
});

test('the Board of a shop that is set up does not request the staff', async () => {
  const {server} = await renderApp({
    account: buildManagerAccount(),
    board: buildBoard({rotation: [buildEntry()], offDuty: [GRACE_RECORD]}),
  });

  expect(server.getRequests('GET /staff')).toEqual([]);
});

test('the Timesheets row reports a shift that is open since an earlier date', async () => {
  await renderManageTab({
    board: {rotation: [buildEntry({clockInDate: '2027-01-08'})]},
  });

  expect(
    screen.getByText('1 shift is still open from an earlier day'),
  ).toBeOnTheScreen();
});
