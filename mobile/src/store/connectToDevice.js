import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchSignIn } from '../api/savedSignIn';
import { loadAppearance } from './appearance';
import { server } from './server';
import { session } from './session';

// Left on, this check would ping a third party from a child's phone.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Feeds the store from the phone. Gives the function that stops it. */
export function connectToDevice({ dispatch, getState }) {
  const { onFocus, onFocusLost, onOnline, onOffline } = server.internalActions;
  dispatch(loadAppearance());

  const stopSignIn = watchSignIn((signIn, reason = null) => {
    const before = getState().session.family;
    dispatch(session.actions.signInChanged({ family: signIn?.family ?? null, reason }));
    // What one family loaded is never shown to the next.
    if (before && before.id !== signIn?.family.id) dispatch(server.util.resetApiState());
  });

  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== getState().server.config.online) dispatch(isOnline ? onOnline() : onOffline());
  });

  const foreground = AppState.addEventListener('change', (state) =>
    dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );

  return () => {
    stopSignIn();
    stopNetwork();
    foreground.remove();
    dispatch(server.util.resetApiState());
  };
}
