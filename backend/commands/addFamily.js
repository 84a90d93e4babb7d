import { record } from '../../rules/fields.js';
import { displayName } from '../../rules/inputs.js';
import { email } from '../portal/inputs.js';
import { readConfig } from '../config.js';
import { parseInput } from '../http/validation.js';
import { registerFamily } from '../services/accounts.js';
import { openForTerminal } from './lifecycle.js';

export async function addFamily(options) {
  const family = parseInput(record({ email, displayName }), {
    email: options.email,
    displayName: options.name,
  });
  const ctx = await openForTerminal(readConfig(process.env));
  const { key } = await registerFamily(ctx, { ...family, verifiedBy: 'operator' }).finally(
    ctx.close,
  );
  console.log(`Give this key to the parent. It cannot be shown again.\n${key}`);
}
