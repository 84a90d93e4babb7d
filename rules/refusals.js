import { LIMITS } from './limits.js';

/** Every way in which the server says no: a stable code and a sentence, by HTTP status. */
const BY_STATUS = {
  400: {
    invalidInput: 'That request could not be understood.',
    notIsbn:
      'That is not an ISBN. Look for a number starting 978 or 979, or an older 10-digit one.',
    priceCode: 'That barcode is the price. The ISBN is the barcode above it.',
    wrongCheckDigit:
      'The last digit of that ISBN does not match the rest. Check it, or if the book is misprinted, save it with no ISBN.',
    blockedWords: 'That has a word that is not allowed here.',
    contactDetails: 'That cannot hold a link, an e-mail address or a phone number.',
    badMeetingTime: 'Choose a time between now and 14 days from now.',
    wrongCode: 'That is not the code that we sent.',
    codeExpired: 'That code no longer works. Ask for a new one.',
  },
  401: {
    keyNotRecognised: 'Key not recognised',
    tokenExpired: 'The access token has expired. Refresh it and try again.',
    visitEnded:
      'For safety you were signed out of the portal. Start again with your e-mail address.',
    signedOut: 'This device is not signed in. Enter your family key.',
  },
  403: {
    notEncrypted: 'This server answers other machines only over HTTPS. Use its https:// address.',
    staleForm: 'That form was out of date, or cookies are switched off. Please send it again.',
  },
  404: {
    notFound: 'That could not be found. It may have been removed.',
  },
  409: {
    tooManyDevices: `Your family has ${LIMITS.devicesPerFamily} devices signed in. Remove one in the parent portal.`,
    tooManyChildren: `A family can have up to ${LIMITS.childrenPerFamily} children.`,
    shelfFull: `A shelf holds up to ${LIMITS.booksPerFamily} books.`,
    alreadyRegistered: 'That e-mail address already has a family.',
    keyAlreadyShown:
      'Your key was already made, and is shown only once. If you missed it, replace it.',
    keyReused: 'That Idempotency-Key was used for a different request.',
    bookHeld: 'A loan holds this book, so its ISBN and status cannot change until the loan ends.',
    bookHeldNotDeleted: 'A loan holds this book. It can be deleted once the loan has ended.',
    presetClosed: 'That message cannot be sent at this stage of the loan.',
    tooCloseToHome: 'That is too close to your home. Choose a public place at least 100 m away.',
    childHasLoan: 'This child has an open loan. Finish or cancel it first.',
    childHasBooks: 'This child still has books. Give them to a sibling, or delete them first.',
    deletionBlocked: 'Your data cannot be deleted while a loan is accepted or handed over.',
    homeNeeded: 'Set your home first, so that neighbours can be found.',
    outOfRange: 'This family is out of range',
    ownBook: 'A family cannot borrow its own books.',
    bookTaken: 'This book is reserved or on loan just now.',
    alreadyAsked: 'This child has already asked for this book.',
    tooManyLoans: `A child can have ${LIMITS.openLoansPerChild} open loans at a time. Return or cancel one first.`,
    loanMovedOn: 'The loan has changed, or is not yet ready for that step.',
    notYourStep: 'The other family takes this step.',
    scanNeeded: 'Scan the barcode or type the ISBN to confirm this book.',
    wrongBook: 'This is not the requested book',
    alreadyTapped: 'You have confirmed already. The other parent needs to confirm too.',
  },
  413: {
    tooLarge: `That request is too large. The limit is ${LIMITS.bodyBytes / 1024} KB.`,
  },
  429: {
    keyEntryLocked: 'Too many wrong keys. Key entry is locked for now.',
    tooManyRequests: 'Too many requests at once. Wait a moment and try again.',
    tooManyCodes: 'Too many codes have been asked for.',
    tooManyMessages: 'You can send 30 messages a day about one loan. Try again later.',
    tooManyHomeChanges: 'A home can be changed 5 times in 30 days. Try again later.',
  },
  500: {
    serverFault: 'Something went wrong on the server. Try again in a moment.',
  },
  503: {
    noDatabase: 'The server cannot reach its database. Try again in a moment.',
    catalogueDown: 'The book catalogue is not answering just now.',
    mailFailed:
      'We could not send the e-mail, so nothing was verified. Check the address and try again.',
  },
};

export const REFUSALS = Object.fromEntries(
  Object.entries(BY_STATUS).flatMap(([status, sentences]) =>
    Object.entries(sentences).map(([code, sentence]) => [code, { status: +status, sentence }]),
  ),
);
