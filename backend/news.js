import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { keepListening } from './database/postgres.js';

const CHANNEL = 'family_news';

/** Also sent again after a gap, since a phone reloads whenever it hears this. */
export const READY = { type: 'ready' };

/** Carries frames to open sockets, in this process and in any other on the same PostgreSQL. */
export function createNews({ databaseUrl }, log) {
  // Each event is named by a family's id.
  const listeners = new EventEmitter().setMaxListeners(0);
  const thisProcess = randomUUID();
  const stopping = new AbortController();

  return {
    listeners,

    /** In a transaction. Nobody hears it unless that commits. */
    async tell(ctx, familyId, frame) {
      ctx.afterCommit(() => listeners.emit(familyId, frame));
      if (!databaseUrl) return;
      const notice = JSON.stringify({ from: thisProcess, familyId, frame });
      await sql`select pg_notify(${CHANNEL}, ${notice})`.execute(ctx.db);
    },

    /** Settles once `stopHearing` has been called. */
    async hearOtherProcesses() {
      if (!databaseUrl) return;
      await keepListening(databaseUrl, CHANNEL, {
        signal: stopping.signal,
        log,
        onListening: () => listeners.eventNames().forEach((id) => listeners.emit(id, READY)),
        onNotice(notice) {
          const { from, familyId, frame } = JSON.parse(notice);
          if (from !== thisProcess) listeners.emit(familyId, frame);
        },
      });
    },

    stopHearing: () => stopping.abort(),
  };
}
