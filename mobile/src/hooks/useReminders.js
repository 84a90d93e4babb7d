import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { dueReminders, REMINDERS } from '@books/rules/reminders';
import {
  allowNotifications,
  onReminderTap,
  readPushToken,
  scheduleOnly,
} from '../device/notifications';
import { registerPushToken, useLoansQuery, useSettingsQuery } from '../store/server';

const stillToCome = (loans) =>
  loans
    .filter((loan) => loan.state === 'handedOver')
    .flatMap(({ id, dueAt }) =>
      dueReminders(Date.parse(dueAt)).map(({ kind, sendAt }) => ({
        ...REMINDERS[kind],
        loanId: id,
        sendAt,
      })),
    )
    .filter(({ sendAt }) => sendAt > Date.now());

/** Who reminds this phone: the server's "push", the "phone" itself, or "nobody". */
const findReminderSource = () => async (dispatch) => {
  const isAllowed = await allowNotifications();
  if (await dispatch(registerPushToken(isAllowed ? await readPushToken() : null))) return 'push';
  return isAllowed ? 'phone' : 'nobody';
};

export function useReminders() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { online, focused } = useSelector((state) => state.server.config);
  // The system's prompt waits until the parent has answered ours.
  const isSettledIn = useSelector((state) => ['pin', 'adults'].includes(state.parentPin.kind));
  const loans = useLoansQuery().data?.loans;
  const notifyDue = useSettingsQuery().data?.notifyDue;
  const [source, setSource] = useState(null);

  useEffect(
    () => onReminderTap((loanId) => navigation.navigate('LoanDetail', { loanId })),
    [navigation],
  );

  // With no answer from the server, whatever is scheduled stays until the next try.
  useEffect(() => {
    if (isSettledIn && online && focused) dispatch(findReminderSource()).then(setSource, () => {});
  }, [dispatch, isSettledIn, online, focused]);

  useEffect(() => {
    if (!source || !loans || notifyDue === undefined) return;
    scheduleOnly(source === 'phone' && notifyDue ? stillToCome(loans) : []).catch(console.warn);
  }, [source, loans, notifyDue]);
}
