import {screen, within} from '@testing-library/react-native';
import {
  buildBoard,
  buildEntry,
  buildTurn,
  getInstant,
} from '../support/builders';
import {advanceTime, renderApp} from '../support/renderApp';

function renderTurnOfKim(turnValues) {
  const kim = {
    membershipId: 'kim',
    displayName: 'Kim Pham',
    status: 'busy',
    position: 2,
  };
  return renderApp({
    board: buildBoard({
      rotation: [buildEntry(), buildEntry(kim)],
      activeTurns: [buildTurn({membershipId: 'kim', ...turnValues})],
    }),
  });
}

function getCard() {
  return within(screen.getByTestId('active-turn'));
}

function getHostElements() {
  return screen.root.findAll(element => typeof element.type === 'string');
}

test('a card names the customer and the technician', async () => {
  await renderTurnOfKim({});

  expect(getCard().getByText('Jessica · with Kim')).toBeOnTheScreen();
});

test('a card shows the elapsed time against the duration', async () => {
  await renderTurnOfKim({status: 'in_progress', startedAt: getInstant(-20)});

  expect(screen.getByTestId('active-turn')).toHaveTextContent(
    /20 minof 45 min/,
  );
});

test('a card shows an overrun', async () => {
  await renderTurnOfKim({status: 'in_progress', startedAt: getInstant(-51)});

  expect(getCard().getByText('6 min over')).toBeOnTheScreen();
});

test('an unstarted turn is flagged after 2 minutes', async () => {
  await renderTurnOfKim({assignedAt: getInstant(-1.9)});
  expect(getCard().queryByText('Not started')).toBeNull();

  await advanceTime(7000);

  expect(getCard().getByText('Not started')).toBeOnTheScreen();
});

test('a one-second tick renders only the timers', async () => {
  await renderTurnOfKim({status: 'in_progress', startedAt: getInstant(-20)});
  await advanceTime(2000);
  // React gives a host element a new props object only when its owner renders.
  const previousProps = new Set(getHostElements().map(({props}) => props));

  await advanceTime(1000);

  const renderedTexts = getHostElements()
    .filter(({type, props}) => type === 'Text' && !previousProps.has(props))
    .map(({props}) => props.children);
  expect(renderedTexts).toEqual([
    'Only one available · free for 14 min',
    'Busy',
    '20 min',
    'of 45 min',
  ]);
});
