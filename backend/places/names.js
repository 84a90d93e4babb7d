import { foldText } from '../../rules/text.js';

/** The words of a place's name, as they are compared. */
export const wordsOf = (text) =>
  foldText(text)
    .replaceAll("'", '')
    .replace(/\b(?:saint|sankt)\b/g, 'st')
    .match(/[\p{L}\p{M}\d]+/gu) ?? [];
