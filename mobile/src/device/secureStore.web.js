// A browser has no keychain. Its tabs share one store, and so one sign-in.

export const readSecret = async (name) => localStorage.getItem(name);
export const writeSecret = async (name, value) => localStorage.setItem(name, value);
export const eraseSecret = async (name) => localStorage.removeItem(name);
export const takeTurn = (name, work) => navigator.locks.request(name, work);

export function onChangeElsewhere(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
