const WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'.split(
    ' ',
  );
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const KANJI = '〇一二三四五六七八九';

/** A volume number in digits, English words, Roman numerals up to 39, or kanji. */
export const NUMERAL = String.raw`(?:\d{1,3}|${WORDS.join('|')}|(?=[ivx])x{0,3}(?:ix|iv|v?i{0,3})|[${KANJI}十]{1,3})`;

function readKanji(text) {
  const valueOf = (digits) => Number([...digits].map((digit) => KANJI.indexOf(digit)).join(''));
  const [tens, units] = text.split('十');
  return units === undefined ? valueOf(tens) : (valueOf(tens) || 1) * 10 + valueOf(units);
}

export function readNumeral(numeral) {
  const text = numeral.toLowerCase();
  if (/^\d/.test(text)) return Number(text);
  if (WORDS.includes(text)) return WORDS.indexOf(text) + 1;
  const [, tens, units] = /^(x*)([ivx]*)$/.exec(text) ?? [];
  return tens === undefined ? readKanji(text) : tens.length * 10 + ROMAN_UNITS.indexOf(units);
}
