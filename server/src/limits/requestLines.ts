import type {FastifyRequest} from 'fastify';
import type {LineRules} from './line';

export interface RequestLineRules extends LineRules {
  by(request: FastifyRequest): string[];
  /** A turn that uses the database ends as the answer starts. One that holds memory ends once that has gone. */
  until: 'answered' | 'delivered';
}

function account({signIn}: FastifyRequest): string[] {
  return [signIn.userId];
}

/** Routes that name no organisation count as one between them. */
function member({caller, signIn}: FastifyRequest): string[] {
  return [caller?.member.orgId ?? '', signIn.userId];
}

/** One IPv6 subscriber has a whole /64. */
function network({ip}: FastifyRequest): string[] {
  return [/^([\da-f]+:){1,4}/i.exec(ip)?.[0] ?? ip];
}

const FOR_AN_ACCOUNT = {
  most: 500,
  refusal:
    'Your account has 500 requests waiting. Let them finish, then try again.',
};

/** docs/api.md lists these. */
export const REQUEST_LINES = {
  openReplies: {
    by: account,
    atOnce: [Infinity, 16],
    waiting: FOR_AN_ACCOUNT,
    until: 'delivered',
  },
  largeBodies: {
    by: account,
    atOnce: [Infinity, 16],
    waiting: FOR_AN_ACCOUNT,
    until: 'delivered',
  },
  reads: {by: member, atOnce: [10, 8, 4], until: 'answered'},
  trends: {by: member, atOnce: [2, 1, 1], until: 'answered'},
  exports: {
    by: member,
    atOnce: [12, 6, 3],
    waiting: {
      most: 0,
      refusal:
        'Too many exports are under way: a member can have 3, an organisation 6 and the server 12. Try again when one has finished.',
    },
    until: 'delivered',
  },
  reports: {
    by: account,
    atOnce: [Infinity, 64],
    waiting: FOR_AN_ACCOUNT,
    until: 'delivered',
  },
  uploads: {
    by: account,
    atOnce: [Infinity, 1],
    waiting: FOR_AN_ACCOUNT,
    until: 'answered',
  },
  writes: {
    by: account,
    atOnce: [Infinity, 4],
    waiting: FOR_AN_ACCOUNT,
    until: 'delivered',
  },
  // Each mostly waits to hear how its email went.
  invites: {
    by: account,
    atOnce: [Infinity, 200],
    waiting: FOR_AN_ACCOUNT,
    until: 'answered',
  },
  passwords: {
    by: network,
    atOnce: [6, 3],
    waiting: {
      most: 400,
      refusal:
        '400 sign-ins from your network are waiting. Try again shortly, or use a one-time code.',
    },
    until: 'answered',
  },
  anonymous: {
    by: network,
    atOnce: [6, 3],
    waiting: {
      most: 10_000,
      refusal:
        '10,000 requests from your network are waiting. Try again shortly.',
    },
    until: 'answered',
  },
} satisfies Record<string, RequestLineRules>;

export type LineName = keyof typeof REQUEST_LINES;
