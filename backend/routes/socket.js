import websocket from '@fastify/websocket';
import { LIMITS } from '../../rules/limits.js';
import { SECOND } from '../../rules/time.js';
import { asRefusal } from '../http/errors.js';
import { READY } from '../news.js';
import { Refusal } from '../refusal.js';
import { identifyCaller, requireDevice } from '../services/devices.js';

const FIRST_FRAME_WITHIN = 10 * SECOND;
const HEARTBEAT = 30 * SECOND;

function tokenIn(frame) {
  try {
    return String(JSON.parse(frame).token);
  } catch {
    throw new Refusal('invalidInput');
  }
}

/** Pings keep proxies from closing a quiet socket, and find phones that have gone. */
function keepAlive(socket) {
  let hasAnswered = true;
  socket.on('pong', () => (hasAnswered = true));
  const timer = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    return socket.ping();
  }, HEARTBEAT);
  socket.on('close', () => clearInterval(timer));
}

async function listen(ctx, socket, frame, refuse) {
  const { familyId, deviceId } = await identifyCaller(ctx, tokenIn(frame));
  const { listeners } = ctx.news;
  if (socket.readyState !== socket.OPEN) return;
  if (listeners.listenerCount(familyId) >= LIMITS.socketsPerFamily)
    throw new Refusal('tooManyRequests');

  // The device is checked before each frame, so a removed one hears nothing more.
  const pass = (news) =>
    ctx.inBackground(() =>
      requireDevice(ctx, deviceId).then(() => news && socket.send(JSON.stringify(news)), refuse),
    );
  listeners.on(familyId, pass);
  socket.on('close', () => listeners.off(familyId, pass));
  pass(READY);
}

export async function socketRoutes(app, { ctx }) {
  await app.register(websocket, { options: { maxPayload: LIMITS.frameBytes } });

  app.get('/ws', { websocket: true }, (socket) => {
    // A close code is 4000 plus the status that HTTP would have given.
    function refuse(error) {
      const { status, code } = asRefusal(error, ctx.log);
      socket.close(4000 + status, code);
    }

    const deadline = setTimeout(refuse, FIRST_FRAME_WITHIN, new Refusal('signedOut'));
    socket.on('close', () => clearTimeout(deadline));
    keepAlive(socket);
    socket.once('message', (frame) => {
      clearTimeout(deadline);
      socket.once('message', () => refuse(new Refusal('invalidInput')));
      listen(ctx, socket, frame, refuse).catch(refuse);
    });
  });
}
