const SHIPPED_AS_ESM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
];

const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/standIns.js'],
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_ESM.join('|')})`],
  // The Node builds make real requests, so these tests talk to the real server.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
});

// A file's first test also pays for compiling React Native.
module.exports = { projects: [on('ios'), on('android')], testTimeout: 240_000 };
