import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { SECOND } from '@books/rules/time';
import { changeItem, readItem, writeItem } from '../api/familyStorage';

// Of neighbours' shelves and single loans, which are many, the latest few are kept.
const MOST_BROWSED = 40;
const LARGE_SHELF = 200;

const nameOf = (endpoint, argument) => (argument ? `${endpoint}/${argument}` : endpoint);

const noteBrowsed = (familyId, name) =>
  changeItem('kept', familyId, 'browsed', async (earlier) => {
    const names = [name, ...(earlier ?? []).filter((other) => other !== name)];
    for (const oldest of names.splice(MOST_BROWSED))
      await writeItem('kept', familyId, oldest, null);
    return names;
  });

/** Middleware that saves each reply of `endpoints` on the phone, for browsing with no signal. */
export function keepingRepliesOf(endpoints) {
  const keeper = createListenerMiddleware();
  keeper.startListening({
    matcher: isAnyOf(
      ...endpoints.flatMap((endpoint) => [endpoint.matchFulfilled, endpoint.matchRejected]),
    ),
    async effect({ payload, error, meta: { arg, requestId } }, { getState, delay }) {
      // Saving a large shelf takes long enough to be seen, so it is drawn first.
      if (payload?.books?.length > LARGE_SHELF) await delay(SECOND / 2);
      const { session, server } = getState();
      // A reply that outlived its sign-in is no longer in the store, and is not kept.
      if (server.queries[arg.queryCacheKey]?.requestId !== requestId || !session.family) return;
      if (error && payload?.code !== 'notFound') return;

      const name = nameOf(arg.endpointName, arg.originalArgs);
      await writeItem('kept', session.family.id, name, error ? null : payload);
      if (arg.originalArgs) await noteBrowsed(session.family.id, name);
    },
  });
  return keeper.middleware;
}

/** An endpoint's query hook, which gives the saved reply until a fresh one arrives. */
export const withKeptReply = (endpoint) =>
  function useKeptQuery(argument) {
    const query = endpoint.useQuery(argument);
    const familyId = useSelector((state) => state.session.family?.id);
    const [kept, setKept] = useState({});
    const name = nameOf(endpoint.name, argument);
    const isFresh = Boolean(query.currentData);

    useEffect(() => {
      if (!isFresh)
        readItem('kept', familyId, name).then((data) => setKept({ name, data }), console.warn);
    }, [isFresh, familyId, name]);

    const data = query.currentData ?? (kept.name === name ? kept.data : null) ?? undefined;
    return { ...query, data, currentData: data };
  };
