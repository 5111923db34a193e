import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

export interface DatabaseProxy {
  url: string;
  /** Closes every open connection and rejects new ones. */
  startOutage: () => void;
  endOutage: () => void;
  close: () => void;
}

function connectToDatabase(databaseUrl: string): Socket {
  const { host, port } = new Client(databaseUrl);
  const isSocketDirectory = host.startsWith('/');
  return isSocketDirectory ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** A loopback TCP proxy that simulates an outage without stopping the database server. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const openSockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    openSockets.add(socket);
    pipeline(socket, connectToDatabase(databaseUrl), socket, () => openSockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((server.address() as AddressInfo).port));

  return {
    url: url.href,
    startOutage: () => {
      isAvailable = false;
      openSockets.forEach((socket) => socket.destroy());
    },
    endOutage: () => {
      isAvailable = true;
    },
    close: () => server.close(),
  };
}
