import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { SECOND, secondsUntil } from '@books/rules/time';
import { checkKeyLock } from '../store/session';

const TICK = 250;

/**
 * Counts a lock down on the monotonic clock, which changing the phone's time does not move. That
 * clock restarts with the app and stops in sleep, so the server is asked at both.
 */
export function useKeyLock() {
  const dispatch = useDispatch();
  const [{ endsAt, secondsLeft }, setLock] = useState({ endsAt: 0, secondsLeft: 0 });
  const isLocked = secondsLeft > 0;

  const lockFor = useCallback(
    (seconds) => setLock({ endsAt: performance.now() + seconds * SECOND, secondsLeft: seconds }),
    [],
  );

  useEffect(() => {
    // With no answer the countdown stands as it is. The server judges every key in any case.
    const ask = () => dispatch(checkKeyLock()).then(lockFor, () => {});
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && ask());
    ask();
    return () => foreground.remove();
  }, [dispatch, lockFor]);

  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setInterval(
      () => setLock({ endsAt, secondsLeft: secondsUntil(endsAt, performance.now()) }),
      TICK,
    );
    return () => clearInterval(timer);
  }, [isLocked, endsAt]);

  return { isLocked, secondsLeft, lockFor };
}
