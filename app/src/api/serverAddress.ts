const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#]\S*)?$/i;
const PRIVATE_HOST =
  /^(localhost|\[::1\]|((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

export type ServerAddress = {url: string} | {problem: 'invalid' | 'insecure'};

/**
 * Reads a typed address or a pasted link to the app. One server always gets one spelling, because
 * the outbox is filed under it. Plain HTTP is for this device and private networks only.
 */
export function readServerAddress(typed: string): ServerAddress {
  const match = ADDRESS.exec(typed.trim());
  if (!match || Number(match[3]) > 65535) return {problem: 'invalid'};
  const [, typedScheme = 'https', typedHost = '', port, path = ''] = match;
  const scheme = typedScheme.toLowerCase();
  const host = typedHost.toLowerCase();
  if (scheme === 'http' && !PRIVATE_HOST.test(host))
    return {problem: 'insecure'};

  const usualPort = scheme === 'http' ? '80' : '443';
  const authority = port && port !== usualPort ? `${host}:${port}` : host;
  const base = path.replace(/\/app(\/.*)?$/, '').replace(/\/+$/, '');
  return {url: `${scheme}://${authority}${base}`};
}
