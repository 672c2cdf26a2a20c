import pg from 'pg';
import {WaitedTooLong} from './deadlines';

const NETWORK_CODES =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
const SQL_STATES = [
  '08', // a connection fault
  '25006', // read-only
  '25P03', // a transaction left idle past its deadline
  '28', // a refused login
  '3D000', // no such database
  '53', // out of disk, memory or connections
  '55000', // closed to connections
  '55P03', // a lock not had in time
  '57', // a statement past its deadline, or shutdown
  '58', // a failing disk
];
/** The driver gives these no code. */
const DRIVER_MESSAGES =
  /^SASL|^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

/** True when the database could not be reached or used, whatever was asked of it. */
export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError)
    return (
      SQL_STATES.some(state => code.startsWith(state)) ||
      // A newer server has added a column since this connection prepared the statement.
      error.routine === 'RevalidateCachedQuery'
    );
  return (
    error instanceof WaitedTooLong ||
    error.syscall === 'connect' ||
    NETWORK_CODES.test(code) ||
    DRIVER_MESSAGES.test(error.message)
  );
}
