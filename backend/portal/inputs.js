import * as v from 'valibot';
import { anyText, uuid } from '../../rules/fields.js';
import { displayName } from '../../rules/inputs.js';
import { tidyText } from '../../rules/text.js';
import { CODE } from '../services/portalVisits.js';

const NOT_AN_ADDRESS =
  'That does not look like an e-mail address. Check for a missing @ or dot, or a space.';

function plainAddress(typed) {
  const text = tidyText(typed.normalize('NFKC')).toLowerCase();
  const bare = (/^[^<>]*<([^<>]*)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '');
  // A domain with accents has one ASCII form, which is the one that mail servers know.
  return bare.replace(
    /(?<=@)[\p{L}\d.-]+$/u,
    (domain) => URL.parse(`http://${domain}`)?.hostname ?? domain,
  );
}

export const email = v.pipe(
  anyText('The e-mail address', 254),
  v.transform(plainAddress),
  v.nonEmpty('Enter your e-mail address.'),
  v.rfcEmail(NOT_AN_ADDRESS),
  v.regex(/@.+\.[a-z][\w-]+$/, NOT_AN_ADDRESS),
);

/** Browsers leave an unticked box out, so every absent field reads as empty. */
const form = (entries) =>
  v.object(
    Object.fromEntries(
      Object.entries(entries).map(([name, schema]) => [name, v.optional(schema, '')]),
    ),
  );

export const emailForm = form({ email });

export const codeForm = form({
  code: v.pipe(
    anyText('The code', 100),
    v.transform((typed) => typed.normalize('NFKC').replace(/\D/g, '')),
    v.length(CODE.digits, `The code has ${CODE.digits} digits.`),
  ),
});

export const familyForm = form({
  displayName,
  isGuardian: v.literal('yes', 'Tick the box to declare that you are the parent or guardian.'),
});

export const deviceForm = form({ deviceId: uuid('The device id') });

export const replaceKeyForm = form({
  keyNumber: v.pipe(
    anyText('The key number', 9),
    v.digits('The key number must be digits.'),
    v.transform(Number),
  ),
});
