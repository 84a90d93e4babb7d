import { once } from 'node:events';
import { WebSocket } from 'ws';

export const firstFrameOf = ({ accessToken }) => JSON.stringify({ token: accessToken });

/** Opens /ws. With a first frame, it also waits for the server's answer to that. */
export async function openSocket(url, firstFrame, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const frames = [];
  socket.on('message', (frame) => frames.push(JSON.parse(frame)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  const orClosed = (event) => Promise.race([once(socket, event), closed]);
  await once(socket, 'open');
  if (firstFrame !== undefined) {
    socket.send(firstFrame);
    await orClosed('message');
    frames.shift();
  }

  return {
    closed,
    send: (frame) => socket.send(frame),

    /** The frames so far, since the pong follows every frame that the server has sent. */
    async heard() {
      socket.ping();
      await orClosed('pong');
      return frames.splice(0);
    },

    async next() {
      if (!frames.length) await orClosed('message');
      return frames.shift();
    },
  };
}
