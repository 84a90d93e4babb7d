import { addIndex, ownedBy, required } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('loanMessages')
    .addColumn('loanId', 'text', ownedBy('loans'))
    .addColumn('position', 'integer', required)
    .addColumn('id', 'text', required)
    .addColumn('fromFamilyId', 'text', required)
    .addColumn('presetCode', 'text', required)
    .addColumn('meeting', 'text', required)
    .addColumn('meetAt', 'bigint')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('loanMessages_key', ['loanId', 'position'])
    .execute();

  await db.schema
    .createTable('reminders')
    .addColumn('loanId', 'text', ownedBy('loans'))
    .addColumn('familyId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('sendAt', 'bigint', required)
    .addColumn('tries', 'integer', required)
    .addPrimaryKeyConstraint('reminders_key', ['loanId', 'familyId', 'kind'])
    .execute();
  await addIndex(db, 'reminders', 'sendAt');

  await db.schema
    .createTable('keptReplies')
    .addColumn('familyId', 'text', ownedBy('families'))
    .addColumn('keyHash', 'text', required)
    .addColumn('requestHash', 'text', required)
    .addColumn('status', 'integer')
    .addColumn('body', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('keptReplies_key', ['familyId', 'keyHash'])
    .execute();
  await addIndex(db, 'keptReplies', 'expiresAt');
}
