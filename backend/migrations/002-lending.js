import { sql } from 'kysely';
import { addIndex, ownedBy, pointsAt, primary, required } from './columns.js';

const keyedByFamily = (column) => ownedBy('families')(column).primaryKey();

export async function up(db) {
  await db.schema
    .createTable('familyPrivate')
    .addColumn('familyId', 'text', keyedByFamily)
    .addColumn('homeLat', 'double precision', required)
    .addColumn('homeLng', 'double precision', required)
    .addColumn('band', 'integer', required)
    .execute();
  await addIndex(db, 'familyPrivate', 'band', 'homeLng', 'homeLat', 'familyId');

  await db.schema
    .createTable('settings')
    .addColumn('familyId', 'text', keyedByFamily)
    .addColumn('loanDays', 'integer', required)
    .addColumn('notifyRequests', 'integer', required)
    .addColumn('notifyDue', 'integer', required)
    .execute();

  await db.schema
    .createTable('children')
    .addColumn('id', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families'))
    .addColumn('nickname', 'text', required)
    .addColumn('ageBand', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'children', 'familyId');

  await db.schema
    .createTable('books')
    .addColumn('id', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families'))
    .addColumn('ownerChildId', 'text', ownedBy('children'))
    .addColumn('isbn', 'text')
    .addColumn('title', 'text', required)
    .addColumn('authors', 'text', required)
    .addColumn('series', 'text')
    .addColumn('seriesFolded', 'text')
    .addColumn('volume', 'integer')
    .addColumn('category', 'text', required)
    .addColumn('coverUrl', 'text')
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'books', 'familyId', 'status', 'category');
  await addIndex(db, 'books', 'ownerChildId');

  await db.schema
    .createTable('loans')
    .addColumn('id', 'text', primary)
    .addColumn('bookId', 'text', pointsAt('books'))
    .addColumn('lenderFamilyId', 'text', ownedBy('families'))
    .addColumn('borrowerFamilyId', 'text', ownedBy('families'))
    .addColumn('borrowerChildId', 'text', pointsAt('children'))
    .addColumn('title', 'text', required)
    .addColumn('isbn', 'text')
    .addColumn('category', 'text', required)
    .addColumn('coverUrl', 'text')
    .addColumn('state', 'text', required)
    .addColumn('tappedBy', 'text')
    .addColumn('requestedAt', 'bigint')
    .addColumn('dueAt', 'bigint')
    .addColumn('handoverScanAt', 'bigint')
    .addColumn('returnScanAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'loans', 'lenderFamilyId', 'state');
  await addIndex(db, 'loans', 'borrowerFamilyId', 'state');
  await addIndex(db, 'loans', 'borrowerChildId', 'state');
  await addIndex(db, 'loans', 'bookId', 'state');
  await db.schema
    .createIndex('loans_one_holder')
    .unique()
    .on('loans')
    .column('bookId')
    .where(sql.ref('state'), 'in', ['requested', 'accepted', 'handedOver'])
    .execute();

  await db.schema
    .createTable('loanEvents')
    .addColumn('loanId', 'text', ownedBy('loans'))
    .addColumn('position', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('by', 'text', required)
    .addColumn('proof', 'text')
    .addColumn('waits', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('loanEvents_key', ['loanId', 'position'])
    .execute();
}
