import { createSlice } from '@reduxjs/toolkit';
import { pinKindFor, savePin, tryPin } from '../api/savedPin';
import { sendSignedIn } from '../api/signedInCalls';
import { session } from './session';

const CLOSED = { kind: 'unknown', isOpen: false };

/** Being open is held in memory alone, so a restart always closes it. */
export const parentPin = createSlice({
  name: 'parentPin',
  initialState: CLOSED,
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: (builder) =>
    builder.addCase(session.actions.signInChanged, (state, { payload }) =>
      payload.isNewFamily ? CLOSED : state,
    ),
});

const { changed } = parentPin.actions;

/** Until the home is set no PIN is asked for, and the only one here is the parent who has just entered the key. */
export const isGrownUpPresent = ({ parentPin: { kind, isOpen }, session: { family } }) =>
  isOpen || kind === 'adults' || (kind === 'unset' && !family?.homeSet);

export const closePin = () => changed({ isOpen: false });

export const loadPin = (familyId) => async (dispatch) =>
  // A store that cannot be read keeps the gate shut.
  dispatch(changed({ kind: await pinKindFor(familyId).catch(() => 'pin') }));

/** With null, only adults use this phone. */
export const choosePin = (pin) => async (dispatch, getState) => {
  await savePin(getState().session.family.id, pin);
  dispatch(changed({ kind: pin ? 'pin' : 'adults' }));
};

export const enterPin = (pin) => async (dispatch) => {
  const outcome = await tryPin(pin);
  if (outcome.isRight) dispatch(changed({ isOpen: true }));
  return outcome;
};

export const confirmFamilyKey = (key) => () =>
  sendSignedIn({ method: 'POST', url: '/auth/confirm-key', data: { key } });
