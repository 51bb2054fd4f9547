import {screen} from '@testing-library/react-native';
import {getInstant} from '../support/builders';
import {press} from '../support/renderApp';
import {openTurnSheet} from './support';

function buildHistory(entryCount, hasMore) {
  const mai = {membershipId: 'mai', displayName: 'Mai Nguyễn'};
  const entries = Array.from({length: entryCount}, (_, index) => ({
    id: String(index),
    at: getInstant(-index),
    actor: mai,
    subject: mai,
    change: {action: 'shift.opened'},
  }));
  return {businessDate: '2027-01-09', entries, hasMore};
}

test('the history loads after Retry', async () => {
  const {server} = await openTurnSheet({});
  await press(/Full history/);
  server.respond('GET /history', buildHistory(0, false));

  await press('Retry');

  expect(screen.getByText('Nothing yet today')).toBeOnTheScreen();
});

test('Show earlier loads older entries', async () => {
  const {server} = await openTurnSheet({});
  server.respond('GET /history', ({params}) =>
    params.limit > 100 ? buildHistory(3, false) : buildHistory(2, true),
  );
  await press(/Full history/);

  await press('Show earlier');

  expect(screen.getAllByTestId('history-row')).toHaveLength(3);
  expect(screen.queryByText('Show earlier')).toBeNull();
});
