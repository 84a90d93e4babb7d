import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read a live region by themselves. VoiceOver has to be told. */
export function useSpokenOnIos(sentence) {
  useEffect(() => {
    if (sentence && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(sentence);
  }, [sentence]);
}
