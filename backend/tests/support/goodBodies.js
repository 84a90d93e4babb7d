import { GRUFFALO, PARK } from './families.js';

/** A well-formed body for each API route, or null where it takes none. */
export const goodBodies = ({ id, childId = id, bookId = id }) => ({
  'GET /health': null,
  'POST /auth/key': { key: 'AAAA-BBBB-CCCC', deviceId: id, platform: 'ios', pushToken: 'abc' },
  'POST /auth/lock': { deviceId: id },
  'POST /auth/refresh': { refreshToken: 'abc', attemptId: id },
  'POST /auth/sign-out': null,
  'PUT /device': { pushToken: 'abc' },
  'GET /device': null,
  'POST /auth/confirm-key': { key: 'AAAA-BBBB-CCCC' },
  'GET /settings': null,
  'PATCH /settings': { loanDays: 14, notifyRequests: true, notifyDue: false },
  'GET /family': null,
  'POST /children': { nickname: 'Fox', ageBand: '6-8' },
  'PATCH /family': { displayName: 'Maple House' },
  'DELETE /family': null,
  'PATCH /children/:id': { nickname: 'Fox', ageBand: '6-8' },
  'DELETE /children/:id': null,
  'POST /places/search': { query: 'York' },
  'GET /map/tiles': null,
  'PUT /home': PARK,
  'GET /map': null,
  'GET /families/:id/books': null,
  'GET /books': null,
  'POST /books': { ...GRUFFALO, ownerChildId: childId, authors: ['A'], series: 'S', volume: 1 },
  'PATCH /books/:id': { title: 'T', status: 'hidden', isbn: GRUFFALO.isbn },
  'DELETE /books/:id': null,
  'GET /catalogue/:isbn': null,
  'GET /covers/:name': null,
  'GET /loans': null,
  'POST /loans': { bookId, borrowerChildId: childId },
  'GET /loans/:id': null,
  'POST /loans/:id/transition': { to: 'handedOver', barcode: '1', typed: true },
  'POST /loans/:id/messages': { presetCode: 'meetAt', at: '2027-03-06T10:00:00Z' },
});

export const OPEN_TO_ALL = /health|covers|auth\/(key|lock|refresh)/;
