import { openContext } from '../context.js';
import { createLog } from '../log.js';
import { scheduleChores } from '../scheduler.js';
import { SetupError } from '../config.js';

export const openForTerminal = (config, print = console.log) =>
  openContext(config, { log: createLog(config.logLevel, process.stderr), print });

const LISTEN_FAULTS = {
  EADDRINUSE: 'PORT is in use by another program. Choose another, such as PORT=3001.',
  EACCES: 'PORT needs more rights than this user has. Choose one above 1023.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine.',
  ENOTFOUND: 'HOST is not a known name.',
};

/** Listens until the process is told to stop. Gives the address to show to people. */
export async function listenUntilStopped(ctx, app) {
  const { host, port, publicUrl } = ctx.config;
  const stopChores = scheduleChores(ctx);
  app.addHook('onClose', async () => {
    stopChores();
    await ctx.close();
  });

  await app.listen({ host, port }).catch(async (error) => {
    await app.close();
    throw LISTEN_FAULTS[error.code] ? new SetupError(LISTEN_FAULTS[error.code]) : error;
  });
  // npm passes Ctrl-C on, so the signal can come twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.close());

  const { address, port: chosenPort } = app.server.address();
  const name = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return publicUrl ?? `http://${name.includes(':') ? `[${name}]` : name}:${chosenPort}`;
}
