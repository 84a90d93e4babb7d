import { createApi } from '@reduxjs/toolkit/query/react';
import { sendSignedIn } from '../api/signedInCalls';
import { keepingRepliesOf, withKeptReply } from './kept';
import { rememberFamily } from './session';

const baseQuery = (request) =>
  sendSignedIn(request).then(
    // Frozen at the top, or Immer would visit every book of a large shelf to freeze it.
    (data) => ({ data: Object.freeze(data) }),
    ({ code, message, field }) => ({ error: { code, message, field } }),
  );

const urlFor = (path, id) => path.replace(':id', encodeURIComponent(id));

/** `expects` is a field of the reply, which tells it from a Wi-Fi sign-in page's. */
const reads = (build, tag, path, expects, options) =>
  build.query({
    query: (id) => ({ url: urlFor(path, id), expects }),
    providesTags: [tag],
    ...options,
  });

const writes = (build, invalidatesTags, method, path, options) =>
  build.mutation({
    query: ({ id, ...data }) => ({ method, url: urlFor(path, id), data }),
    invalidatesTags,
    ...options,
  });

/** Options that keep the saved family in step with a reply. A failure is shown by the caller. */
const remembering = (changesFrom) => ({
  async onQueryStarted(_argument, { dispatch, getState, queryFulfilled }) {
    const { id } = getState().session.family ?? {};
    const [reply] = await Promise.allSettled([queryFulfilled]);
    if (reply.value) await dispatch(rememberFamily({ id, ...changesFrom(reply.value.data) }));
  },
});

const LOAN_CHANGES = ['loans', 'shelf', 'neighbours'];

export const server = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: ['family', 'settings', ...LOAN_CHANGES],
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: (build) => ({
    family: reads(
      build,
      'family',
      '/family',
      'children',
      remembering(({ displayName, homeSet }) => ({ displayName, homeSet })),
    ),
    settings: reads(build, 'settings', '/settings', 'loanDays'),
    map: reads(build, 'neighbours', '/map', 'pins', {
      query: (search) => ({ url: search ? `/map?${search}` : '/map', expects: 'pins' }),
    }),
    tiles: build.query({ query: () => ({ url: '/map/tiles' }) }),
    neighbourShelf: reads(build, 'neighbours', '/families/:id/books', 'books'),
    shelf: reads(build, 'shelf', '/books', 'books'),
    loans: reads(build, 'loans', '/loans', 'loans'),
    loan: reads(build, 'loans', '/loans/:id', 'events'),
    catalogue: build.query({ query: (isbn) => ({ url: urlFor('/catalogue/:id', isbn) }) }),

    saveHome: writes(
      build,
      ['neighbours', 'family'],
      'PUT',
      '/home',
      remembering(() => ({ homeSet: true })),
    ),
    changeSettings: writes(build, ['settings', 'loans'], 'PATCH', '/settings'),
    addChild: writes(build, ['family'], 'POST', '/children'),
    searchPlaces: writes(build, [], 'POST', '/places/search'),
    renameFamily: writes(build, ['family'], 'PATCH', '/family'),
    editChild: writes(build, ['family'], 'PATCH', '/children/:id'),
    removeChild: writes(build, ['family', 'shelf'], 'DELETE', '/children/:id', {
      query: ({ id, ...params }) => ({
        method: 'DELETE',
        url: urlFor('/children/:id', id),
        params,
      }),
    }),
    addBook: writes(build, ['shelf'], 'POST', '/books'),
    editBook: writes(build, ['shelf'], 'PATCH', '/books/:id'),
    removeBook: writes(build, ['shelf'], 'DELETE', '/books/:id'),
    sendPreset: writes(build, LOAN_CHANGES, 'POST', '/loans/:id/messages'),
  }),
});

/** Reloads whatever a loan can change. The `loan` itself, if known, shows at once. */
export const loanArrived = (loan) => (dispatch) => {
  const { updateQueryData, invalidateTags } = server.util;
  if (loan) {
    dispatch(updateQueryData('loan', loan.id, () => loan));
    dispatch(
      updateQueryData('loans', undefined, ({ loans }) => ({
        loans: [loan, ...loans.filter(({ id }) => id !== loan.id)],
      })),
    );
  }
  dispatch(invalidateTags(LOAN_CHANGES));
};

/** Gives whether the server's pushes will reach this phone. */
export const registerPushToken = (pushToken) => async () => {
  await sendSignedIn({ method: 'PUT', url: '/device', data: { pushToken } });
  return (await sendSignedIn({ url: '/device' })).reachedByPush;
};

const KEPT = ['family', 'settings', 'map', 'neighbourShelf', 'shelf', 'loans', 'loan'];

export const keptReplies = keepingRepliesOf(KEPT.map((name) => server.endpoints[name]));

export const useFamilyQuery = withKeptReply(server.endpoints.family);
export const useSettingsQuery = withKeptReply(server.endpoints.settings);
export const useMapQuery = withKeptReply(server.endpoints.map);
export const useNeighbourShelfQuery = withKeptReply(server.endpoints.neighbourShelf);
export const useShelfQuery = withKeptReply(server.endpoints.shelf);
export const useLoansQuery = withKeptReply(server.endpoints.loans);
export const useLoanQuery = withKeptReply(server.endpoints.loan);

export const {
  useCatalogueQuery,
  useSaveHomeMutation,
  useChangeSettingsMutation,
  useAddChildMutation,
  useTilesQuery,
  useSearchPlacesMutation,
  useRenameFamilyMutation,
  useEditChildMutation,
  useRemoveChildMutation,
  useAddBookMutation,
  useEditBookMutation,
  useRemoveBookMutation,
  useSendPresetMutation,
} = server;
