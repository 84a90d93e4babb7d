import { nextPosition } from './rows.js';

export const appendMessage = (db, { at, point, ...message }) =>
  db
    .insertInto('loanMessages')
    .values({
      ...message,
      ...point,
      meetAt: at,
      position: nextPosition(db, 'loanMessages', message.loanId),
    })
    .execute();

export async function messagesOf(db, loanId) {
  const rows = await db
    .selectFrom('loanMessages')
    .selectAll()
    .where('loanId', '=', loanId)
    .orderBy('position')
    .execute();
  return rows.map(({ meetAt, lat, lng, createdAt, ...message }) => ({
    ...message,
    at: meetAt === null ? null : new Date(meetAt),
    point: lat === null ? null : { lat, lng },
    createdAt: new Date(createdAt),
  }));
}
