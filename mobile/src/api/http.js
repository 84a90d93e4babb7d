import { create } from 'axios';
import { SECOND } from '@books/rules/time';
import { serverUrl } from '../device/server';
import { say } from '../i18n';

/** A call that failed. `code` is the server's own, or "unreachable". */
export class Problem extends Error {
  constructor({ error, ...details }) {
    super(error);
    Object.assign(this, details);
  }
}

const client = create({ timeout: 15 * SECOND, validateStatus: null });

/** `expects` names a field without which a reply is not ours. */
export async function send({ token, expects, ...request }) {
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const { status, data } = await client({ ...request, headers, baseURL: serverUrl() }).catch(
    () => ({}),
  );

  if (status === 204) return null;
  // A Wi-Fi sign-in page or a proxy can answer with any status. Only JSON of our shape counts.
  if (status < 300 && data && typeof data === 'object' && (!expects || data[expects])) return data;
  if (data?.code && data.error) throw new Problem({ ...data, status });
  throw new Problem({ code: 'unreachable', error: say('problem.unreachable') });
}
