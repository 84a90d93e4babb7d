import { useSelector } from 'react-redux';
import { useLoanQuery, useLoansQuery } from '../store/server';

const UNOPENED = { events: [], messages: [], presets: [], plan: {} };

/** One loan's query. With no signal, the list of loans may know it when its own page does not. */
export function useLoan(id) {
  const query = useLoanQuery(id);
  const listed = useLoansQuery().data?.loans.find((loan) => loan.id === id);
  if (!listed || query.data?.updatedAt >= listed.updatedAt) return query;

  const data = { ...UNOPENED, ...query.data, ...listed };
  return { ...query, data, currentData: data };
}

export const useIsWaitingToSend = (id) =>
  useSelector((state) => state.outbox.waiting.some((action) => action.loanId === id));
