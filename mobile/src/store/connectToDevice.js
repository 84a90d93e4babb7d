import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { wipeArea } from '../api/familyStorage';
import { erasePin } from '../api/savedPin';
import { watchSignIn } from '../api/savedSignIn';
import { scheduleOnly } from '../device/notifications';
import { loadAppearance } from './appearance';
import { closePin, loadPin } from './parentPin';
import { server } from './server';
import { session } from './session';

// Left on, this check would ping a third party from a child's phone.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Unsent work outlives a sign-out that the family did not choose, in case it signs in again. */
function forgetAllBut(family) {
  const chores = family ? [wipeArea('outbox', family.id)] : [erasePin(), scheduleOnly([])];
  Promise.all([wipeArea('kept', family?.id), ...chores]).catch(console.warn);
}

const followSignIn =
  (signIn, reason = null) =>
  (dispatch, getState) => {
    const before = getState().session;
    const family = signIn?.family ?? null;
    const isNewFamily = !before.isKnown || before.family?.id !== family?.id;
    dispatch(
      session.actions.signInChanged({
        family,
        reason: reason ?? (isNewFamily ? null : before.reason),
        isNewFamily,
      }),
    );

    if (family) dispatch(loadPin(family.id));
    if (isNewFamily && reason !== 'unreadable') forgetAllBut(family);
    // What one family loaded is never shown to the next.
    if (isNewFamily && before.family) dispatch(server.util.resetApiState());
  };

/** Feeds the store from the phone. Gives the function that stops it. */
export function connectToDevice({ dispatch, getState }) {
  const { onFocus, onFocusLost, onOnline, onOffline } = server.internalActions;
  dispatch(loadAppearance());

  const stopSignIn = watchSignIn((signIn, reason) => dispatch(followSignIn(signIn, reason)));

  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== getState().server.config.online) dispatch(isOnline ? onOnline() : onOffline());
  });

  const foreground = AppState.addEventListener('change', (state) => {
    dispatch(state === 'active' ? onFocus() : onFocusLost());
    if (state === 'background') dispatch(closePin());
  });

  return () => {
    stopSignIn();
    stopNetwork();
    foreground.remove();
    dispatch(server.util.resetApiState());
  };
}
