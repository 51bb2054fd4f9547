import type {WebSocket} from 'ws';
import type {LiveMessage} from '../schemas/live.js';
import type {MemberCaller} from '../services/sessions.js';

const HEARTBEAT_INTERVAL_MS = 10_000;
/** Counted in heartbeats since the last pong. */
const PING_AFTER_COUNT = 3;
const TERMINATE_AFTER_COUNT = 6;
const MAX_BUFFERED_BYTES = 1024 * 1024;

export const CLOSE_CODES = {
  serverStopping: 1001,
  /** The server could not keep the client current; it reconnects and refetches. */
  tryAgainLater: 1013,
  unauthorized: 4401,
} as const;

export function serializeMessage(message: LiveMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** One authenticated WebSocket. It terminates itself if its client is dead or stalled. */
export class LiveConnection {
  private heartbeatsSincePong = 0;

  constructor(
    private readonly socket: WebSocket,
    readonly token: string,
    readonly caller: MemberCaller,
    buildHeartbeat: () => LiveMessage,
  ) {
    // A timer per socket spreads the writes over the interval; one loop would block the process.
    const timer = setInterval(
      () => this.sendHeartbeat(buildHeartbeat()),
      HEARTBEAT_INTERVAL_MS,
    );
    socket.on('close', () => clearInterval(timer));
    socket.on('pong', () => (this.heartbeatsSincePong = 0));
  }

  send(serializedMessage: Buffer): void {
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
      return;
    }
    this.socket.send(serializedMessage, {binary: false});
  }

  close(code: number, reason?: string): void {
    this.socket.close(code, reason);
  }

  private sendHeartbeat(heartbeat: LiveMessage): void {
    this.heartbeatsSincePong += 1;
    if (this.heartbeatsSincePong >= TERMINATE_AFTER_COUNT) {
      this.socket.terminate();
      return;
    }
    if (this.heartbeatsSincePong >= PING_AFTER_COUNT) {
      this.socket.ping();
    }
    // The heartbeat is a message because JavaScript in the app cannot observe a ping frame.
    this.send(serializeMessage(heartbeat));
  }
}
