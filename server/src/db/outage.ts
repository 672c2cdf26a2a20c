import pg from 'pg';

const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
/** Connection faults, a refused login, a missing or closed database, no resources left, and shutdown. */
const SQL_STATES = /^(08|28|3D000|55000|53|57P)/;
/** The driver gives these no code. */
const DRIVER_MESSAGES =
  /^SASL|^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** True when the database could not be reached or used, whatever was asked of it. */
export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) return SQL_STATES.test(code);
  return (
    error.syscall === 'connect' ||
    NETWORK_CODES.test(code) ||
    DRIVER_MESSAGES.test(error.message)
  );
}
