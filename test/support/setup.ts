import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

// The phone's clock differs from the server's, which the builders set to 2027-01-09.
beforeEach(() => jest.useFakeTimers({now: new Date('2030-06-01T12:00:00Z')}));

// react-native-modal calls the deprecated InteractionManager, which warns once in each test file.
const {warn} = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...details);
  }
};
