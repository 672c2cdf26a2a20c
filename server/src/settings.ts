import {isIP} from 'node:net';
import * as z from 'zod';
import type {ServerParts} from './services';

const PROXY_GROUPS = ['loopback', 'linklocal', 'uniquelocal'];

/** Its message names each setting to mend, and never repeats a value, which may be a secret. */
export class SettingsError extends Error {}

/** A text setting, described by the words that follow "It must be". */
function setting(rule: string, holds: (value: string) => boolean): z.ZodString {
  return z.string(rule).refine(holds, {error: rule, abort: true});
}

const isUrl = (pattern: RegExp) => (value: string) =>
  pattern.test(value) && URL.canParse(value);

function isProxy(entry: string): boolean {
  return (
    PROXY_GROUPS.includes(entry) ||
    isIP(entry) > 0 ||
    z.cidrv4().or(z.cidrv6()).safeParse(entry).success
  );
}

const asSwitch = (value: string): boolean | undefined =>
  z.stringbool().safeParse(value).data;

/** `true` trusts only the nearest hop: what lies before it in X-Forwarded-For is the caller's own word. */
function trustedProxies(value: string): ServerParts['trustProxy'] {
  const on = asSwitch(value);
  if (on === undefined) return value;
  return on && ((_address, hop) => hop === 0);
}

const origin = (rule: string) =>
  setting(rule, isUrl(/^https?:\/\/[^/?#@]+\/?$/i)).transform(
    value => new URL(value).origin,
  );

const secret = setting(
  '32 characters or more, such as the output of "openssl rand -hex 32"',
  value => value.length >= 32,
);

const settingsSchema = z.object({
  DATABASE_URL: setting(
    'a PostgreSQL address, such as postgres://crewline:password@localhost/crewline',
    value => /^postgres(ql)?:\/\//.test(value),
  ),
  HOST: setting(
    'the address to listen on, such as 127.0.0.1 or 0.0.0.0',
    value => isIP(value) > 0 || /^[\w.-]+$/.test(value),
  ).default('127.0.0.1'),
  PORT: setting(
    'a port number from 1 to 65535',
    value => /^[1-9]\d*$/.test(value) && Number(value) <= 65_535,
  )
    .transform(Number)
    .default(3000),
  PUBLIC_URL: origin(
    'the address that people open, with no path, such as https://safety.example.org',
  ),
  JWT_SECRET: secret,
  SMTP_URL: setting(
    'a mail server, such as smtps://user:password@mail.example.org:465',
    isUrl(/^smtps?:\/\/[^/]/),
  ),
  MAIL_FROM: setting(
    'an email address, such as "Crewline <safety@example.org>"',
    value =>
      /^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/.test(value),
  ),
  KANNEL_URL: setting(
    "Kannel's sendsms address, such as http://localhost:13013/cgi-bin/sendsms?username=crewline&password=secret",
    isUrl(/^https?:\/\//),
  ).optional(),
  KANNEL_CALLBACK_URL: origin(
    'the address at which Kannel reaches this server, with no path, such as http://127.0.0.1:3000',
  ).optional(),
  KANNEL_REPLY_KEY: secret.optional(),
  TRUST_PROXY: setting(
    'true, false, or the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8',
    value =>
      asSwitch(value) !== undefined || value.split(/\s*,\s*/).every(isProxy),
  )
    .transform(trustedProxies)
    .default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Every setting, or only the named ones. A blank setting counts as missing. */
export function readSettings<Name extends keyof Settings>(
  environment: NodeJS.ProcessEnv,
  names = settingsSchema.keyof().options as Name[],
): Pick<Settings, Name> {
  const faults: string[] = [];
  const entries = names.map(name => {
    const given = environment[name]?.trim() || undefined;
    const {data, error} = settingsSchema.shape[name].safeParse(given);
    if (error) {
      faults.push(
        `${name} is ${given ? 'not valid' : 'not set'}. It must be ${error.issues[0]?.message}.`,
      );
    }
    return [name, data];
  });
  if (faults.length > 0) throw new SettingsError(faults.join('\n'));
  return Object.fromEntries(entries) as Pick<Settings, Name>;
}
