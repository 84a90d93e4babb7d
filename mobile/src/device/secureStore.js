import AsyncLock from 'async-lock';
import * as SecureStore from 'expo-secure-store';

// Never copied to another phone by a backup, since two copies of a sign-in end each other.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const turns = new AsyncLock();

export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS);
export const writeSecret = (name, value) => SecureStore.setItemAsync(name, value, OPTIONS);
export const eraseSecret = (name) => SecureStore.deleteItemAsync(name, OPTIONS);
export const takeTurn = (name, work) => turns.acquire(name, work);

/** On a phone, nothing else writes to the store. */
export const onChangeElsewhere = () => () => {};
