import type {WebSocket} from 'ws';
import type {LiveMessage} from '../schemas/live.js';
import type {MemberCaller} from '../services/sessions.js';

const HEARTBEAT_INTERVAL_MS = 10_000;
const MAX_UNANSWERED_PINGS = 3;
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
  private unansweredPingCount = 0;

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
    socket.on('pong', () => (this.unansweredPingCount = 0));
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
    if (this.unansweredPingCount >= MAX_UNANSWERED_PINGS) {
      this.socket.terminate();
      return;
    }
    this.unansweredPingCount += 1;
    this.socket.ping();
    // JavaScript in the app cannot observe a ping frame, so it also gets a message.
    this.send(serializeMessage(heartbeat));
  }
}
