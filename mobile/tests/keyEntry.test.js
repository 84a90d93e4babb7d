import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, Platform } from 'react-native';
import { setupFault } from '../src/device/server';
import {
  enterKey,
  holdUp,
  keychain,
  launchApp,
  signIn,
  tap,
  type,
  withRealServer,
} from './support/phone';

const server = withRealServer();
const HOME_SETUP = 'Where is home?';

test('acceptance check 1: five wrong keys lock entry, also after a restart, and then a valid key opens Home Setup', async () => {
  const { key } = await server('register');
  await launchApp();
  for (let tries = 1; tries < 5; tries += 1) {
    await enterKey(`AAAA-BBBB-CCC${tries}`);
    await screen.findByText('Key not recognised');
  }
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(spoken.includes('Key not recognised')).toBe(Platform.OS === 'ios');

  await enterKey('AAAA-BBBB-CCCC');
  await screen.findByText(/Try again in (15:00|14:\d\d)/);
  await launchApp();
  await screen.findByText(/Try again in (15:00|14:\d\d)/);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await server('pass', 15 * 60_000);
  await launchApp();
  await enterKey(key.toLowerCase());
  await screen.findByText(HOME_SETUP);
});

test('tokens go to the secure store alone, and the key is kept nowhere', async () => {
  const family = await server('join');
  await signIn(family);
  const { accessToken, refreshToken } = JSON.parse(keychain.get('signIn'));
  const ordinary = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  for (const secret of [accessToken, refreshToken, family.key])
    expect(ordinary).not.toContain(secret);
  expect([...keychain.values()].join()).not.toContain(family.key);
  expect((await server('rows')).devices.at(-1).platform).toBe(Platform.OS);
});

test('a double tap costs one try', async () => {
  const before = (await server('rows')).attempts.length;
  await launchApp();
  await type('Family key', 'AAAA-BBBB-CCCC');
  const field = screen.getByLabelText('Family key');
  const { onSubmitEditing } = field.props;
  fireEvent(field, 'submitEditing');
  onSubmitEditing();
  await screen.findByText('Key not recognised');
  // One try is counted in two buckets.
  expect((await server('rows')).attempts.length - before).toBe(2);
});

test('the portal’s QR code signs in, and its button opens the portal', async () => {
  const { key } = await server('register');
  await launchApp();
  await tap('Open the parent portal');
  expect(openBrowserAsync).toHaveBeenCalledWith(`${process.env.EXPO_PUBLIC_API_URL}/portal`);
  await tap('Scan QR code');
  await holdUp(key);
  await screen.findByText(HOME_SETUP);
});

test('a build with no server address says so', async () => {
  process.env.EXPO_PUBLIC_API_URL = '';
  await launchApp();
  expect(screen.getByText(/EXPO_PUBLIC_API_URL/)).toBeOnTheScreen();
});

test('a release build refuses an http: server, and takes an https: one', async () => {
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    expect(setupFault()).toBe('setup.notHttps');
    await launchApp();
    expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Family key')).toBeNull();

    process.env.EXPO_PUBLIC_API_URL = ' HTTPS://books.example/ ';
    expect(setupFault()).toBeNull();
  } finally {
    release.restore();
  }
});
