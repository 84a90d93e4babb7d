import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { SECOND } from '@books/rules/time';
import { changeItem } from '../api/familyStorage';
import { sendSignedIn } from '../api/signedInCalls';
import { takeTurn } from '../device/secureStore';
import { loanArrived } from './server';
import { session } from './session';

const EMPTY = { waiting: [], conflicts: [] };
const PATIENCE = 4 * SECOND;
const QUEUED = { queued: true };

/** Mirrors the saved outbox: actions `waiting` to be sent in order, and `conflicts` not yet read. */
export const outbox = createSlice({
  name: 'outbox',
  initialState: EMPTY,
  reducers: { changed: (_state, { payload }) => payload },
  extraReducers: (builder) =>
    builder.addCase(session.actions.signInChanged, (state, { payload }) =>
      payload.isNewFamily ? EMPTY : state,
    ),
});

const change = (familyId, changesTo) => async (dispatch, getState) => {
  const saved = await changeItem('outbox', familyId, 'loans', (current) => ({
    ...EMPTY,
    ...current,
    ...changesTo(current ?? EMPTY),
  }));
  if (getState().session.family?.id === familyId) dispatch(outbox.actions.changed(saved));
  return saved;
};

/** Whoever is still watching an action gets its refusal there and then, and not as a conflict. */
const watchers = new Map();

const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== 401 && status !== 429;

const deliver = (familyId, { key, url, data }) =>
  sendSignedIn({
    method: 'POST',
    url,
    data,
    familyId,
    expects: 'state',
    headers: { 'Idempotency-Key': key },
  }).then(
    (loan) => ({ loan }),
    (problem) => (isRefusal(problem) ? { refusal: problem.message } : QUEUED),
  );

/** Sends what is waiting, oldest first, and stops at the first action that gets no answer. */
export const sendOutbox = () => (dispatch, getState) =>
  takeTurn('sending', async () => {
    const familyId = getState().session.family?.id;
    let action = familyId && (await dispatch(change(familyId, () => ({})))).waiting[0];
    while (action) {
      const { key, title } = action;
      const outcome = await deliver(familyId, action);
      if (outcome.queued) return;

      const watcher = watchers.get(key);
      const conflict = outcome.refusal && !watcher ? [{ key, title, reason: outcome.refusal }] : [];
      watchers.delete(key);
      dispatch(loanArrived(outcome.loan));
      const saved = await dispatch(
        change(familyId, ({ waiting, conflicts }) => ({
          waiting: waiting.filter((other) => other.key !== key),
          conflicts: [...conflicts, ...conflict],
        })),
      );
      watcher?.(outcome);
      [action] = saved.waiting;
    }
  });

/** Saves an action, then tries to send it. Gives `{loan}`, `{refusal}` or `{queued}`. */
const saveThenSend = (action) => async (dispatch, getState) => {
  const key = randomUUID();
  try {
    await dispatch(
      change(getState().session.family.id, ({ waiting }) => ({
        waiting: [...waiting, { ...action, key }],
      })),
    );
  } catch (error) {
    return { refusal: error.message };
  }

  return new Promise((resolve) => {
    const stopWatching = () => watchers.delete(key) && resolve(QUEUED);
    const timer = setTimeout(stopWatching, PATIENCE);
    watchers.set(key, resolve);
    dispatch(sendOutbox()).finally(() => {
      clearTimeout(timer);
      resolve(QUEUED);
      watchers.delete(key);
    });
  });
};

export const askToBorrow = (book, borrowerChildId) =>
  saveThenSend({
    url: '/loans',
    data: { bookId: book.id, borrowerChildId },
    title: book.title,
    category: book.category,
  });

export const moveLoan = (loan, move) =>
  saveThenSend({
    url: `/loans/${loan.id}/transition`,
    data: move,
    loanId: loan.id,
    title: loan.title,
  });

export const dismissConflict = (key) => (dispatch, getState) =>
  dispatch(
    change(getState().session.family.id, ({ conflicts }) => ({
      conflicts: conflicts.filter((conflict) => conflict.key !== key),
    })),
  );
