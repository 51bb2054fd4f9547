import NetInfo from '@react-native-community/netinfo';
import {createNetworkStatus} from '../../src/native/networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function getReportedValues(states) {
  const values = [];
  createNetworkStatus().onChange(isOnline => values.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(emitState);
  return values;
}

test('reports a network with no internet access as online', () => {
  expect(
    getReportedValues([{isConnected: true, isInternetReachable: false}]),
  ).toEqual([true]);
});

test('reports an unknown state as online', () => {
  expect(getReportedValues([{isConnected: null}])).toEqual([true]);
});

test('reports a lost link as offline', () => {
  expect(getReportedValues([{isConnected: false}])).toEqual([false]);
});

test('disables the internet probe', () => {
  createNetworkStatus();

  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
