import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { MINUTE } from '@books/rules/time';
import { savePin, tryPin } from '../src/api/savedPin';
import {
  holdUp,
  hostsOfType,
  keychain,
  pressPin,
  signIn,
  tap,
  withRealServer,
} from './support/phone';

const server = withRealServer();

test('the PIN closes when the app goes to the background', async () => {
  await signIn(await server('join'), '2580');
  await tap('Family', 'tab');
  await tap('Enter PIN');
  await pressPin('2580');
  await screen.findByText('Bear');

  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  expect(await screen.findByText('For grown-ups')).toBeOnTheScreen();
});

test('a child can light the torch and share a catalogued book with no PIN', async () => {
  await signIn(await server('join'), '2580');
  await tap('Scan', 'tab');
  await tap('Torch', 'switch');
  await screen.findByRole('switch', { checked: true });
  expect(hostsOfType('CameraView')[0].props.enableTorch).toBe(true);

  await holdUp('9780545581608');
  await tap('Comic', 'radio');
  await tap('Save to shelf');
  expect(await screen.findByText('“Dog Man” is on your shelf.')).toBeOnTheScreen();
});

test('wrong PINs earn a wait that doubles, during which the right one is refused too', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  await savePin('family', '2580');
  const waits = [];
  for (let tries = 0; tries < 5; tries += 1) waits.push((await tryPin('0000')).waitSeconds);
  expect(waits).toEqual([0, 0, 0, 0, 60]);
  expect(await tryPin('2580')).toEqual({ isRight: false, waitSeconds: 60 });

  clock.mockReturnValue(MINUTE);
  expect((await tryPin('0000')).waitSeconds).toBe(120);
  clock.mockReturnValue(3 * MINUTE);
  expect((await tryPin('2580')).isRight).toBe(true);
  expect((await tryPin('0000')).waitSeconds).toBe(0);
  expect(Object.values(JSON.parse(keychain.get('parentPin')))).not.toContain('2580');
  clock.mockRestore();
});
