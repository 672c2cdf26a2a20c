import {connect, type Socket} from 'node:net';

interface RawRequest {
  /** Such as `GET /me`. */
  line: string;
  accessToken?: string;
  headers?: Record<string, string | number>;
}

export function headOf({line, accessToken, headers}: RawRequest): string {
  const all = {
    host: 'crewline',
    ...(accessToken && {authorization: `Bearer ${accessToken}`}),
    ...headers,
  };
  const fields = Object.entries(all).map(field => field.join(': '));
  return [`${line} HTTP/1.1`, ...fields, '', ''].join('\r\n');
}

/** Sends a request's head on a connection of its own. The body, and whether to read the answer, are the caller's. */
export function startRequest(
  {url}: {url: string},
  request: RawRequest,
): Socket {
  const {hostname, port} = new URL(url);
  const socket = connect(Number(port), hostname);
  // A server that refuses it may reset the connection.
  socket.on('error', () => undefined).write(headOf(request));
  return socket;
}

/** Reads no further than the status. */
export function statusOn(socket: Socket): Promise<number> {
  return new Promise(resolve =>
    socket.once('data', (start: Buffer) => {
      socket.pause();
      resolve(Number(start.toString('latin1', 9, 12)));
    }),
  );
}
