import {once} from 'node:events';
import {json} from 'node:stream/consumers';
import {onTestFinished, vi} from 'vitest';
import {WebSocket} from 'ws';

/** Retries `condition` until it returns a truthy value, and returns that value. */
export function waitUntil(condition) {
  return vi.waitUntil(condition, {timeout: 30_000, interval: 10});
}

function createSocket(server, path, options?) {
  const socket = new WebSocket(`${server.url}${path}`, options);
  socket.on('error', () => {});
  onTestFinished(() => socket.terminate());
  return socket;
}

/** Opens `/live` and records its messages. The socket is closed when the test ends. */
export async function openLiveClient(server, {token}, options?) {
  const socket = createSocket(server, `/live?token=${token}`, options);
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  const getBoards = () => messages.flatMap(({payload}) => payload?.board ?? []);
  return {
    socket,
    messages,
    getBoards,
    waitForClose: () => closeCode,
    waitForMessage: type =>
      waitUntil(() => messages.find(message => message.type === type)),
    waitForBoard: predicate => waitUntil(() => getBoards().find(predicate)),
    /** Resolves when every message that the server has already sent has arrived. */
    async flush() {
      socket.ping();
      await once(socket, 'pong');
    },
  };
}

/** Returns the HTTP response to an upgrade request that the server refuses. */
export async function getUpgradeRefusal(server, path) {
  const [, response] = await once(
    createSocket(server, path),
    'unexpected-response',
  );
  return {status: response.statusCode, body: await json(response)};
}
