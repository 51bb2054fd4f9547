import type {WebSocket} from 'ws';
import type {Context} from '../context.js';
import type {BoardNotification, Notification} from '../db/notifications.js';
import {buildBoard} from '../domain/board.js';
import type {ShopState} from '../domain/shopState.js';
import {convertToApiError} from '../http/errorHandler.js';
import {
  authenticate,
  type MemberCaller,
  requireMember,
} from '../services/sessions.js';
import {ConnectionIndex} from './connectionIndex.js';
import {
  CLOSE_CODES,
  LiveConnection,
  serializeMessage,
} from './liveConnection.js';
import {ShopChannel} from './shopChannel.js';

const ACCOUNT_CHANGED_MESSAGE = serializeMessage({type: 'account.changed'});

/** Routes commits and notifications to the sockets of this process. */
export class LiveHub {
  private readonly channels = new Map<string, ShopChannel>();
  private readonly bySession = new ConnectionIndex('sessionId');
  private readonly byUser = new ConnectionIndex('userId');

  constructor(private readonly context: Context) {}

  countConnections(sessionId: string): number {
    return this.bySession.get(sessionId).length;
  }

  addSocket(socket: WebSocket, token: string, caller: MemberCaller): void {
    const channel = this.channels.get(caller.shopId) ?? this.addChannel(caller);
    const connection = new LiveConnection(socket, token, caller, () =>
      channel.buildHeartbeat(),
    );
    channel.connections.add(connection);
    this.bySession.add(connection);
    this.byUser.add(connection);
    socket.on('close', () => {
      this.bySession.remove(connection);
      this.byUser.remove(connection);
      channel.connections.delete(connection);
      if (channel.connections.size === 0) {
        this.channels.delete(caller.shopId);
      }
    });
    // A revocation that was notified during the upgrade found no connection to close.
    this.context.backgroundTasks.run('Socket authentication', () =>
      this.reauthenticate(connection),
    );
  }

  handleCommit(notification: BoardNotification, state: ShopState): void {
    this.channels
      .get(notification.shopId)
      ?.broadcastBoard(
        buildBoard(state, this.context.clock.now()),
        notification,
      );
  }

  handleNotification(notification: Notification): void {
    switch (notification.kind) {
      case 'board':
        this.channels
          .get(notification.shopId)
          ?.refreshBoard(notification, notification.version);
        break;
      case 'push':
        for (const connection of this.bySession.get(notification.sessionId)) {
          const {payload} = notification;
          connection.send(serializeMessage({type: 'push', payload}));
        }
        break;
      case 'user':
        this.handleAccountChange(this.byUser.get(notification.userId));
        break;
      case 'shop':
        this.handleAccountChange(
          this.channels.get(notification.shopId)?.connections ?? [],
        );
        break;
    }
  }

  /** Compensates for lost notifications, one shop at a time so that requests keep their share of the pool. */
  resynchronize(): void {
    this.context.backgroundTasks.run('Resynchronization', async () => {
      for (const channel of [...this.channels.values()]) {
        await this.refreshAccounts(channel.connections);
        channel.refreshBoard({type: 'rotation.changed'});
      }
    });
  }

  private addChannel({shopId, timeZone}: MemberCaller): ShopChannel {
    const channel = new ShopChannel(this.context, {shopId, timeZone});
    this.channels.set(shopId, channel);
    channel.loadInitialVersion();
    return channel;
  }

  private handleAccountChange(connections: Iterable<LiveConnection>): void {
    this.context.backgroundTasks.run('Account refresh', () =>
      this.refreshAccounts(connections),
    );
  }

  private async refreshAccounts(connections: Iterable<LiveConnection>) {
    await Promise.all(
      Array.from(connections, async connection => {
        await this.reauthenticate(connection);
        connection.send(ACCOUNT_CHANGED_MESSAGE);
      }),
    );
  }

  /** Closes `connection` unless its token verifiably still grants access to the same shop. */
  private async reauthenticate(connection: LiveConnection): Promise<void> {
    try {
      const caller = await authenticate(this.context, connection.token);
      if (requireMember(caller).shopId !== connection.caller.shopId) {
        connection.close(CLOSE_CODES.unauthorized, 'FORBIDDEN');
      }
    } catch (error) {
      const {status, code} = convertToApiError(error, this.context.logger);
      connection.close(
        status < 500 ? CLOSE_CODES.unauthorized : CLOSE_CODES.tryAgainLater,
        code,
      );
    }
  }
}
