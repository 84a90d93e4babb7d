import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { SECOND } from '../../rules/time.js';

// Keep-alives find a server that went away without closing its connections.
const KEEPING_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 10 * SECOND };

const OUTAGE_CODE =
  /^(08...|57P0.|53300|ECONN.*|EPIPE|ETIMEDOUT|E...+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether an error means that PostgreSQL is stopped, starting or out of reach. */
export const isOutage = ({ code, message }) =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);

export function postgresDialect(connectionString, log) {
  // Times are bigint milliseconds, which fit in a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    ...KEEPING_ALIVE,
    connectionString,
    types,
    // This also bounds the wait for a free connection, so it has to outlast a burst.
    connectionTimeoutMillis: 30 * SECOND,
  });
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database lost')));
  // The pool repeats an idle client's error, and would crash the process with no listener.
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}

/**
 * Listens on a channel until `signal` aborts, and connects again whenever it is cut off. Notices
 * sent meanwhile are lost, so `onListening` is called each time that it starts.
 */
export async function keepListening(
  connectionString,
  channel,
  { onNotice, onListening, signal, log },
) {
  while (!signal.aborted) {
    const client = new pg.Client({
      ...KEEPING_ALIVE,
      connectionString,
      connectionTimeoutMillis: 5 * SECOND,
    });
    client.on('notification', ({ payload }) => onNotice(payload)).on('error', () => {});
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      onListening();
      await once(client, 'end', { signal });
    } catch (err) {
      if (!signal.aborted) log.warn({ err }, 'live updates from other processes are cut off');
    }
    await Promise.allSettled([client.end(), sleep(SECOND, null, { signal })]);
  }
}
