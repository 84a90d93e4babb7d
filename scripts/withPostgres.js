// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL cluster.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../backend/tests/support/postgresCluster.js';

const [program, ...args] = process.argv.slice(2);
const cluster = await startPostgres();
// Ctrl-C stops the command, and this process stays to clear up.
process.on('SIGINT', () => {});
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
process.exitCode = spawnSync(program, args, { stdio: 'inherit', env }).status ?? 1;
await cluster.erase();
