import { createSlice } from '@reduxjs/toolkit';
import { wipeArea } from '../api/familyStorage';
import { askLockSeconds, exchangeKey } from '../api/keyEntry';
import { changeSignIn, replaceSignIn } from '../api/savedSignIn';
import { sendSignedIn } from '../api/signedInCalls';

/** Mirrors the saved sign-in without its tokens. Neither they nor the key pass through Redux. */
export const session = createSlice({
  name: 'session',
  initialState: { isKnown: false, family: null, reason: null },
  reducers: {
    signInChanged: (_state, { payload: { family, reason } }) => ({ isKnown: true, family, reason }),
  },
});

export const enterKey = (key) => () => exchangeKey(key);

export const checkKeyLock = () => askLockSeconds;

/** Kept beside the tokens, so that the app opens on the right screen with no network. */
export const rememberFamily =
  ({ id, ...changes }) =>
  () =>
    changeSignIn((current, save) => {
      if (current?.family.id !== id) return undefined;
      return save({ ...current, family: { ...current.family, ...changes } });
    });

async function leave(reason) {
  await replaceSignIn(null, reason);
  await wipeArea('outbox');
}

export const deleteFamily = () => async () => {
  await sendSignedIn({ method: 'DELETE', url: '/family' });
  await leave('deleted');
};

export const signOut = () => async () => {
  const serverKnows = await sendSignedIn({ method: 'POST', url: '/auth/sign-out' }).then(
    () => true,
    (problem) => problem.code === 'signedOut',
  );
  await leave(serverKnows ? null : 'leftOffline');
};
