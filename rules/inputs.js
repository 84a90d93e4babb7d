import * as v from 'valibot';
import {
  anyText,
  oneOf,
  optionalIsbn,
  optionalLine,
  point,
  record,
  moment,
  requiredLine,
  uuid,
  wholeNumber,
  yesOrNo,
} from './fields.js';
import { LIMITS } from './limits.js';
import { LOAN_STATES } from './loans.js';
import { PRESETS } from './presets.js';

export const AGE_BANDS = ['0-5', '6-8', '9-12', '13+'];
export const CATEGORIES = ['pictureBook', 'comic', 'manga', 'novel', 'other'];

const pushToken = optionalLine('The push token', 4096);
const category = oneOf('The category', CATEGORIES);

export const displayName = requiredLine('The family name', LIMITS.displayName);

export const deviceInput = record({ deviceId: uuid('The device id') });

export const keyInput = record({
  ...deviceInput.entries,
  // Any text is judged, so that a malformed key gets the same answer as a wrong one.
  key: v.string('The key must be text.'),
  platform: oneOf('The platform', ['ios', 'android', 'web']),
  pushToken,
});

export const ownKeyInput = record({ key: keyInput.entries.key });

export const refreshInput = record({
  refreshToken: v.string('The refresh token must be text.'),
  attemptId: uuid('The attempt id'),
});

export const pushTokenInput = record({ pushToken: v.nullable(v.unwrap(pushToken)) });

export const childInput = record({
  nickname: requiredLine('The name', LIMITS.nickname),
  ageBand: oneOf('The age band', AGE_BANDS),
});

export const childEditInput = v.partial(childInput);

export const childRemovalInput = record({ booksTo: v.optional(uuid('The sibling’s id')) });

export const familyInput = record({ displayName });

export const placeQueryInput = record({ query: requiredLine('The search', LIMITS.placeQuery) });

export const bookInput = record({
  ownerChildId: uuid('The owner’s child id'),
  title: requiredLine('The title', LIMITS.title),
  authors: v.pipe(
    v.array(requiredLine('An author’s name', LIMITS.authorName), 'The authors must be a list.'),
    v.maxLength(LIMITS.authorsPerBook, `A book can have up to ${LIMITS.authorsPerBook} authors.`),
  ),
  category,
  isbn: optionalIsbn,
  series: optionalLine('The series', LIMITS.series),
  volume: v.nullish(wholeNumber('The volume', 0, LIMITS.volume)),
});

export const bookEditInput = v.partial(
  record({ ...bookInput.entries, status: oneOf('The status', ['available', 'hidden']) }),
);

export const settingsInput = v.partial(
  record({
    loanDays: wholeNumber('The loan length', LIMITS.loanDays.min, LIMITS.loanDays.max),
    notifyRequests: yesOrNo('The field "notifyRequests"'),
    notifyDue: yesOrNo('The field "notifyDue"'),
  }),
);

export const shelfFilterInput = record({
  category: v.optional(v.picklist(['', ...CATEGORIES], category.message)),
  series: optionalLine('The series', LIMITS.series),
});

export const loanInput = record({
  bookId: uuid('The book id'),
  borrowerChildId: uuid('The borrower’s child id'),
});

export const moveInput = record({
  to: oneOf('The state to move to', LOAN_STATES),
  barcode: v.nullish(anyText('The barcode', 256)),
  typed: v.optional(yesOrNo('The field "typed"')),
});

const carriesOnlyItsOwn = (message) =>
  ['at', 'point'].every(
    (field) => (message[field] !== undefined) === (PRESETS[message.presetCode].carries === field),
  );

export const messageInput = v.pipe(
  record({
    presetCode: oneOf('The preset code', Object.keys(PRESETS)),
    at: v.optional(moment('The time')),
    point: v.optional(point),
  }),
  v.check(
    carriesOnlyItsOwn,
    'The field "at" goes with meetAt and "point" with meetHere, and with no other preset.',
  ),
);
