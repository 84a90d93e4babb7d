import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  holdUp,
  hostsOfType,
  launchApp,
  enterKey,
  signIn,
  tap,
  type,
  withRealServer,
} from './support/phone';

const server = withRealServer();

test('a home is set with no location, and Android with no map key gets a list in place of the map', async () => {
  await launchApp();
  await enterKey((await server('register')).key);
  await type('Town, district or coordinates', '-33.87, 151.21');
  await tap('Save home');
  await screen.findByText('No neighbours sharing yet');
  expect(hostsOfType('Circle').map((circle) => circle.props.radius)).toEqual(
    Platform.OS === 'ios' ? [2000] : [],
  );
});

test('a scanned book goes on the shelf', async () => {
  await signIn(await server('join'));
  await tap('Scan', 'tab');
  await holdUp('9780545581608');
  await screen.findByDisplayValue('Dav Pilkey');
  await tap('Comic', 'radio');
  await tap('Save to shelf');
  await tap('My Shelf', 'tab');
  expect(await screen.findByText('Dog Man · Vol. 1')).toBeOnTheScreen();
});

test('a wrong book and then the right one, each seen many times, hand over once', async () => {
  const { borrower, book, loan } = await server('loanIn', 'accepted');
  await signIn(borrower);
  await tap(/^Requests/, 'tab');
  await tap(/^Outgoing/, 'tab');
  await tap('Scan at handover');
  await holdUp('9780545581608');
  await screen.findByText('This is not the requested book');
  await holdUp(book.isbn);
  await screen.findByText('Handed over');

  const events = (await server('rows')).loanEvents.filter((event) => event.loanId === loan.id);
  expect(events.map((event) => event.state)).toEqual([
    'draft',
    'requested',
    'accepted',
    'handedOver',
  ]);
});
