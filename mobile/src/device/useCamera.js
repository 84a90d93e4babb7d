import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { prepareDecoder } from './decoder';

async function startUp() {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return canAskAgain ? 'refused' : 'blocked';
  await prepareDecoder();
  return 'ready';
}

/** Asks for the camera. `state` is starting, ready, refused, blocked (in Settings) or failed. */
export function useCamera() {
  const [state, setState] = useState('starting');
  const fail = useCallback(() => setState('failed'), []);
  const retry = useCallback(() => startUp().then(setState, fail), [fail]);
  useEffect(() => {
    retry();
  }, [retry]);
  return { state, retry, fail };
}
