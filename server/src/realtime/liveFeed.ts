import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import {WebSocketServer} from 'ws';
import type {Context} from '../context.js';
import {startNotificationListener} from '../db/notificationListener.js';
import {ApiError} from '../errors.js';
import {convertToApiError} from '../http/errorHandler.js';
import {authenticate, requireMember} from '../services/sessions.js';
import {CLOSE_CODES} from './liveConnection.js';
import {LiveHub} from './liveHub.js';
import {getLiveToken, refuseUpgrade} from './upgrade.js';

const MAX_SOCKETS_PER_SESSION = 20;

const SOCKET_OPTIONS = {
  noServer: true,
  maxPayload: 1024,
  // The time after which a client that does not answer a close frame is disconnected.
  closeTimeout: 2000,
};

interface LiveFeed {
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  stop(): Promise<void>;
}

export async function startLiveFeed(
  context: Context,
  databaseUrl: string,
): Promise<LiveFeed> {
  const {logger, shopCommits, backgroundTasks} = context;
  const hub = new LiveHub(context);
  const listener = await startNotificationListener({
    databaseUrl,
    logger,
    onNotification: notification => hub.handleNotification(notification),
    onRestore: () => hub.resynchronize(),
  });
  const handleCommit = hub.handleCommit.bind(hub);
  shopCommits.on('commit', handleCommit);

  const webSocketServer = new WebSocketServer(SOCKET_OPTIONS);
  const logSocketError = (error: Error) =>
    logger.debug({err: error}, 'Socket failed');

  async function acceptUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    const token = getLiveToken(request);
    const caller = requireMember(await authenticate(context, token));
    if (hub.countConnections(caller.sessionId) >= MAX_SOCKETS_PER_SESSION) {
      throw new ApiError(
        'RATE_LIMITED',
        `The session already has ${MAX_SOCKETS_PER_SESSION} open sockets.`,
      );
    }
    webSocketServer.handleUpgrade(request, socket, head, webSocket => {
      webSocket.on('error', logSocketError);
      hub.addSocket(webSocket, token, caller);
    });
  }

  return {
    handleUpgrade(request, socket, head) {
      socket.on('error', logSocketError);
      backgroundTasks.run('Upgrade', () =>
        acceptUpgrade(request, socket, head).catch(error =>
          refuseUpgrade(socket, convertToApiError(error, logger)),
        ),
      );
    },
    async stop() {
      shopCommits.off('commit', handleCommit);
      webSocketServer.close();
      for (const webSocket of webSocketServer.clients) {
        webSocket.close(CLOSE_CODES.serverStopping);
      }
      await listener.stop();
    },
  };
}
