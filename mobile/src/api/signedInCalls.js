import { randomUUID } from 'expo-crypto';
import { REFUSALS } from '@books/rules/refusals';
import { Problem, send } from './http';
import { changeSignIn, readSignIn } from './savedSignIn';

const signedOut = () => new Problem({ code: 'signedOut', error: REFUSALS.signedOut.sentence });

/** Calls that find the same token expired queue here, and only the first of them refreshes it. */
const renew = (expired) =>
  changeSignIn(async (current, save) => {
    // A call made for one family must never be repeated as another.
    if (current?.family.id !== expired.family.id) throw signedOut();
    if (current.accessToken !== expired.accessToken) return current;

    // Saved first: if the reply is lost, the same attempt gets the same tokens again.
    const { refreshToken, family, attemptId = randomUUID() } = current;
    await save({ ...current, attemptId });
    const tokens = await send({
      method: 'POST',
      url: '/auth/refresh',
      expects: 'refreshToken',
      data: { refreshToken, attemptId },
    });
    const renewed = { ...tokens, family };
    await save(renewed);
    return renewed;
  });

/** With `familyId`, the call is made for that family or not at all. */
export async function sendSignedIn({ familyId, ...request }) {
  let signIn = await readSignIn();
  if (!signIn || (familyId && familyId !== signIn.family.id)) throw signedOut();
  const attempt = () => send({ ...request, token: signIn.accessToken });

  try {
    return await attempt().catch(async (problem) => {
      if (problem.code !== 'tokenExpired') throw problem;
      signIn = await renew(signIn);
      return attempt();
    });
  } catch (problem) {
    // Only this definite refusal signs the phone out, and only if it is about the saved sign-in.
    if (problem.code === 'signedOut') {
      await changeSignIn(
        (current, save) => current?.refreshToken === signIn.refreshToken && save(null, 'ended'),
      );
    }
    throw problem;
  }
}
