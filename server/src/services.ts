import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyServerOptions,
} from 'fastify';
import type {AccessTokens} from './accounts/accessTokens';
import type {SignInChecks} from './accounts/signInChecks';
import type {Clock} from './clock';
import type {Database, Db} from './db/database';
import type {Listener} from './db/listener';
import type {Loops} from './loops';
import type {Directories} from './organisations/directories';
import type {Mailer, PushSender, SmsSender} from './senders';
import type {RecordWriter} from './submissions/write/recordWriter';
import type {TemplateVersions} from './templates/versions';
import type {TrustedTime} from './trustedTime';

/** What an entry point hands in. */
export interface ServerParts {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  /** Null when no text gateway is set up. */
  smsSender: SmsSender | null;
  /** What the gateway shows when it passes on a reply. Without it, texts cannot be answered. */
  textReplyKey?: string;
  pushSender: PushSender;
  log: FastifyBaseLogger;
  /** For an entry point that moves the clock, and then wakes the background work itself. */
  loops?: Loops;
  jwtSecret: string;
  /** Without a trailing slash. */
  publicUrl: string;
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** The built browser client, to serve under `/app/`. */
  clientFolder?: string;
  /** For tools that must see each route as it is added, such as the OpenAPI generator. */
  beforeRoutes?(app: FastifyInstance): unknown;
}

/** What routes and background work are given. `database` and `db` leave the reserved connections alone. */
export interface Services extends ServerParts {
  db: Db;
  wholePool: Database;
  trustedTime: TrustedTime;
  accessTokens: AccessTokens;
  signInChecks: SignInChecks;
  directories: Directories;
  templateVersions: TemplateVersions;
  recordWriter: RecordWriter;
  listener: Listener;
  loops: Loops;
}

/**
 * For what a report needs to arrive and its alerts to go. This work may also use the reserved
 * connections, and its statements are prepared.
 */
export function withWholePool(services: Services): Services {
  const {wholePool} = services;
  return {...services, database: wholePool, db: wholePool.prepared};
}
