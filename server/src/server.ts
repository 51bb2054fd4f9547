import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Context} from './context.js';
import {startDeadlineJob} from './jobs/deadlines.js';
import {startLiveFeed} from './realtime/liveFeed.js';

/** The app abandons a request after this time, so a longer drain serves nobody. */
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 20;

interface ServerOptions {
  context: Context;
  databaseUrl: string;
  /** Undefined means every network interface. */
  host?: string;
  /** With 0, the operating system assigns the port. */
  port: number;
  requestListener: RequestListener;
  /** If false, the caller runs `runDeadlinePass`. */
  isDeadlineJobEnabled?: boolean;
}

interface RunningServer {
  port: number;
  /** Finishes the requests in progress and closes every socket. It leaves the context open. */
  stop(): Promise<void>;
}

async function drainHttpServer(httpServer: Server): Promise<void> {
  // `close` ignores a keep-alive connection that becomes idle after the call.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const drainTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/** Starts the HTTP server, the live feed and the deadline job. */
export async function startServer({
  context,
  databaseUrl,
  host,
  port,
  requestListener,
  isDeadlineJobEnabled = true,
}: ServerOptions): Promise<RunningServer> {
  const liveFeed = await startLiveFeed(context, databaseUrl);
  const httpServer = createServer(requestListener);
  httpServer.on('upgrade', liveFeed.handleUpgrade);
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    await liveFeed.stop();
    throw error;
  }
  const deadlineJob = isDeadlineJobEnabled ? startDeadlineJob(context) : null;

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      deadlineJob?.stop();
      await Promise.all([drainHttpServer(httpServer), liveFeed.stop()]);
      await context.backgroundTasks.waitUntilIdle();
    },
  };
}
