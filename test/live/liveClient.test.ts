import {LiveClient} from '../../src/api/liveClient';
import {InMemoryServer} from '../support/inMemoryServer';

const HEARTBEAT = {type: 'heartbeat', version: 1};

function connectClient() {
  const server = new InMemoryServer();
  const handlers = {onOpen: jest.fn(), onMessage: jest.fn(), onDrop: jest.fn()};
  const client = new LiveClient({
    openSocket: server.openSocket,
    token: 'token',
    ...handlers,
  });
  client.connect();
  return {server, client, ...handlers};
}

/** Closes the current socket and returns the delay until the next one opens. */
function measureRetryDelayMs(server) {
  const closedAt = Date.now();
  server.currentSocket.onClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

test('25 s of silence drops the socket', () => {
  const {server, onDrop} = connectClient();
  server.currentSocket.onOpen();

  jest.advanceTimersByTime(24_999);
  expect(onDrop).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(onDrop).toHaveBeenCalledTimes(1);
});

test('a heartbeat restarts the silence timeout', () => {
  const {server, onDrop} = connectClient();
  server.currentSocket.onOpen();

  jest.advanceTimersByTime(20_000);
  server.sendMessage(HEARTBEAT);
  jest.advanceTimersByTime(20_000);

  expect(onDrop).not.toHaveBeenCalled();
});

test('a socket that does not open within 10 s is closed', () => {
  const {server} = connectClient();

  jest.advanceTimersByTime(10_000);

  expect(server.sockets[0].isClosed).toBe(true);
});

test('the retry delay grows to between 5 s and 10 s', () => {
  const {server} = connectClient();

  const delaysMs = Array.from({length: 12}, () => measureRetryDelayMs(server));

  expect(delaysMs[0]).toBeLessThanOrEqual(500);
  expect(delaysMs.at(-1)).toBeGreaterThanOrEqual(5000);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(10_000);
});

test('a message resets the retry delay', () => {
  const {server} = connectClient();
  Array.from({length: 6}, () => measureRetryDelayMs(server));

  server.sendMessage(HEARTBEAT);

  expect(measureRetryDelayMs(server)).toBeLessThanOrEqual(500);
});

test('the callbacks of a replaced socket are ignored', () => {
  const {server, client, onMessage, onDrop} = connectClient();
  const [replacedSocket] = server.sockets;
  client.connect();

  replacedSocket.onMessage(JSON.stringify(HEARTBEAT));
  replacedSocket.onClose();

  expect(onMessage).not.toHaveBeenCalled();
  expect(onDrop).not.toHaveBeenCalled();
});

test('close cancels a pending retry', () => {
  const {server, client} = connectClient();
  server.currentSocket.onClose();

  client.close();
  jest.advanceTimersByTime(60_000);

  expect(server.sockets).toHaveLength(1);
});
