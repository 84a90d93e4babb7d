import { NUMERAL, readNumeral } from './numerals.js';

const pattern = (source) => new RegExp(source, 'iu');

const VOLUME = String.raw`(?<volume>${NUMERAL})(?![\p{L}\d]|[.,/-]\d)`;
const MARKER = String.raw`(?:#\s*|(?<!\p{L})(?:vol(?:ume|umen)?|book|bk|band|bd|tome|tomo|deel)(?:\.\s*|\s+)#?|(?<!\p{L})(?:no|nr|v|t)\.?\s*(?=\d))`;
const GAP = String.raw`[\s,;:.-]*`;

/** For a series field, or the brackets after a title. */
const IN_A_NOTE = [
  String.raw`^${MARKER}${VOLUME} (?:of|in) (?<series>.+?)\.?$`,
  String.raw`^(?<series>.+?)${GAP}[[(]?(?:${MARKER}|\bpart )${VOLUME}`,
].map(pattern);

/** The weakest sign, tried last. After a dash, a bare number is usually a publisher's list number. */
const BARE_IN_A_NOTE = [
  String.raw`^(?<series>.*?[^\s-])(?:\s*[,;]\s*|[\s-]+[[(]|\s+)(?=\d{1,2}\b)${VOLUME}[\])]?(?:\.?$|,)`,
].map(pattern);

const ONLY_A_VOLUME = pattern(String.raw`^${MARKER}${VOLUME}$`);

/** For a title. In Latin script a bare number is too often part of the name, as in Apollo 13. */
const IN_A_TITLE = [
  String.raw`:\s*${MARKER}${VOLUME} of (?<series>.+)$`,
  String.raw`:\s*(?<series>the [^:]+?)[,:]\s*${MARKER}(?!\d)${VOLUME}$`,
  String.raw`^(?<series>.+?)${GAP}(?!n[or]\b)${MARKER}${VOLUME}`,
  String.raw`^(?<series>.+?)\s*(?:第|巻[ノの之]?)\s*(?<volume>${NUMERAL})(?:巻|\s|$)`,
  String.raw`^(?<series>.+?)\s*(?<volume>\d{1,3})巻`,
  String.raw`^(?<series>.+?)\s*\((?<volume>\d{1,3})\)`,
  String.raw`^(?<series>.*[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}].*?)\s+(?<volume>\d{1,3})(?:\s|$)`,
  String.raw`^(?<series>\D+\s\D+?)\s(?<volume>\d{1,2})(?:\s?:|\.| -) \p{L}`,
].map(pattern);

/** A publisher's imprint or reading level is numbered like a series, and is not one. */
const IMPRINT = pattern(
  String.raw`\b(?:puffins?|penguin|bantam|dover|ladybird|folio\w*|classics?|editions?|library|paperbacks?|collection|poche|taschenbuch|read(?:ers?|ing)?|level|grade|stage|step|golden|beginner|early|studies|anniversary)\b|コミック|文庫`,
);

function firstMatch(text, patterns) {
  for (const candidate of patterns) {
    const { series, volume } = candidate.exec(text)?.groups ?? {};
    const name = series?.replace(/[\s,;:]+$/, '').replace(/^(.+), (the)$/i, '$2 $1');
    if (name && /\p{L}/u.test(name)) return { series: name, volume: readNumeral(volume) };
  }
  return null;
}

// Only brackets and digits are narrowed, since full-width punctuation can belong to the name.
const narrowed = (text) =>
  text.replace(/[（）０-９＃\u3000]/g, (wide) => wide.normalize('NFKC')).trim();

const isEcho = (name, title) => name.length > 2 && title.toLowerCase().includes(name.toLowerCase());

/** Finds `{series, volume}` in a record's text. An empty field is better than a wrong one. */
export function seriesIn({ title, subtitle, seriesNotes = [] }) {
  const full = narrowed([title, subtitle].filter(Boolean).join(': '));
  const bracketed = [...full.matchAll(/\(([^()]+)\)/g)].map(([, note]) => note.trim());
  const notes = [...seriesNotes.map(narrowed), ...bracketed].filter(
    (note) => !IMPRINT.test(note) && !ONLY_A_VOLUME.test(note),
  );
  const bareTitle = full.replace(/\s*(?:\((?!\d{1,3}\))|\[).*$/, '');

  const inNotes = (patterns) => notes.map((note) => firstMatch(note, patterns)).find(Boolean);
  const numbered =
    inNotes(IN_A_NOTE) ?? firstMatch(bareTitle, IN_A_TITLE) ?? inNotes(BARE_IN_A_NOTE);
  // With no number, a note is taken for a series only if the title repeats it.
  return (
    numbered ?? { series: notes.find((note) => isEcho(note, bareTitle)) ?? null, volume: null }
  );
}
