import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND } from '@books/rules/time';
import { prepareDecoder } from '../device/decoder';
import { followNews } from '../store/news';
import { sendOutbox } from '../store/outbox';
import { useFamilyQuery, useLoansQuery } from '../store/server';
import { forwardStep } from '../utils/loanSteps';

const RETRY_EVERY = 15 * SECOND;

/** Keeps a signed-in phone and the server in step, whichever screen is showing. */
export function useStayingInStep() {
  const dispatch = useDispatch();
  const { online, focused } = useSelector((state) => state.server.config);
  const hasUnsent = useSelector((state) => state.outbox.waiting.length > 0);
  const expectsScan = useLoansQuery().data?.loans.some((loan) => forwardStep(loan)?.scans);
  // Loaded now, so that a child can be picked later with no signal.
  useFamilyQuery();

  // A change of network starts afresh, without waiting out the socket's backoff.
  useEffect(() => {
    if (!focused) return undefined;
    dispatch(sendOutbox());
    return dispatch(followNews());
  }, [dispatch, online, focused]);

  useEffect(() => {
    if (!hasUnsent) return undefined;
    const timer = setInterval(() => dispatch(sendOutbox()), RETRY_EVERY);
    return () => clearInterval(timer);
  }, [dispatch, hasUnsent]);

  // Fetched while there is signal. If this fails, the scan screen tries again and says so.
  useEffect(() => {
    if (expectsScan) prepareDecoder().catch(() => {});
  }, [expectsScan]);
}
