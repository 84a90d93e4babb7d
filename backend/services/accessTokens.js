import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE, SECOND } from '../../rules/time.js';
import { Refusal } from '../refusal.js';

const LIFETIME = 10 * MINUTE;

export function createAccessTokens(secrets, clock) {
  const key = secrets.digestBytes('access token');
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: LIFETIME });
  // The library reads the system clock, so expiry is checked below against ours.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });

  function claimsOf(token) {
    try {
      return verify(token);
    } catch {
      throw new Refusal('signedOut');
    }
  }

  return {
    issue: (deviceId) => sign({ sub: deviceId, iat: Math.floor(clock() / SECOND) }),

    deviceIdOf(token) {
      const { sub, exp } = claimsOf(token);
      if (!(clock() < exp * SECOND)) throw new Refusal('tokenExpired');
      return sub;
    },
  };
}
