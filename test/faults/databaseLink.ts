import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import pg from 'pg';

export interface DatabaseLink {
  /** The address of the same database, by way of this link. */
  to(url: string): string;
  /** The open connections never carry anything again, and neither end is told. New ones work. Gives their number. */
  silence(): number;
  /** Holds all traffic, also on new connections, until `thaw`. */
  freeze(): void;
  thaw(): void;
  close(): void;
}

/** A TCP relay between a server and its PostgreSQL. */
export async function openDatabaseLink(): Promise<DatabaseLink> {
  const sockets = new Set<Socket>();
  const silent = new WeakSet<Socket>();
  let frozen = false;
  let target: pg.Client;

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    from.on('error', () => undefined);
    from.on('data', bytes => silent.has(from) || to.write(bytes));
    from.on('close', () => {
      sockets.delete(from);
      if (!silent.has(from)) to.end();
    });
    from.on('end', () => silent.has(from) || to.end());
    if (frozen) from.pause();
  }

  const relay = createServer({noDelay: true, allowHalfOpen: true}, near => {
    const {host, port} = target;
    const far = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect({host, port, noDelay: true});
    forward(near, far);
    forward(far, near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  return {
    to(url) {
      target = new pg.Client({connectionString: url});
      const {port} = relay.address() as AddressInfo;
      return `${url}${url.includes('?') ? '&' : '?'}host=127.0.0.1&port=${port}`;
    },
    silence() {
      for (const socket of sockets) silent.add(socket);
      return sockets.size / 2;
    },
    freeze() {
      frozen = true;
      for (const socket of sockets) socket.pause();
    },
    thaw() {
      frozen = false;
      for (const socket of sockets) socket.resume();
    },
    close() {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  };
}
