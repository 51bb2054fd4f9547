import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {buildBusyBoard, buildTurn, NOW} from '../support/builders';
import {advanceTime, press, renderApp} from '../support/renderApp';

async function openLanguageSheet() {
  const app = await renderApp();
  await press('Settings', 'tab');
  await press(/^Language/);
  return app;
}

async function finishTransitions() {
  await advanceTime(400);
  await advanceTime(400);
}

test('on iOS, the next sheet waits for the native dismissal of the previous one', async () => {
  const {sendBoard} = await openLanguageSheet();
  const languageModal = screen
    .UNSAFE_getAllByType(Modal)
    .find(({props}) => props.visible);
  fireEvent(languageModal, 'show');

  await sendBoard(buildBusyBoard());
  await finishTransitions();
  expect(screen.queryByRole('heading', {name: 'My Turn'})).toBeNull();

  act(() => languageModal.props.onDismiss());
  expect(screen.getByRole('heading', {name: 'My Turn'})).toBeOnTheScreen();
});

test('a displaced sheet does not return while its screen is not focused', async () => {
  const {server, sendBoard} = await openLanguageSheet();
  server.respond(
    `POST /turns/${buildTurn().id}/start`,
    buildTurn({status: 'in_progress', startedAt: NOW}),
  );
  await sendBoard(buildBusyBoard());
  await finishTransitions();

  await press(/^Start/);

  expect(screen.getByRole('tab', {name: 'Board'})).toBeSelected();
  expect(
    screen.UNSAFE_getAllByType(Modal).filter(({props}) => props.visible),
  ).toHaveLength(0);
});
