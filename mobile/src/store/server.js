import { createApi } from '@reduxjs/toolkit/query/react';
import { sendSignedIn } from '../api/signedInCalls';
import { rememberFamily } from './session';

const baseQuery = (request) =>
  sendSignedIn(request).then(
    (data) => ({ data }),
    ({ code, message, field }) => ({ error: { code, message, field } }),
  );

const reads = (build, tag, urlFor, options) =>
  build.query({
    query: (argument) => ({ url: urlFor(argument) }),
    providesTags: [tag],
    ...options,
  });

const writes = (build, invalidatesTags, query, options) =>
  build.mutation({ query, invalidatesTags, ...options });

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
  tagTypes: ['family', 'shelf', 'neighbours', 'loans'],
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: (build) => ({
    family: reads(
      build,
      'family',
      () => '/family',
      remembering(({ displayName, homeSet }) => ({ displayName, homeSet })),
    ),
    map: reads(build, 'neighbours', () => '/map'),
    neighbourShelf: reads(
      build,
      'neighbours',
      (familyId) => `/families/${encodeURIComponent(familyId)}/books`,
    ),
    shelf: reads(build, 'shelf', () => '/books'),
    loans: reads(build, 'loans', () => '/loans'),
    loan: reads(build, 'loans', (id) => `/loans/${encodeURIComponent(id)}`),
    catalogue: build.query({
      query: (isbn) => ({ url: `/catalogue/${encodeURIComponent(isbn)}` }),
    }),

    saveHome: writes(
      build,
      ['neighbours'],
      (data) => ({ method: 'PUT', url: '/home', data }),
      remembering(() => ({ homeSet: true })),
    ),
    addChild: writes(build, ['family'], (data) => ({ method: 'POST', url: '/children', data })),
    addBook: writes(build, ['shelf'], (data) => ({ method: 'POST', url: '/books', data })),
    askToBorrow: writes(build, LOAN_CHANGES, (data) => ({ method: 'POST', url: '/loans', data })),
    moveLoan: writes(build, LOAN_CHANGES, ({ id, ...data }) => ({
      method: 'POST',
      url: `/loans/${id}/transition`,
      data,
    })),
  }),
});

export const {
  useFamilyQuery,
  useMapQuery,
  useNeighbourShelfQuery,
  useShelfQuery,
  useLoansQuery,
  useLoanQuery,
  useCatalogueQuery,
  useSaveHomeMutation,
  useAddChildMutation,
  useAddBookMutation,
  useAskToBorrowMutation,
  useMoveLoanMutation,
} = server;
