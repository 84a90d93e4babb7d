import AsyncStorage from '@react-native-async-storage/async-storage';
import { takeTurn } from '../device/secureStore';

// Items are named "<area> <family id> <name>", and the areas are "kept" and "outbox".
const itemName = (area, familyId, name) => `${area} ${familyId} ${name}`;

export const readItem = async (...name) =>
  JSON.parse(await AsyncStorage.getItem(itemName(...name)));

export const writeItem = (area, familyId, name, value) =>
  value === null
    ? AsyncStorage.removeItem(itemName(area, familyId, name))
    : AsyncStorage.setItem(itemName(area, familyId, name), JSON.stringify(value));

/** Reads, changes and writes one item with no other change in between, even from another tab. */
export const changeItem = (area, familyId, name, change) =>
  takeTurn(area, async () => {
    const value = await change(await readItem(area, familyId, name));
    await writeItem(area, familyId, name, value);
    return value;
  });

export async function wipeArea(area, exceptFamilyId) {
  const isSpared = (item) =>
    !item.startsWith(`${area} `) || item.startsWith(`${area} ${exceptFamilyId} `);
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((item) => !isSpared(item)),
  );
}
