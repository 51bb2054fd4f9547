import {setImmediate} from 'node:timers/promises';
import {z} from 'zod';
import type {Context} from '../context.js';
import type {BoardNotification} from '../db/notifications.js';
import {type Board, boardSchema} from '../schemas/board.js';
import type {LiveMessage} from '../schemas/live.js';
import {getBoard, getBoardVersion} from '../services/board.js';
import {
  CLOSE_CODES,
  type LiveConnection,
  serializeMessage,
} from './liveConnection.js';

const compiledBoardSchema = z.compile(boardSchema);

type BoardCause = Pick<BoardNotification, 'type' | 'turnId'>;

/** The sockets that one shop has on this process. It sends them boards in version order. */
export class ShopChannel {
  readonly connections = new Set<LiveConnection>();
  /** The version of the last board sent. */
  private sentVersion = -1;
  /** The version that the shop had when the channel opened. */
  private initialVersion = 0;
  private queue = Promise.resolve();

  constructor(
    private readonly context: Context,
    private readonly shop: {shopId: string; timeZone: string},
  ) {}

  loadInitialVersion(): void {
    this.enqueue(async () => {
      const {db} = this.context;
      this.initialVersion = await getBoardVersion(db, this.shop.shopId);
    });
  }

  buildHeartbeat(): LiveMessage {
    return {
      type: 'heartbeat',
      version: Math.max(this.initialVersion, this.sentVersion),
      serverTime: this.context.clock.now(),
    };
  }

  /** Serializes `board` once for all sockets. Does nothing unless it is newer than the last one. */
  broadcastBoard(board: Board, {type, turnId}: BoardCause): void {
    if (board.version <= this.sentVersion) {
      return;
    }
    this.sentVersion = board.version;
    const message = serializeMessage({
      type,
      shopId: board.shopId,
      payload: {board: compiledBoardSchema.parse(board), turnId},
      at: board.serverTime,
    });
    for (const connection of this.connections) {
      connection.send(message);
    }
  }

  /** Loads and broadcasts the board, unless `version` has been sent by then. */
  refreshBoard(cause: BoardCause, version = Infinity): void {
    this.enqueue(async () => {
      // A notification can arrive just before the local commit that makes the load unnecessary.
      await setImmediate();
      if (version > this.sentVersion) {
        this.broadcastBoard(await getBoard(this.context, this.shop), cause);
      }
    });
  }

  /** Runs one query at a time. A failure closes the sockets, which would otherwise stay stale. */
  private enqueue(task: () => Promise<void>): void {
    this.queue = this.queue.then(task).catch(error => {
      const {shopId} = this.shop;
      this.context.logger.error({err: error, shopId}, 'Board load failed');
      for (const connection of this.connections) {
        connection.close(CLOSE_CODES.tryAgainLater);
      }
    });
    this.context.backgroundTasks.run('Board load', () => this.queue);
  }
}
