import { SECOND } from '@books/rules/time';
import { serverUrl } from '../device/server';
import { readSignIn } from './savedSignIn';
import { sendSignedIn } from './signedInCalls';

const TOKEN_REFUSED = 4401;
const LONGEST_PAUSE = 30 * SECOND;

// The jitter keeps a town's phones from all returning at once after a restart.
const pauseAfter = (failures) =>
  Math.min(LONGEST_PAUSE, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);

/** Calls `onNews` with each frame, "ready" first on every connection. Gives the function that stops it. */
export function listenForNews(onNews) {
  let socket;
  let timer;
  let failures = 0;
  let isStopped = false;

  function connect() {
    const current = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/ws`);
    socket = current;
    current.onopen = () =>
      readSignIn()
        .then((signIn) => current.send(JSON.stringify({ token: signIn.accessToken })))
        .catch(() => current.close());
    current.onmessage = ({ data }) => {
      failures = 0;
      onNews(JSON.parse(data));
    };
    // An error is always followed by a close.
    current.onerror = () => {};
    current.onclose = async ({ code }) => {
      // Any ordinary call refreshes an expired token, or finds that this device was removed.
      if (code === TOKEN_REFUSED && !isStopped)
        await Promise.allSettled([sendSignedIn({ url: '/device' })]);
      if (!isStopped) timer = setTimeout(connect, pauseAfter(failures++));
    };
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    socket.close();
  };
}
