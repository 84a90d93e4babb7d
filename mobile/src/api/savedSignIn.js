import {
  eraseSecret,
  onChangeElsewhere,
  readSecret,
  takeTurn,
  writeSecret,
} from '../device/secureStore';

// Holds {accessToken, refreshToken, attemptId?, family}. One item, so that it is saved whole.
const ITEM = 'signIn';

const listeners = new Set();

export const readSignIn = async () => JSON.parse(await readSecret(ITEM));

async function save(next, reason) {
  await (next ? writeSecret(ITEM, JSON.stringify(next)) : eraseSecret(ITEM));
  for (const listener of listeners) listener(next, reason);
}

/** Runs `change(current, save)` with no other change in progress. `save(null)` signs out. */
export const changeSignIn = (change) =>
  takeTurn(ITEM, async () => change(await readSignIn(), save));

/** Calls `listener(signIn, reason)` now and after each change. Gives the function that stops it. */
export function watchSignIn(listener) {
  const reread = () => readSignIn().then(listener, () => listener(null, 'unreadable'));
  const stopWatching = onChangeElsewhere(reread);
  listeners.add(listener);
  reread();
  return () => {
    stopWatching();
    listeners.delete(listener);
  };
}

/** Replaces whatever is saved, without having to read it. */
export const replaceSignIn = (next, reason) => takeTurn(ITEM, () => save(next, reason));
