import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { SECOND } from '@books/rules/time';

const OUT_OF_VIEW = 3 * SECOND;

/** A camera reports a code many times a second. This passes it on once, until it has left the view. */
export function useOncePerSighting(onCode) {
  const lastSeen = useRef(new Map());

  // After a form, the book that was just added is probably still in front of the camera.
  useFocusEffect(
    useCallback(() => {
      const [latest] = [...lastSeen.current].sort((a, b) => b[1] - a[1]);
      if (latest) lastSeen.current.set(latest[0], performance.now());
    }, []),
  );

  return (code) => {
    const now = performance.now();
    const isNew = now - (lastSeen.current.get(code) ?? -Infinity) > OUT_OF_VIEW;
    lastSeen.current.set(code, now);
    if (isNew) onCode(code);
  };
}
