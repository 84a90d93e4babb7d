export const insertDevice = (db, device) => db.insertInto('devices').values(device).execute();

export const findDevice = (db, id) =>
  db
    .selectFrom('devices')
    .select(['id', 'familyId', 'refreshHash', 'pushToken'])
    .where('id', '=', id)
    .executeTakeFirst();

export const devicesOf = (db, familyId) =>
  db
    .selectFrom('devices')
    .select(['id', 'platform', 'createdAt', 'lastSeenAt'])
    .where('familyId', '=', familyId)
    .orderBy('createdAt', 'desc')
    .execute();

export const updateDevices = (db, match, changes) =>
  db
    .updateTable('devices')
    .set(changes)
    .where((device) => device.and(match))
    .execute();

export const deleteDevices = (db, match) =>
  db
    .deleteFrom('devices')
    .where((device) => device.and(match))
    .returning(['id', 'familyId', 'platform'])
    .execute();

export const pushTargetsOf = (db, familyId) =>
  db
    .selectFrom('devices')
    .select(['platform', 'pushToken'])
    .distinct()
    .where('familyId', '=', familyId)
    .where('pushToken', 'is not', null)
    .execute();
