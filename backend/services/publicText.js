import { foldText } from '../../rules/text.js';
import { Refusal } from '../refusal.js';
import { hasBlockedWord } from './blockedWords.js';

const FIELD_NAMES = {
  displayName: 'The family name',
  title: 'The title',
  authors: 'An author’s name',
  series: 'The series',
};

const LINK = /:\/\/|\bwww\.|\w\.(?:com|net|org|info|io|co|me|app|ly|gg|xyz|uk|eu)\b/;
const EMAIL_ADDRESS = /\S@\S+\.\p{L}{2}/u;
const PHONE_NUMBER = /\d(?:[ ().\p{Pd}]{0,3}\d){6}/u;
const YEARS = /\b(?:1\d|20)\d\d ?\p{Pd} ?(?:1\d|20)\d\d\b/gu;
const COUNTING = /\b(?:1 2 3|10 9 8)(?: \d0?\b)+/g;

const hasContactDetails = (text) =>
  LINK.test(text) ||
  EMAIL_ADDRESS.test(text) ||
  PHONE_NUMBER.test(text.replace(YEARS, '_').replace(COUNTING, '_'));

const CHECKS = [
  ['blockedWords', hasBlockedWord, 'has a word that is not allowed here'],
  ['contactDetails', hasContactDetails, 'cannot hold a link, an e-mail address or a phone number'],
];

/** Guards text that another family will read. Text that equals the `trusted` record's is exempt. */
export function refuseUnfitText(fields, trusted = {}) {
  for (const [field, name] of Object.entries(FIELD_NAMES)) {
    const textsIn = (source) => [source[field] ?? []].flat().map(foldText);
    const typed = textsIn(fields).filter((text) => !textsIn(trusted).includes(text));
    for (const [code, isUnfit, reason] of CHECKS) {
      if (typed.some(isUnfit)) throw new Refusal(code, { field, sentence: `${name} ${reason}.` });
    }
  }
}
