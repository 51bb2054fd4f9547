import {screen} from '@testing-library/react-native';
import {buildBoard, buildEntry, buildService} from '../support/builders';
import {press, typeText} from '../support/renderApp';
import {buildMember, renderManageTab} from './support';

async function openMai(board = {}) {
  const app = await renderManageTab({otherStaff: [buildMember()], board});
  await press(/^Staff/);
  await press(/Mai Nguyễn/);
  return app;
}

test("another member's name is refused", async () => {
  await openMai();
  await press('Change name');
  typeText('Name', 'grace  tran');

  await press('Save');

  expect(
    screen.getByText(/^Someone is already called Grace Tran/),
  ).toBeOnTheScreen();
});

test("saving skills keeps another manager's concurrent exclusion", async () => {
  const services = [
    buildService(),
    buildService({id: 'dip', name: 'Dip Powder'}),
  ];
  const {server, sendBoard} = await openMai({services});
  await press(/^Skills/);
  await press('Dip Powder', 'checkbox');
  await sendBoard(
    buildBoard({
      version: 2,
      services,
      rotation: [buildEntry({excludedServiceIds: ['gel']})],
    }),
  );

  await press('Save');

  expect(server.getRequests('PATCH /staff/mai')[0].body).toEqual({
    excludedServiceIds: ['dip', 'gel'],
  });
});
