/** In milliseconds. With these, a request learns within 10 seconds that the database is no use. */
export const DEADLINES = {
  /** To be given a connection, free or new. */
  connect: 3000,
  /** PostgreSQL cancels a statement, which includes its waits for locks. */
  statement: 5000,
  /** How much longer its answer is waited for. After that the connection counts as silent. */
  answer: 1000,
  /**
   * The pool closes a connection that nobody has used, so no silent one stays in it for longer.
   * PostgreSQL ends a transaction that has heard nothing more, which frees its locks.
   */
  idle: 10_000,
  /** A connection forgets the plans that it has kept. */
  plans: 10_000,
};
export type Deadlines = typeof DEADLINES;

/**
 * Has PostgreSQL keep its side of the deadlines, since nothing can be cancelled over a silent link.
 * These are statements because a pooler would refuse them as start-up options.
 */
export function sessionSettings({statement, idle}: Deadlines): string {
  const abandoned = 3 * idle;
  return `
    set statement_timeout = ${statement};
    set idle_in_transaction_session_timeout = ${idle};
    set idle_session_timeout = ${abandoned};
    -- Compiling a query takes longer than any of ours runs.
    set jit = off;
    -- For a link that dies part-way through a statement or its answer.
    set tcp_user_timeout = ${idle};
    set tcp_keepalives_idle = 5;
    set tcp_keepalives_interval = 1`;
}

export class WaitedTooLong extends Error {}
