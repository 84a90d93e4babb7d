import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY } from '@books/rules/time';
import { signIn, tap, withRealServer } from './support/phone';

const { centre } = jest.requireMock('expo-notifications');

const scheduled = () =>
  centre.scheduled.map(({ content, trigger }) => [
    content.title,
    content.data.loanId,
    trigger.date,
  ]);

beforeEach(() =>
  Object.assign(centre, { status: 'undetermined', answer: 'granted', scheduled: [] }),
);

describe('with no push gateway', () => {
  const server = withRealServer();

  test('the phone schedules the due reminders itself, until they are switched off', async () => {
    const { borrower, loan } = await server('loanIn', 'handedOver');
    const dueAt = Date.parse(loan.dueAt);
    await signIn(borrower);
    await waitFor(() =>
      expect(scheduled()).toEqual([
        ['A book is due back', loan.id, dueAt],
        ['A book is three days overdue', loan.id, dueAt + 3 * DAY],
      ]),
    );

    await tap('Family', 'tab');
    await tap('Settings');
    fireEvent(await screen.findByLabelText('Due and overdue books'), 'valueChange', false);
    await waitFor(() => expect(scheduled()).toEqual([]));
  });

  test.each([
    ['a scheduled reminder', (data) => ({ content: { data }, trigger: null })],
    ['an Apple push', (payload) => ({ content: {}, trigger: { payload } })],
    ['an Android push', (data) => ({ content: {}, trigger: { remoteMessage: { data } } })],
  ])('tapping %s opens its loan', async (_kind, requestWith) => {
    const { lender, loan } = await server('loanIn', 'requested');
    await signIn(lender);
    centre.onTap({ notification: { request: requestWith({ loanId: loan.id }) } });
    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  test('with notifications refused, the tab’s count and a banner show an overdue book', async () => {
    centre.answer = 'denied';
    const { borrower } = await server('loanIn', 'handedOver');
    await server('pass', 22 * DAY);
    await signIn(borrower);
    await screen.findByText('“The Gruffalo” is overdue');
    expect(screen.getByRole('tab', { name: 'Requests 1 waiting for you' })).toBeOnTheScreen();
    await waitFor(() => expect(centre.status).toBe('denied'));
    expect(scheduled()).toEqual([]);
  });
});

describe('with a push gateway', () => {
  // Nothing is pushed in this test, so nothing is sent to this address.
  const server = withRealServer({ PUSH_URL: 'http://push.invalid' });

  test('the phone hands over its token and drops its own reminders', async () => {
    const { borrower } = await server('loanIn', 'handedOver');
    const reads = jest.spyOn(jest.requireMock('expo-notifications'), 'getDevicePushTokenAsync');
    reads.mockImplementationOnce(async () => {
      centre.scheduled.push({ content: { title: 'Scheduled earlier', data: {} }, trigger: {} });
      return { data: 'native-token' };
    });
    await signIn(borrower);
    await waitFor(async () =>
      expect((await server('rows')).devices.at(-1).pushToken).toBe('native-token'),
    );
    await waitFor(() => expect(scheduled()).toEqual([]));
  });
});
