import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import App from '../../App';
import {createDeviceStandIns} from '../../dev/standIns';
import {SimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {buildAccount, buildBoard} from './builders';
import {InMemoryServer} from './inMemoryServer';

/** What survives a restart of the app. */
export function createStorage({token = 'token', hasLaunched = true} = {}) {
  const items = new Map();
  if (hasLaunched) {
    const session = {hasLaunched: 'true', _persist: '{"version":1}'};
    items.set('persist:session', JSON.stringify(session));
  }
  return {token, items};
}

/** Advances the fake timers and settles the promises and renders that follow. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function createServer({
  account = buildAccount(),
  board = buildBoard(),
} = {}) {
  const server = new InMemoryServer();
  server.respond('GET /me', account);
  server.respond('GET /board', board);
  server.respond('POST /devices', '', 204);
  return server;
}

function createDependencies({server, storage, phone, networkListeners, views}) {
  return {
    ...createDeviceStandIns(phone),
    httpClient: server.httpClient,
    openSocket: server.openSocket,
    tokenStorage: {
      readToken: async () => storage.token,
      writeToken: async token => Object.assign(storage, {token}),
      clearToken: async () => Object.assign(storage, {token: null}),
    },
    keyValueStorage: {
      getItem: async key => storage.items.get(key),
      setItem: async (key, value) => storage.items.set(key, value),
      removeItem: async key => storage.items.delete(key),
    },
    networkStatus: {
      onChange(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    views: {
      Gradient: () => null,
      ZoneMap: null,
      DatePicker: props => <View testID="date-picker" {...props} />,
      TimePicker: props => <View testID="time-picker" {...props} />,
      pickerPresentation: 'dialog',
      ...views,
    },
  };
}

/** Starts the real app against `server` and opens its socket, unless `isLive` is false. */
export async function renderApp({
  account,
  board,
  server = createServer({account, board}),
  storage = createStorage(),
  phoneState,
  views,
  wrapper,
  isLive = true,
} = {}) {
  const phone = new SimulatedPhone(phoneState);
  const networkListeners = new Set();
  const dependencies = createDependencies({
    server,
    storage,
    phone,
    networkListeners,
    views,
  });
  render(<App dependencies={dependencies} />, {wrapper});
  await advanceTime(100);
  if (isLive && server.currentSocket) {
    act(() => server.currentSocket.onOpen());
    await advanceTime(100);
  }

  async function runAndSettle(callback) {
    act(callback);
    await advanceTime(100);
  }

  return {
    server,
    storage,
    phone,
    sendBoard: nextBoard => runAndSettle(() => server.sendBoard(nextBoard)),
    sendMessage: message => runAndSettle(() => server.sendMessage(message)),
    updatePhone: changes => runAndSettle(() => phone.update(changes)),
    setOnline: isOnline =>
      runAndSettle(() =>
        networkListeners.forEach(listener => listener(isOnline)),
      ),
  };
}

/** Presses the last matching control, which is the topmost one, and lets transitions end. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await advanceTime(100);
  await advanceTime(400);
  await advanceTime(400);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
