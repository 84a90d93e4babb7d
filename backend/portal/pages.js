import QRCode from 'qrcode';
import { LIMITS } from '../../rules/limits.js';
import { PLATFORM_NAMES } from '../mail/letters.js';
import { accountWithDevices } from '../services/accounts.js';
import { CODE, SIGNED_IN_MINUTES } from '../services/portalVisits.js';
import { explain, fromNow } from './wording.js';

export const VISIT_COOKIE = 'visit';

const NOTICES = new Map([
  ['deviceRemoved', 'That device is signed out. It would need the key to sign in again.'],
  ['codeSent', 'A new code is on its way. The old one no longer works.'],
  ['signedOut', 'You are signed out of the portal.'],
]);

/** The step follows from the visit alone, so Back and Reload cannot skip or repeat one. */
export async function currentStep(ctx, visit) {
  if (!visit) return { step: 'email' };
  if (!visit.verified) return { step: 'code' };
  const account = await accountWithDevices(ctx, visit.email);
  return { step: account ? 'account' : 'family', account };
}

function showPage(ctx, request, reply, page, { refusal, typed, ...data }) {
  return reply.viewAsync(page, {
    ...data,
    visit: request.visit,
    csrf: reply.generateCsrf(),
    typed: typed ?? {},
    problem: refusal && explain(refusal),
    problemField: refusal?.details.field,
    notice: NOTICES.get(request.query.notice),
    since: (time) => fromNow(time - ctx.clock()),
    mailGoesToOperator: !ctx.config.smtpUrl,
    CODE,
    LIMITS,
    PLATFORM_NAMES,
    SIGNED_IN_MINUTES,
  });
}

export async function showCurrentStep(ctx, request, reply, outcome = {}) {
  const { step, account } = await currentStep(ctx, request.visit);
  return showPage(ctx, request, reply, step, { ...outcome, account });
}

export async function showKey(ctx, request, reply, { key, replaced = false }) {
  const qrCode = await QRCode.toDataURL(key, { errorCorrectionLevel: 'Q', scale: 8 });
  return showPage(ctx, request, reply, 'key', { key, qrCode, replaced });
}

export async function pageRoutes(app, { ctx }) {
  app.get('/', (request, reply) => showCurrentStep(ctx, request, reply));

  app.get('/privacy', (request, reply) => showPage(ctx, request, reply, 'privacy', {}));

  app.get('/lost-key', async (request, reply) => {
    const { account } = await currentStep(ctx, request.visit);
    return account
      ? showPage(ctx, request, reply, 'lost-key', { account })
      : reply.redirect('/portal');
  });
}
