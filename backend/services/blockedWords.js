import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Names and nursery phrases in which a listed word is innocent. */
const INNOCENT = new RegExp(
  [
    String.raw`\bdick(?:y|ie)?\b(?![ -]?(?:head|pic))`,
    String.raw`\bpussy[ -]?(?:cat|willow)`,
    String.raw`\bcock[ -](?:a[ -]doodle|robin|horse|crow)`,
    String.raw`\b(?:blue|great|coal|tailed|tom) tits?\b|\btit (?:tot|for tat)\b`,
    String.raw`\b(?:cummings?|hooker|van dyke|cum laude|scat,? (?:the )?cat|scunthorpe)\b`,
  ].join('|'),
  'g',
);

// Inside a longer word, a match is usually a name: Dickinson, Fukuda, Penistone.
const RUDE_START = /^(?:bull|horse|dumb|jack|mother)?$/;
const RUDE_END = /^(?:.?(?:s|ed|ers?|ing|y|ies)|o|head|hole|face|bag|sucker)?s?$/;
const RUDE_ANYWHERE =
  /fuck|cunt|\bnigg(?:er|a)|\bporno|blowjob|masturbat|ejaculat|faggot|\bretard(?:s|ed)?\b/;

// The matcher reads digits as letters, which would make words of 455 and 717.
const isNumber = (text, { startIndex, endIndex }) =>
  /^\d+s?$/.test(text.slice(startIndex, endIndex + 1));

function isWholeWord(text, { startIndex, endIndex }) {
  const [start] = text.slice(0, startIndex).match(/\p{L}*$/u);
  const [end] = text.slice(endIndex + 1).match(/^\p{L}*/u);
  return RUDE_START.test(start) && RUDE_END.test(end);
}

/** Takes folded text. The list is English. */
export function hasBlockedWord(folded) {
  const text = folded.replace(INNOCENT, ' ');
  return (
    RUDE_ANYWHERE.test(text) ||
    matcher.getAllMatches(text).some((match) => isWholeWord(text, match) && !isNumber(text, match))
  );
}
