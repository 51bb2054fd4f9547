import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {advanceTime} from './renderApp';

afterEach(() => {
  AppState.currentState = 'active';
});

/** Sets the state of React Native's AppState mock and calls the listeners that have not been removed. */
export async function setAppState(state) {
  const {calls, results} = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  AppState.currentState = state;
  act(() => listeners.forEach(listener => listener(state)));
  await advanceTime(100);
}
