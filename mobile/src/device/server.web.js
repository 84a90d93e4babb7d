export const serverUrl = () => window.location.origin;

// Over plain HTTP a browser withholds the camera, location and locks, and the key could be read.
export const setupFault = () => (window.isSecureContext ? null : 'setup.notSecure');
