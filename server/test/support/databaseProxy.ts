import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {onTestFinished} from 'vitest';

/** Starts a loopback TCP proxy to the test database, with which a test can break the network. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer(client => {
    if (!isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.setNoDelay().pipe(destination);
      source.on('error', () => destination.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const disconnect = () => {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  };
  onTestFinished(() => {
    disconnect();
    proxy.close();
  });

  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: url.href,
    /** Closes every connection and resets new ones until `restore`. */
    disconnect,
    restore: () => (isAvailable = true),
    /** Stops forwarding on the open connections without closing them. */
    dropTraffic: () => sockets.forEach(socket => socket.unpipe()),
  };
}
