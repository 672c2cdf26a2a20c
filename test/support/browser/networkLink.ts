import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

const NO_AUTHENTICATION = Buffer.from([5, 0]);
const CONNECTED = Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]);
const THIS_MACHINE = ['127.0.0.1', 'localhost'];

export interface NetworkLink {
  proxyUrl: string;
  /** Drops every open connection and refuses new ones. */
  cut(): void;
  restore(): void;
  close(): void;
}

/**
 * A SOCKS5 proxy that is one browser context's only way out, and leads only to this machine.
 * Playwright's own offline switch leaves open WebSockets working.
 */
export async function openNetworkLink(): Promise<NetworkLink> {
  const sockets = new Set<Socket>();
  let up = true;

  function track(socket: Socket): Socket {
    sockets.add(socket);
    return socket
      .on('close', () => sockets.delete(socket))
      .on('error', () => undefined);
  }

  async function relay(browser: Socket): Promise<void> {
    await once(browser, 'data');
    browser.write(NO_AUTHENTICATION);
    // Chromium always names the host as text: five header bytes, the name, then the port.
    const [request] = (await once(browser, 'data')) as [Buffer];
    if (!up || !THIS_MACHINE.includes(request.subarray(5, -2).toString()))
      throw new Error('No route');

    const port = request.readUInt16BE(request.length - 2);
    const server = track(connect({port, host: '127.0.0.1', noDelay: true}));
    server.on('error', () => browser.destroy());
    browser.on('close', () => server.destroy());
    await once(server, 'connect');
    browser.write(CONNECTED);
    browser.pipe(server).pipe(browser);
  }

  const proxy = createServer({noDelay: true}, browser => {
    relay(track(browser)).catch(() => browser.destroy());
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function cut(): void {
    up = false;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    proxyUrl: `socks5://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    cut,
    restore: () => void (up = true),
    close() {
      cut();
      proxy.close();
    },
  };
}
