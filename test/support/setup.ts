import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

// The phone's clock differs from the server's, which the builders set to 2027-01-09.
beforeEach(() => jest.useFakeTimers({now: new Date('2030-06-01T12:00:00Z')}));
