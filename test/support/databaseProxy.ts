import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback TCP proxy to PostgreSQL, so that a test can simulate a restart of a shared server. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const events = new EventEmitter();
  let isAvailable = true;

  const listener = createServer({ noDelay: true }, socket => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
    socket.on('data', () => events.emit('forwarded'));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  url.searchParams.delete('host');
  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: url.href,
    /** Emits `forwarded` after each packet that is passed on to PostgreSQL. */
    events,
    dropConnections,
    setAvailable(available) {
      isAvailable = available;
      if (!available) {
        dropConnections();
      }
    },
    async stop() {
      dropConnections();
      await once(listener.close(), 'close');
    },
  };
}
