import type {OpenSocket} from '../types/dependencies';
import type {LiveMessage} from './generatedApi';

/** The server sends a heartbeat every 10 s. The OS can report a dead socket an hour late. */
const SILENCE_TIMEOUT_MS = 25_000;
const CONNECT_TIMEOUT_MS = 10_000;
const BASE_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

interface LiveClientOptions {
  openSocket: OpenSocket;
  token: string;
  onOpen(): void;
  onMessage(message: LiveMessage): void;
  onDrop(): void;
}

/** Keeps one WebSocket to `/live` open, with a silence timeout and jittered backoff. */
export class LiveClient {
  private closeSocket: (() => void) | null = null;
  /** Incremented on each close, so the callbacks of a replaced socket are ignored. */
  private generation = 0;
  /** Runs the connect timeout, the silence timeout or the retry delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveClientOptions) {}

  /** Replaces the current socket or pending retry with a new socket. */
  connect(): void {
    this.close();
    const {openSocket, token, onOpen, onMessage} = this.options;
    const generation = this.generation;
    const isCurrent = () => generation === this.generation;

    this.setTimer(() => this.drop(), CONNECT_TIMEOUT_MS);
    this.closeSocket = openSocket(`/live?token=${encodeURIComponent(token)}`, {
      onOpen: () => {
        if (isCurrent()) {
          this.setTimer(() => this.drop(), SILENCE_TIMEOUT_MS);
          onOpen();
        }
      },
      onMessage: data => {
        if (isCurrent()) {
          this.failureCount = 0;
          this.setTimer(() => this.drop(), SILENCE_TIMEOUT_MS);
          onMessage(JSON.parse(data));
        }
      },
      onClose: () => {
        if (isCurrent()) {
          this.drop();
        }
      },
    });
  }

  /** Treats the socket as lost and schedules a retry. */
  drop(): void {
    this.close();
    const maxDelayMs = Math.min(
      MAX_RETRY_DELAY_MS,
      BASE_RETRY_DELAY_MS * 2 ** this.failureCount,
    );
    this.failureCount += 1;
    this.setTimer(() => this.connect(), maxDelayMs * (0.5 + Math.random() / 2));
    this.options.onDrop();
  }

  close(): void {
    this.generation += 1;
    clearTimeout(this.timer);
    this.closeSocket?.();
    this.closeSocket = null;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
