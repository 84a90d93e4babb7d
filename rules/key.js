/** Crockford's base 32, which leaves out the letters that people misread. */
export const KEY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const KEY_LENGTH = 12;

const GROUP = 4;
const LOOK_ALIKES = { O: '0', I: '1', L: '1' };
const A_WORD_THEN_A_SPACE = /^\W*[A-Z]{2,}\W*\s/;
const KEY_IN_A_SENTENCE = /\b[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}\b/g;

/** The letters and digits that a person meant, however they typed or pasted them. */
export function keySymbols(typed) {
  const plain = typed.normalize('NFKD').toUpperCase();
  const quoted = A_WORD_THEN_A_SPACE.test(plain) ? plain.match(KEY_IN_A_SENTENCE) : null;
  return (quoted?.length === 1 ? quoted[0] : plain)
    .replace(/[^A-Z0-9]/g, '')
    .replace(/[OIL]/g, (letter) => LOOK_ALIKES[letter]);
}

/** Never shortens the text: a thirteenth symbol is a mistake that the parent should see. */
export function formatKey(typed) {
  return keySymbols(typed).replace(/.{4}(?=.)/g, '$&-');
}

export const isCompleteKey = (typed) => keySymbols(typed).length === KEY_LENGTH;

/** Where the caret belongs in `formatKey(edited)`, after the field changed from `shown`. */
export function caretAfterEdit(shown, edited) {
  const shortest = Math.min(shown.length, edited.length);
  let head = 0;
  while (head < shortest && shown[head] === edited[head]) head += 1;
  let tail = 0;
  while (head + tail < shortest && shown.at(-1 - tail) === edited.at(-1 - tail)) tail += 1;

  const symbolsBefore = keySymbols(edited.slice(0, edited.length - tail)).length;
  return symbolsBefore + Math.floor(Math.max(0, symbolsBefore - 1) / GROUP);
}
