import {fireEvent, screen} from '@testing-library/react-native';
import {press} from '../support/renderApp';
import {renderDesk} from './support';

async function openTurnRules() {
  const app = await renderDesk();
  await press('Manage', 'tab');
  await press(/^Turn rules/);
  return app;
}

function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

test('a press on the title of a switch toggles it', async () => {
  await openTurnRules();

  fireEvent.press(screen.getByText('Take turns going on break'));

  expect(screen.getByLabelText('Take turns going on break')).toHaveProp(
    'value',
    true,
  );
});

test('only the changed rules are sent', async () => {
  const {server} = await openTurnRules();
  server.respond('PATCH /shop', {});
  setSwitch('Appointments count', false);
  await press(/Starts level with the others/, 'radio');
  setSwitch('Take turns going on break', true);
  await press('Increase: Most on automatic break at once');

  await press('Save');

  expect(server.getRequests('PATCH /shop')[0].body).toEqual({
    appointmentCountsAsTurn: false,
    lateArrivalPolicy: 'start_at_minimum',
    maxConcurrentAutoBreaks: 3,
  });
  expect(screen.getByText('Turn rules saved')).toBeOnTheScreen();
});

test('a failed save keeps the choice', async () => {
  await openTurnRules();
  await press(/Starts level with the others/, 'radio');

  await press('Save');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /Starts level/})).toBeChecked();
});
