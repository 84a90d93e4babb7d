import { fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';

export const { keychain } = jest.requireMock('expo-secure-store');

/** Starts the real server for this file, and gives each test a phone with nothing stored. */
export function withRealServer(env) {
  let child;
  let url;

  beforeAll(async () => {
    child = fork(require.resolve('../../../backend/tests/support/remoteWorld.js'), [
      JSON.stringify(env ?? {}),
    ]);
    [{ url }] = await once(child, 'message');
  });

  beforeEach(async () => {
    process.env.EXPO_PUBLIC_API_URL = url;
    keychain.clear();
    await AsyncStorage.clear();
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return async (...command) => {
    child.send(command);
    return (await once(child, 'message'))[0];
  };
}

export async function launchApp() {
  await cleanupAsync();
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Does not wait for the handler, which may itself be waiting for the next tap. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const hostsOfType = (name) => screen.root.findAll((node) => node.type === name);

export async function enterKey(key) {
  await type('Family key', key);
  await tap('Submit');
}

export async function pressPin(pin) {
  for (const digit of pin) await tap(digit);
}

export async function signIn({ key }, pin) {
  await launchApp();
  await enterKey(key);
  await (pin ? pressPin(pin + pin) : tap('Only adults use this phone'));
  await waitFor(() => expect(screen.queryAllByText('Only adults use this phone').length).toBe(0));
  await screen.findByText('Books nearby');
}

/** A camera reports one barcode many times over. */
export async function holdUp(data) {
  await waitFor(() => expect(hostsOfType('CameraView')).toHaveLength(1));
  for (let frame = 0; frame < 5; frame += 1) {
    for (const camera of hostsOfType('CameraView')) fireEvent(camera, 'barcodeScanned', { data });
  }
}
