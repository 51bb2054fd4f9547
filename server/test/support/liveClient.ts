import {once} from 'node:events';
import {json} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';
import {WebSocket} from 'ws';
import {waitUntil} from './concurrency.js';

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
