import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {Client} from 'pg';

import {listenOnLoopback} from 'dev/relay/loopbackServer';
import {waitUntil} from 'dev/relay/waitUntil';

/** Forwards connections to the test's own `database`. `url` replaces its address. */
export async function startDatabaseProxy(database) {
  const {host, port} = database.client;
  const sockets = new Set();
  let isAvailable = true;
  const server = createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(port, host), socket, () => sockets.delete(socket));
  }).unref();
  const url = new URL(database.url);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;

  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  function endOutage() {
    isAvailable = true;
  }
  return {url: url.href, startOutage, endOutage};
}

/** Blocks the fan-out chunk that contains `token`, with an uncommitted insert of that device's records. */
export async function blockFanOutAt(database, token) {
  const client = new Client(database.url);
  await client.connect();
  await client.query('begin');
  await client.query(`insert into notification_records select id, now(), '[]' from subscriptions where token = $1`, [
    token,
  ]);

  async function isBlocking() {
    const query = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    return (await database.client.query(query, [client.processID])).rowCount > 0;
  }
  return {waitUntilBlocked: () => waitUntil(isBlocking), unblock: () => client.end()};
}
