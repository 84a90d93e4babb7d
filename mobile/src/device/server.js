export const serverUrl = () => process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');

/** Why the app cannot run at all, as a dictionary key. */
export function setupFault() {
  if (!serverUrl()) return 'setup.noServer';
  return __DEV__ || /^https:\/\//i.test(serverUrl()) ? null : 'setup.notHttps';
}
