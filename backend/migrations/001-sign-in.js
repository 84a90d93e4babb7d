import { addIndex, ownedBy, primary, required, unique } from './columns.js';

export async function up(db) {
  await db.schema
    .createTable('installation')
    .addColumn('id', 'integer', primary)
    .addColumn('keySalt', 'text', required)
    .addColumn('secretCheck', 'text', required)
    .execute();

  await db.schema
    .createTable('parents')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', unique)
    .addColumn('keyHash', 'text', unique)
    .addColumn('keyNumber', 'integer', required)
    .addColumn('keyIssuedAt', 'bigint', required)
    .addColumn('verifiedBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('families')
    .addColumn('id', 'text', primary)
    .addColumn('authUserId', 'text', (column) => ownedBy('parents')(column).unique())
    .addColumn('displayName', 'text', required)
    .addColumn('publicLat', 'double precision')
    .addColumn('publicLng', 'double precision')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('devices')
    .addColumn('id', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families'))
    .addColumn('claimedIdHash', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('pushToken', 'text')
    .addColumn('refreshHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint', required)
    .addUniqueConstraint('devices_claimedId', ['familyId', 'claimedIdHash'])
    .execute();

  await db.schema
    .createTable('portalVisits')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('email', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('codeTries', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'portalVisits', 'expiresAt');

  await db.schema
    .createTable('buckets')
    .addColumn('id', 'text', primary)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'buckets', 'expiresAt');

  await db.schema
    .createTable('attempts')
    .addColumn('bucketId', 'text', ownedBy('buckets'))
    .addColumn('id', 'text', required)
    .addColumn('madeAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('attempts_key', ['bucketId', 'id'])
    .execute();
  await addIndex(db, 'attempts', 'expiresAt');
}
