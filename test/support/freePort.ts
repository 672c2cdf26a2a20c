import {randomInt} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createServer} from 'node:net';

const HOST = '127.0.0.1';

/**
 * A TCP port that stays free while its server starts or restarts. It is below those that the system
 * hands out, and this process holds the UDP port of the same number, so that no other test takes it.
 */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_768);
  const claim = createSocket('udp4').unref();
  try {
    await once(claim.bind(port, HOST), 'listening');
    const probe = createServer().listen(port, HOST);
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch (error) {
    claim.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return freePort();
  }
}
