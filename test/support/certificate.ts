import {generate} from 'selfsigned';

/** In PEM. */
export interface Certificate {
  cert: string;
  key: string;
}

/** Self-signed, and only for 127.0.0.1. */
export async function makeCertificate(): Promise<Certificate> {
  const ip = '127.0.0.1';
  const made = await generate([{name: 'commonName', value: ip}], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip}]}],
  });
  return {cert: made.cert, key: made.private};
}
