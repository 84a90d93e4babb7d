import { codeForm, deviceForm, emailForm, familyForm, replaceKeyForm } from './inputs.js';
import { signInLimit } from '../http/rateLimits.js';
import { parseInput } from '../http/validation.js';
import { Refusal } from '../refusal.js';
import { registerFamily, replaceKey } from '../services/accounts.js';
import { signOutDevices } from '../services/devices.js';
import { endOtherVisits, endVisit, mailCode, verifyCode } from '../services/portalVisits.js';
import { currentStep, showKey, VISIT_COOKIE } from './pages.js';

const backToPortal = (reply, notice) =>
  reply.redirect(notice ? `/portal?notice=${notice}` : '/portal', 303);

/** Each form names the step that it belongs to, if only one, and the schema of its fields. */
const FORMS = {
  '/email': {
    input: emailForm,
    async submit(ctx, { visit, ip }, reply, { email }) {
      reply.setCookie(VISIT_COOKIE, await mailCode(ctx, email, ip));
      if (visit) await endVisit(ctx, visit);
      return backToPortal(reply, visit?.email === email && 'codeSent');
    },
  },

  '/code': {
    step: 'code',
    input: codeForm,
    async submit(ctx, { visit }, reply, { code }) {
      reply.setCookie(VISIT_COOKIE, await verifyCode(ctx, visit, code));
      return backToPortal(reply);
    },
  },

  '/family': {
    step: 'family',
    input: familyForm,
    async submit(ctx, request, reply, { displayName }) {
      const { key } = await registerFamily(ctx, {
        email: request.visit.email,
        displayName,
        verifiedBy: 'mail',
      });
      return showKey(ctx, request, reply, { key });
    },
  },

  '/remove-device': {
    step: 'account',
    input: deviceForm,
    async submit(ctx, _request, reply, { account, deviceId }) {
      await signOutDevices(ctx, { familyId: account.familyId, id: deviceId });
      return backToPortal(reply, 'deviceRemoved');
    },
  },

  '/replace-key': {
    step: 'account',
    input: replaceKeyForm,
    async submit(ctx, request, reply, { account, keyNumber }) {
      await endOtherVisits(ctx, request.visit);
      const key = await replaceKey(ctx, account, keyNumber);
      return showKey(ctx, request, reply, { key, replaced: true });
    },
  },

  '/sign-out': {
    async submit(ctx, { visit }, reply) {
      if (visit) await endVisit(ctx, visit);
      return backToPortal(reply.clearCookie(VISIT_COOKIE), visit?.verified && 'signedOut');
    },
  },
};

export async function formRoutes(app, { ctx }) {
  for (const [url, form] of Object.entries(FORMS)) {
    app.post(url, { ...signInLimit, preHandler: app.csrfProtection }, async (request, reply) => {
      const { step, account } = await currentStep(ctx, request.visit);
      if (form.step && form.step !== step) {
        if (step === 'email') throw new Refusal('visitEnded');
        if (form.step === 'family' && account) throw new Refusal('keyAlreadyShown');
        return backToPortal(reply);
      }
      const fields = form.input && parseInput(form.input, request.body ?? {});
      return form.submit(ctx, request, reply, { ...fields, account });
    });

    // A refused form leaves this address in the browser's bar.
    app.get(url, (_request, reply) => backToPortal(reply));
  }
}
