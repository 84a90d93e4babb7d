// Joiners stay, because Persian spelling and family emoji depend on them.
const INVISIBLE = /(?![\u200C\u200D])[\p{Cc}\p{Cf}\p{Cs}]/gu;

// Unicode does not take these for a letter with an accent, though people do.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** One line of text as it is stored and shown. */
export const tidyText = (text) =>
  text
    .replace(/[\t-\r]/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** Text as it is compared: without case, accents or width. */
export const foldText = (text) =>
  tidyText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');
