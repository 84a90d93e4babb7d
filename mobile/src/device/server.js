export const serverUrl = () => process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

/** Why the app cannot run at all, as a dictionary key. */
export const setupFault = () => (serverUrl() ? null : 'setup.noServer');
